import { splitCells } from './layout';
import { addToken, hasToken, isUpperCase, type Issuer, type Line } from './tokens';
import {
  ISSUER_WORDS,
  NUMBER_WORD,
  REFERENCE_LABEL,
  REFERENCE_WORD,
  WORDS_LIKE_REFERENCES,
} from './vocabulary';

/** 5 to 25 letters and digits, with single hyphens or dots between them. */
const CODE = '[a-z\\d](?:[a-z\\d]|[-.](?=[a-z\\d])){4,24}';
const BRACKETED_NOTE = '(?: ?\\([a-z ]{1,20}\\))';
/** "Booking ref. no. (PNR) is". */
const LABEL = `(?<![a-z])${REFERENCE_LABEL}(?![a-z])\\.?(?: ${NUMBER_WORD}\\.?)?${BRACKETED_NOTE}?(?: is| lautet| est| es)?`;
/** The "DL/" of "DL/ABC123". */
const AIRLINE_PREFIX = '(?:[a-z\\d]{2}/)';
const LABELLED_CODE = new RegExp(
  `${LABEL}([-:#\\]) ]{0,5})${AIRLINE_PREFIX}?(${CODE})(?![\\w/@])`,
  'g',
);
/** "Your booking K7PQ2LM" or "ref is 2ABX9Z". */
const MENTIONED_CODE = new RegExp(
  `\\b${REFERENCE_WORD}\\.?(?: is)?( {1,2})([a-z\\d]{6,7})(?![-\\w/@]|\\.\\w)`,
  'g',
);
const HEADER_CELL = new RegExp(`${LABEL}[: ]{0,2}$|^ref(?:erence)?$`);
const CODE_CELL = new RegExp(`^${CODE}$`);

const LONE_LOCATOR = /^(?=.*\d)[a-z\d]{6}$/;
const LETTERS_ONLY = /^[a-z]{5,10}$/;
const FLIGHT_NUMBER = /^[a-z][a-z\d]\d{4}$/;
const DATE = /^(?:\d\d?[-.]\d\d?[-.]\d{2,4}|\d{4}-\d\d-\d\d|\d\d[a-z]{3}\d\d)$/;
const AT_PHRASE_END = /^(?:$|[.,)]| {2})/;
/** How far before a label the word that names its issuer can start. */
const MAX_ISSUER_DISTANCE = 12;
/** A header with fewer columns is a label, which covers one line only. */
const MIN_TABLE_COLUMN_COUNT = 3;

const ISSUER_PATTERNS = ISSUER_WORDS.map(([issuer, words]) => ({
  issuer,
  pattern: new RegExp(`\\b${words}\\b`),
}));

/** Where a line may hold a reference, and the words that introduce it. */
interface Candidate {
  start: number;
  end: number;
  label: string;
}

function listMatches({ folded }: Line, pattern: RegExp): Candidate[] {
  return [...folded.matchAll(pattern)].flatMap((match) => {
    const [text, separator = '', code = ''] = match;
    const end = match.index + text.length;
    // In "have your booking reference available at the desk", the next word is not a reference.
    const isSetApart = separator.length > 1 || AT_PHRASE_END.test(folded.slice(end));
    if (!isSetApart && LETTERS_ONLY.test(code)) return [];
    const label = folded.slice(Math.max(0, match.index - MAX_ISSUER_DISTANCE), end);
    return { start: end - code.length, end, label };
  });
}

function listInlineCandidates(line: Line): Candidate[] {
  const labelled = listMatches(line, LABELLED_CODE);
  if (labelled.length > 0) return labelled;
  return listMatches(line, MENTIONED_CODE).filter(({ start, end }) =>
    [LETTERS_ONLY, FLIGHT_NUMBER].every((pattern) => !pattern.test(line.folded.slice(start, end))),
  );
}

function listColumnCandidates({ masked }: Line, headerLine: Line): Candidate[] {
  const headers = splitCells(headerLine.masked).map(({ text }) => text);
  // Empty cells are lost with the line's indentation, so a lone locator has no column.
  const labels = LONE_LOCATOR.test(masked)
    ? headers.filter((text) => HEADER_CELL.test(text))
    : headers;
  const cells = splitCells(masked);
  if (labels.length !== cells.length || hasToken(headerLine, 'reference')) return [];
  return cells.flatMap(({ text, start, end }, index) => {
    const label = labels[index] ?? '';
    return CODE_CELL.test(text) && HEADER_CELL.test(label) ? { start, end, label } : [];
  });
}

function isReferenceCode(original: string, isCaseReliable: boolean): boolean {
  const code = original.toLowerCase();
  if (!LETTERS_ONLY.test(code)) return /\d/.test(code) && !DATE.test(code);
  return !WORDS_LIKE_REFERENCES.has(code) && (!isCaseReliable || isUpperCase(original));
}

function findIssuer(label: string): Issuer | undefined {
  return ISSUER_PATTERNS.find(({ pattern }) => pattern.test(label))?.issuer;
}

function addReferences(line: Line, candidates: Candidate[], isCaseReliable: boolean): void {
  for (const { start, end, label } of candidates) {
    const code = line.original.slice(start, end);
    if (!isReferenceCode(code, isCaseReliable)) continue;
    addToken(line, start, end, {
      kind: 'reference',
      value: code.toUpperCase(),
      issuer: findIssuer(label),
    });
  }
}

/** Finds booking references after their label, or in the table column below it. */
export function scanReferences(lines: Line[], isCaseReliable: boolean): void {
  let headerLine: Line | undefined;
  for (const line of lines) {
    addReferences(line, listInlineCandidates(line), isCaseReliable);
    const columnCandidates = headerLine ? listColumnCandidates(line, headerLine) : [];
    addReferences(line, columnCandidates, isCaseReliable);
    const isTableRow =
      columnCandidates.length > 0 && splitCells(line.masked).length >= MIN_TABLE_COLUMN_COUNT;
    if (!isTableRow) headerLine = line;
  }
}
