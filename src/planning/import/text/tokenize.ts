import { createLazy } from '../../../model/memoize';
import type { ReadContext } from '../reservation';
import { assignRoles } from './assignRoles';
import { splitLines } from './lines';
import { resolveDates } from './resolveDates';
import { scanAirports } from './scanAirports';
import { scanDates } from './scanDates';
import { listNamedAirlines, scanFlightNumbers } from './scanFlightNumbers';
import { scanReferences } from './scanReferences';
import { scanAbbreviatedTerminals, scanTerminals } from './scanTerminals';
import { removeRestatedTimes, scanTimes, scanUnseparatedTimes, usesIndianTime } from './scanTimes';
import { markSupersededValues } from './scheduleChanges';
import { scanPattern, type Line, type TextProfile } from './tokens';
import { ROLE_LABELS } from './vocabulary';

const LABEL = new RegExp(
  `\\b(?:${ROLE_LABELS.map(([, terms]) => `(${terms})`).join('|')})\\b`,
  'g',
);
const UPPER_CASE_CODE = /\b[A-Z]{2,3}(?:\b|\d)/;
const CAPITALIZED_WORD = /\b[A-Z][a-z]/;

/** Scanners run from the most to the least distinctive pattern, and each masks what it takes. */
function scanLine(line: Line, previousLine: Line | undefined, profile: TextProfile): void {
  const hasDigits = /\d|noon|midday/.test(line.folded);
  scanTerminals(line);
  scanPattern(line, LABEL, ({ groups }) => {
    const [role] = ROLE_LABELS[groups.findIndex(Boolean)] ?? [];
    return role && { kind: 'label', role };
  });
  if (hasDigits) {
    scanDates(line);
    scanTimes(line);
    scanFlightNumbers(line, previousLine, profile);
  }
  scanAirports(line, profile);
  if (hasDigits) {
    scanUnseparatedTimes(line);
    scanAbbreviatedTerminals(line);
  }
  line.tokens.sort((left, right) => left.start - right.start);
  removeRestatedTimes(line);
}

/** Splits `text` into lines, and finds the labels and values in each. */
export function tokenize(text: string, context: ReadContext): Line[] {
  const lines = splitLines(text);
  const profile: TextProfile = {
    isCaseReliable: UPPER_CASE_CODE.test(text) && CAPITALIZED_WORD.test(text),
    usesIndianTime: usesIndianTime(text),
    listNamedAirlines: createLazy(() => listNamedAirlines(lines)),
  };
  scanReferences(lines, profile.isCaseReliable);
  lines.forEach((line, index) => scanLine(line, lines[index - 1], profile));
  assignRoles(lines);
  markSupersededValues(lines);
  resolveDates(lines, context);
  return lines;
}
