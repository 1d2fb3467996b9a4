import { CELL_SEPARATOR } from './lines';
import { addToken, isUpperCase, type Line } from './tokens';
import { NUMBER_WORD, REFERENCE_LABEL, WORDS_LIKE_REFERENCES } from './vocabulary';

const CODE = '[a-z\\d](?:[a-z\\d]|[-.](?=[a-z\\d])){4,24}';
const LABEL = `\\b${REFERENCE_LABEL}(?![a-z])\\.?(?: ${NUMBER_WORD})?(?: ?\\([a-z ]{1,20}\\))?(?: is| lautet| est| es)?`;
/** The optional prefix is an airline, as in "DL/ABC123". */
const LABELLED_CODE = new RegExp(`${LABEL}([-:# ]{0,5})(?:[a-z\\d]{2}/)?(${CODE})(?![\\w/@])`, 'g');
const LABEL_ENDING_CELL = new RegExp(`${LABEL}[: ]{0,2}$`);
const CODE_FILLING_CELL = new RegExp(`^${CODE}$`);
const RECORD_LOCATOR = /^(?=.*\d)[a-z\d]{6}$/;
const AIRLINE_QUALIFIER = /\b(?:airline|flight|carrier|check-in)\b/;

function addReference(
  line: Line,
  [start, end]: [number, number],
  labelText: string,
  isCaseReliable: boolean,
): void {
  const code = line.original.slice(start, end);
  const isCodeOfLetters =
    /^[a-z]{5,10}$/i.test(code) &&
    !WORDS_LIKE_REFERENCES.has(code.toLowerCase()) &&
    (!isCaseReliable || isUpperCase(code));
  const isDate = /^\d\d?[-.]\d\d?[-.]\d{2,4}$|^\d{4}-\d\d-\d\d$/.test(code);
  if (isDate || !(/\d/.test(code) || isCodeOfLetters)) return;
  addToken(line, start, end, {
    kind: 'reference',
    value: code.toUpperCase(),
    isAirlineReference: AIRLINE_QUALIFIER.test(labelText),
  });
}

/** Finds booking references after their label, or in the table cell below it. */
export function scanReferences(
  line: Line,
  previousLine: Line | undefined,
  isCaseReliable: boolean,
): void {
  for (const match of line.folded.matchAll(LABELLED_CODE)) {
    const [text, separator = '', code = ''] = match;
    const end = match.index + text.length;
    // In "have your booking reference available at the desk", the next word is not a reference.
    const isSetApart = separator.length > 1 || /^(?:$|[.,)]| {2})/.test(line.folded.slice(end));
    const labelText = line.folded.slice(Math.max(0, match.index - 10), end);
    if (isSetApart || /\d/.test(code))
      addReference(line, [end - code.length, end], labelText, isCaseReliable);
  }

  const previousCells = previousLine?.masked.split(CELL_SEPARATOR) ?? [];
  // Empty cells are lost with the line's indentation, so a lone locator has no column.
  const headerCells = RECORD_LOCATOR.test(line.masked)
    ? previousCells.filter((cell) => LABEL_ENDING_CELL.test(cell))
    : previousCells;
  const cells = line.masked.split(CELL_SEPARATOR);
  if (headerCells.length !== cells.length || previousLine?.masked.includes('R')) return;
  let start = 0;
  cells.forEach((cell, index) => {
    const header = headerCells[index] ?? '';
    if (CODE_FILLING_CELL.test(cell) && LABEL_ENDING_CELL.test(header))
      addReference(line, [start, start + cell.length], header, isCaseReliable);
    start += cell.length + CELL_SEPARATOR.length;
  });
}
