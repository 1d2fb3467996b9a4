import { cleanTerminal } from '../fieldValues';
import { scanPattern, type Line, type Match, type TokenContent } from './tokens';

const NAME = 'north|south|nord|sud|east|west|main';
const NUMBER = 't?\\d[a-z]?';
const LETTERS = '(?!at|by|de|in|is|no|nr|of|on|or|to)[a-z]{1,2}';
/** "Terminal", "Terminal:" or "Terminal No. :", but not "terminals". */
const LABEL = 'terminal(?!s)(?: (?:no|nr|number)\\.?)?(?: ?: {0,2}| ?)';
const NOT_AN_HOUR = '(?![:.]\\d)';

const NAME_FIRST = new RegExp(`\\b(${NAME}) terminal\\b`, 'g');
const LABEL_FIRST = new RegExp(`\\b${LABEL}(${NUMBER}|${LETTERS}|${NAME})\\b${NOT_AN_HOUR}`, 'g');
/** "T5" after an airport or a time. */
const ABBREVIATED = /(?<=[AT][-,( )]{1,4})t(\d[a-g]?)\b/g;

function parseTerminal({
  groups: [name],
  original,
  before,
  after,
}: Match): TokenContent | undefined {
  const value = cleanTerminal(name);
  if (!value) return undefined;
  return {
    kind: 'terminal',
    value,
    isOwnField: before === '' && original.includes(':'),
    isInBrackets: before.endsWith('(') && after.startsWith(')'),
  };
}

export function scanTerminals(line: Line): void {
  scanPattern(line, NAME_FIRST, parseTerminal);
  scanPattern(line, LABEL_FIRST, parseTerminal);
}

/** Needs the line's airports and times. */
export function scanAbbreviatedTerminals(line: Line): void {
  scanPattern(line, ABBREVIATED, parseTerminal);
}
