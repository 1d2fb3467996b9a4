import { removeDuplicates } from '../../model/collections';
import type { MedicalCard } from '../../model/emergency';
import type { Medication } from '../../model/health';
import { normalizeText } from '../../model/text';
import { matchSubstances } from '../../reference/health/substances';

export type TextFilter = (text: string) => string;

const MASK = '•••';

/** Anything shorter would also match inside ordinary words and house numbers. */
const MIN_REFERENCE_LENGTH = 4;
/** A code inside a longer entry such as "Agency 48213377, desk 2". */
const EMBEDDED_CODES = /(?=[a-z]*\d)[a-z\d]{5,}/gi;
/** Includes every character that has a meaning in a regular expression. */
const SEPARATORS = /[\s!-/:-@[-`{-~]/g;

const MIN_MEDICAL_WORD_LENGTH = 4;
const FILLER_WORDS = new Set(
  'with when only each once twice take daily morning night travel type mild none known'.split(' '),
);

function toCompactText(text: string): string {
  return text.replace(SEPARATORS, '').toUpperCase();
}

function maskCode(text: string, code: string): string {
  return text.replace(new RegExp([...code].join(`${SEPARATORS.source}*`), 'gi'), MASK);
}

/** Returns a function that masks each of `references`, whatever its letter case and separators. */
export function createReferenceMasker(references: readonly string[]): TextFilter {
  const codes = removeDuplicates(
    references
      .flatMap((reference) => [reference, ...(reference.match(EMBEDDED_CODES) ?? [])])
      .map(toCompactText),
  )
    .filter((code) => code.length >= MIN_REFERENCE_LENGTH)
    .sort((left, right) => right.length - left.length);
  return (text) => {
    // Few texts hold a code, and a substring search is far cheaper than compiling a pattern.
    const compactText = toCompactText(text);
    return codes.filter((code) => compactText.includes(code)).reduce(maskCode, text);
  };
}

function listMedicalTerms(phrase: string): string[] {
  const normalizedPhrase = normalizeText(phrase);
  const words = normalizedPhrase
    .split(' ')
    .filter((word) => word.length >= MIN_MEDICAL_WORD_LENGTH);
  return (
    [normalizedPhrase, ...words]
      .filter((term) => term !== '' && !FILLER_WORDS.has(term))
      // A Latin term matches whole words only. Some other scripts have no spaces between words.
      .map((term) => (/^[a-z\d]/.test(term) ? ` ${term} ` : term))
  );
}

/** Returns a test for text that names the user's medical details, or any medicine in the data. */
export function createMedicalDetector(
  medications: readonly Medication[],
  { conditions, allergies }: MedicalCard,
): (text: string) => boolean {
  const terms = [
    ...medications.map(({ name }) => name),
    ...`${conditions},${allergies}`.split(/[,;、\n]/),
  ].flatMap(listMedicalTerms);
  return (text) => {
    const paddedText = ` ${normalizeText(text)} `;
    return terms.some((term) => paddedText.includes(term)) || matchSubstances(text).length > 0;
  };
}
