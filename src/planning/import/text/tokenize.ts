import { cleanTerminal } from '../fieldValues';
import type { ReadContext } from '../reservation';
import { assignRoles } from './assignRoles';
import { splitLines } from './lines';
import { resolveDates } from './resolveDates';
import { scanAirports } from './scanAirports';
import { scanDates } from './scanDates';
import { scanFlightNumbers } from './scanFlightNumbers';
import { scanReferences } from './scanReferences';
import { scanTimes, scanUnseparatedTimes } from './scanTimes';
import { scanPattern, type Line } from './tokens';
import { ROLE_LABELS } from './vocabulary';

const LABEL = new RegExp(
  `\\b(?:${ROLE_LABELS.map(([, terms]) => `(${terms})`).join('|')})\\b`,
  'g',
);
const TERMINAL_NAME = 'north|south|nord|sud|east|west|main';
const TERMINAL = new RegExp(
  `\\b(?:(${TERMINAL_NAME}) terminal|terminal( ?: {0,2}| ?)(t?\\d[a-z]?|(?!at|in|is|of|on|or|to|de)[a-z]{1,2}|${TERMINAL_NAME})(?<!terminals))\\b(?![:.]\\d)`,
  'g',
);
const SHORT_TERMINAL = /(?<=[AT][-,( )]{1,4})t(\d[a-g]?)\b/g;

function scanTerminals(line: Line): void {
  scanPattern(line, TERMINAL, ({ groups: [leadingName, separator = '', name], before }) => ({
    kind: 'terminal',
    value: cleanTerminal(leadingName ?? name) ?? '',
    isOwnField: before === '' && separator.includes(':'),
  }));
}

/** Scanners run from the most to the least distinctive pattern, and each masks what it takes. */
function scanLine(line: Line, previousLine: Line | undefined, isCaseReliable: boolean): void {
  const hasDigits = /\d|noon|midday/.test(line.folded);
  scanReferences(line, previousLine, isCaseReliable);
  scanTerminals(line);
  scanPattern(line, LABEL, ({ groups }) => {
    const [role] = ROLE_LABELS[groups.findIndex(Boolean)] ?? [];
    return role && { kind: 'label', role };
  });
  if (hasDigits) {
    scanDates(line);
    scanTimes(line);
    scanFlightNumbers(line, previousLine, isCaseReliable);
  }
  scanAirports(line, isCaseReliable);
  if (hasDigits) {
    scanUnseparatedTimes(line);
    scanPattern(line, SHORT_TERMINAL, ({ groups: [name = ''] }) => ({
      kind: 'terminal',
      value: name.toUpperCase(),
      isOwnField: false,
    }));
  }
  line.tokens.sort((left, right) => left.start - right.start);
}

/** Splits `text` into lines, and finds the labels and values in each. */
export function tokenize(text: string, context: ReadContext): Line[] {
  const lines = splitLines(text);
  // Text without a single upper-case code has lost its case, which then proves nothing.
  const isCaseReliable = /\b[A-Z]{2,3}(?:\b|\d)/.test(text) && /\b[A-Z][a-z]/.test(text);
  lines.forEach((line, index) => scanLine(line, lines[index - 1], isCaseReliable));
  assignRoles(lines);
  resolveDates(lines, context);
  return lines;
}
