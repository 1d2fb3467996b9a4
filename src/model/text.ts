/** Latin letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/**
 * Normalizes text for matching: lower case, no accents or apostrophes, and one space in place of
 * any other punctuation. Tabs and line feeds are kept, so a whole table can be normalized at once.
 */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'`‘’ʻ]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[ \u00a0!-/:-@[-_{-~–—“”]+/g, ' ')
    .trim();
}

/** "1 day" or "3 days" */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a", "a and b" or "a, b and c" */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Code-unit order, which is chronological for ISO dates and far cheaper than `localeCompare`. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** A part that does not apply is false, undefined or empty. */
type OptionalParts = readonly (string | false | undefined)[];

export function removeEmptyParts(parts: OptionalParts): string[] {
  return parts.filter((part): part is string => Boolean(part));
}

function createJoiner(separator: string): (parts: OptionalParts) => string {
  return (parts) => removeEmptyParts(parts).join(separator);
}

export const joinSentences = createJoiner(' ');
/** "3 flights, 2 bookings" */
export const joinPhrases = createJoiner(', ');
/** "From 15:00 · 3 nights" */
export const joinDetails = createJoiner(' · ');
