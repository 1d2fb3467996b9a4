import { normalizeText } from '../../model/text';

/** UTF-16 offsets into the original text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface SearchIndex {
  /** The text in lower case, without accents, spaces or punctuation. */
  compactText: string;
  /** The source of each code unit of `compactText`. */
  sourceRanges: TextRange[];
}

interface TermMatch extends TextRange {
  /** False when the match starts or ends inside a longer word or number. */
  isWholeWord: boolean;
  hasSeparators: boolean;
}

const CHARACTER_WITH_ACCENTS = /[^][\u0300-\u036f]*/g;
const NON_ASCII_PUNCTUATION = /[\u00a1-\u00bf\u2000-\u206f\u2212\u3001-\u3003\u3008-\u301f]/g;

export function createSearchIndex(text: string): SearchIndex {
  let compactText = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: character, index: start } of text.matchAll(CHARACTER_WITH_ACCENTS)) {
    // NFKC folds full-width forms, and upper-casing first folds the Greek final sigma.
    const folded = character.normalize('NFKC').toUpperCase().replace(NON_ASCII_PUNCTUATION, '');
    compactText += normalizeText(folded);
    while (sourceRanges.length < compactText.length)
      sourceRanges.push({ start, end: start + character.length });
  }
  return { compactText, sourceRanges };
}

export function toSearchTerm(text: string): string {
  // Nearly all saved references are ASCII, and there can be thousands of them.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().replace(/[^a-z\d]/g, '');
  return createSearchIndex(text).compactText;
}

function hasSeparatorBefore({ sourceRanges }: SearchIndex, offset: number): boolean {
  return (sourceRanges[offset - 1]?.end ?? -Infinity) < (sourceRanges[offset]?.start ?? Infinity);
}

/** Scripts without letter case, such as Chinese, may have no spaces, so any offset qualifies. */
function isWordBoundary(index: SearchIndex, offset: number): boolean {
  if (hasSeparatorBefore(index, offset)) return true;
  const neighbors = [...index.compactText.slice(offset - 1, offset + 1)];
  const areDigits = neighbors.every((character) => /\d/.test(character));
  const areCasedLetters = neighbors.every((character) => character !== character.toUpperCase());
  return !areDigits && !areCasedLetters;
}

/** Finds `term`, a result of `toSearchTerm`, in any letter case and with any separators. */
export function findTermMatches(index: SearchIndex, term: string): TermMatch[] {
  const matches: TermMatch[] = [];
  let offset = term === '' ? -1 : index.compactText.indexOf(term);
  while (offset >= 0) {
    const startOffset = offset;
    const ranges = index.sourceRanges.slice(offset, offset + term.length);
    matches.push({
      start: Math.min(...ranges.map(({ start }) => start)),
      end: Math.max(...ranges.map(({ end }) => end)),
      isWholeWord: isWordBoundary(index, offset) && isWordBoundary(index, offset + term.length),
      hasSeparators: ranges.some(
        (_range, position) => position > 0 && hasSeparatorBefore(index, startOffset + position),
      ),
    });
    offset = index.compactText.indexOf(term, offset + 1);
  }
  return matches;
}
