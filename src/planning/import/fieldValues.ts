import { LIMITS } from '../../model/limits';
import { parseFlightNumber } from '../flights/flightNumber';
import { getTerminalName } from '../flights/terminals';

// Each function gives the value in the app's own spelling, or undefined for one it cannot trust.

const MAX_TEXT_LENGTH = 2 * LIMITS.shortTextLength;
/** What bytes in another character set leave behind when they are read as UTF-8 or Latin-1. */
const MISDECODED_CHARACTER = /[\u0080-\u009f\ufffd]|[\u00c2\u00c3][\u00a0-\u00bf]/;

/** `number` may already start with the designator, as in "UA 0110". */
export function buildFlightNo(designator: string = '', number: string = ''): string | undefined {
  const isNumberOnly = /^\d{1,4}[a-z]?$/i.test(number.trim());
  return parseFlightNumber(isNumberOnly ? `${designator.trim()} ${number.trim()}` : number)
    ?.flightNo;
}

export function cleanAirportCode(text: string = ''): string | undefined {
  return /^[a-z]{3}$/i.exec(text.trim())?.[0].toUpperCase();
}

/** "Terminal 2e" and "T2E" become "2E", and "NORTH" becomes "North". */
export function cleanTerminal(text: string = ''): string | undefined {
  const name = getTerminalName(text.slice(0, MAX_TEXT_LENGTH).toLowerCase());
  return /^(?!(?:tb[acd]|na|null|none)$)[a-z\d]{1,13}$/i.test(name) ? name : undefined;
}

export function cleanReference(text: string = ''): string | undefined {
  return /^[a-z\d][-\w./ ]{2,39}$/i.exec(text.trim())?.[0];
}

/** Joins lines with commas. Refuses text that lost characters in decoding, or is far too long. */
export function cleanText(text: string = ''): string | undefined {
  if (text.length > MAX_TEXT_LENGTH || MISDECODED_CHARACTER.test(text)) return undefined;
  const lines = text.split('\n').map((line) => line.replace(/\s+/g, ' ').replace(/^ |[ ,]+$/g, ''));
  return lines.filter(Boolean).join(', ') || undefined;
}
