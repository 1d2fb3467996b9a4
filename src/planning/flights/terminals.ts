import { capitalizeFirst, normalizeText } from '../../model/text';

/** Tickets abbreviate these terminal names to their first letter. */
const ABBREVIATED_NAMES = /^(north|south|east|west|main|domestic|international|intl)$/;
const MAX_CODE_LENGTH = 3;

/** Drops the word "Terminal" and its abbreviations: "T5" gives "5" and "terminal 2e" gives "2E". */
export function getTerminalName(text: string = ''): string {
  const name = text
    .replace(/\bterm(inal)?(?![a-z])\.?/i, '')
    .trim()
    .replace(/^t[\s.-]*(?=\d)/i, '');
  return name.length <= MAX_CODE_LENGTH ? name.toUpperCase() : capitalizeFirst(name);
}

function getTerminalKey(text: string): string {
  const key = normalizeText(getTerminalName(text)).replace(/^0+(?=\d)| /g, '');
  return ABBREVIATED_NAMES.test(key) ? key.charAt(0) : key;
}

export function compareTerminals(
  left: string = '',
  right: string = '',
): 'same' | 'different' | 'unknown' {
  if (!getTerminalName(left) || !getTerminalName(right)) return 'unknown';
  return left === right || getTerminalKey(left) === getTerminalKey(right) ? 'same' : 'different';
}
