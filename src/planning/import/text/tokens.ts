import type { ClockTime, IsoDate } from '../../../model/dates';
import type { IndexedAirport } from '../../../reference/import/airportNames';

/** What a label says about the values that it introduces. */
export type Role =
  | 'departure'
  | 'arrival'
  | 'boarding'
  | 'checkIn'
  | 'checkOut'
  | 'stay'
  | 'duration'
  | 'issued'
  | 'unrelated';

/** A date as written. A numeric date is stored day first until its order is known. */
export interface WrittenDate {
  day: number;
  month: number;
  year?: number;
  /** 0 is Sunday. */
  weekday?: number;
  /** Set for a numeric date, whose `day` and `month` may be the other way round. */
  separator?: string;
}

/** How likely it is that a match is the number of a booked flight. */
export const CONFIDENCE = { doubtful: 0, plain: 1, labelled: 2 } as const;

/** Whose reference a label says it is, as in "Airline confirmation". */
export type Issuer = 'airline' | 'hotel' | 'agency' | 'other';

export type TokenContent =
  | { kind: 'label'; role: Role }
  | { kind: 'flight'; value: string; confidence: number }
  | { kind: 'date'; written: WrittenDate; value?: IsoDate }
  | { kind: 'time'; value: ClockTime; hasUnknownLabel?: boolean }
  | { kind: 'airport'; candidates: IndexedAirport[]; hasCode: boolean }
  | { kind: 'terminal'; value: string; isOwnField: boolean; isInBrackets: boolean }
  | { kind: 'reference'; value: string; issuer: Issuer | undefined };

export type Token = TokenContent & {
  role?: Role;
  lineIndex: number;
  /** Character offsets in the line. */
  start: number;
  end: number;
};

export type TokenOf<Kind extends Token['kind']> = Extract<Token, { kind: Kind }>;

/** The three texts have equal length, so an offset in one is valid in the others. */
export interface Line {
  index: number;
  original: string;
  /** Lower case, without accents. */
  folded: string;
  /** `folded`, with each token overwritten by its letter in `MASKS`. */
  masked: string;
  tokens: Token[];
}

/** Facts about the whole text, which the scanners of a single line need. */
export interface TextProfile {
  /** False for text in one letter case, where a capital letter proves nothing. */
  isCaseReliable: boolean;
  usesIndianTime: boolean;
  /** The IATA designators of the airlines that the text names in full. */
  listNamedAirlines: () => string[];
}

/**
 * Upper-case letters, so that a pattern can refer to a neighbouring token but not match inside it.
 * "Departs LHR at 09:40" is masked as "LLLLLLL AAA at TTTTT". In every pattern of this directory
 * that is applied to `masked`, an upper-case letter means a token of that kind.
 */
const MASKS: Record<Token['kind'], string> = {
  label: 'L',
  flight: 'F',
  date: 'D',
  time: 'T',
  airport: 'A',
  terminal: 'M',
  reference: 'R',
};

/** Bounds the text that context patterns search, and with it their running time. */
const CONTEXT_LENGTH = 60;

export function getTextBefore(line: Line, offset: number): string {
  return line.masked.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
}

export function getTextAfter(line: Line, offset: number): string {
  return line.masked.slice(offset, offset + CONTEXT_LENGTH);
}

export function addToken(
  line: Line,
  start: number,
  end: number,
  content: TokenContent & { role?: Role },
): void {
  line.tokens.push({ ...content, lineIndex: line.index, start, end });
  line.masked =
    line.masked.slice(0, start) + MASKS[content.kind].repeat(end - start) + line.masked.slice(end);
}

export interface Match {
  /** The capture groups, without the whole match. */
  groups: (string | undefined)[];
  original: string;
  before: string;
  after: string;
}

/** Adds a token for each match of the global `pattern` that `parse` accepts. */
export function scanPattern(
  line: Line,
  pattern: RegExp,
  parse: (match: Match) => (TokenContent & { role?: Role }) | undefined,
): void {
  pattern.lastIndex = 0;
  for (let match = pattern.exec(line.masked); match; match = pattern.exec(line.masked)) {
    const [start, end] = [match.index, pattern.lastIndex];
    const content = parse({
      groups: match.slice(1),
      original: line.original.slice(start, end),
      before: getTextBefore(line, start),
      after: getTextAfter(line, end),
    });
    if (content) addToken(line, start, end, content);
    else pattern.lastIndex = start + 1;
  }
}

export function filterTokens<Kind extends Token['kind']>(
  tokens: readonly Token[],
  kind: Kind,
): TokenOf<Kind>[] {
  return tokens.filter((token): token is TokenOf<Kind> => token.kind === kind);
}

/** True when `holder`, a line or a passage, has a token of any of `kinds`. */
export function hasToken(holder: { tokens: Token[] }, ...kinds: Token['kind'][]): boolean {
  return holder.tokens.some(({ kind }) => kinds.includes(kind));
}

export function listTokens<Kind extends Token['kind']>(
  lines: readonly Line[],
  kind: Kind,
): TokenOf<Kind>[] {
  return lines.flatMap(({ tokens }) => filterTokens(tokens, kind));
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase();
}
