import { scanPattern, type Line, type Match, type TokenContent, type WrittenDate } from './tokens';
import { MONTH_NUMBERS, WEEKDAY_NUMBERS } from './vocabulary';

/** Not inside a word, a number or a time. */
const START = '(?<![\\da-z]|\\d[:.])';
const DAY = '(\\d\\d?)(?:st|nd|rd|th|er)?';
const MONTH = `(${[...MONTH_NUMBERS.keys()].join('|')})(?![a-z])\\.?`;
const FULL_YEAR = '(20[0-3]\\d)';
/** A number followed by this is the hour of a time, not a year or a day. */
const NOT_AN_HOUR = '(?!\\d|[:.h]\\d| ?[ap]\\.?m\\b)';
const RANGE_JOINER = ' ?(?:-|to|bis|au|al) ?';

/** "2027-06-14", "2027 Jun 14" or "2027年6月14日". */
const YEAR_FIRST = new RegExp(
  `${START}${FULL_YEAR}(?:[-/.年] ?(\\d\\d?)[-/.月] ?|[- /]${MONTH}[- /])(\\d\\d?)(?![\\d:])`,
  'g',
);
/** "14/06/2027" or "6-14-27". */
const NUMERIC = new RegExp(
  `${START}(\\d\\d?)([-/.]) ?(\\d\\d?)\\2(?: ?${FULL_YEAR}|([0-3]\\d))(?!\\d|[:.]\\d)`,
  'g',
);
/** "14/06" or "14.06.". */
const NUMERIC_WITHOUT_YEAR = new RegExp(
  `${START}(\\d\\d?)(?:/(\\d\\d?)|\\.(\\d\\d?)\\.)(?![\\d/])`,
  'g',
);
/** "09JAN" or "09JAN27". Four digits after a space are a time if another time follows them. */
const COMPACT = new RegExp(
  `${START}(\\d\\d?)${MONTH}(?:(?:20)?([0-3]\\d)| ${FULL_YEAR}(?!\\W+\\d{4}\\b))?(?!\\d)`,
  'g',
);
/** "14th of June, 2027", "14-Jun-27" or "14 June". */
const DAY_FIRST = new RegExp(
  `${START}${DAY}\\.?[-/ ]{0,2}(?:of |de )?${MONTH}` +
    `(?:(?:(?:,? {1,2}| de |[-/,])${FULL_YEAR}|(?: '?|[-/])([1-3]\\d))${NOT_AN_HOUR})?`,
  'g',
);
const MONTH_FIRST_START = `\\b${MONTH}[-/ ]{0,2}${DAY}${NOT_AN_HOUR}`;
const MONTH_FIRST_WITH_YEAR = new RegExp(`${MONTH_FIRST_START}[-/, ]{1,2}${FULL_YEAR}(?!\\d)`, 'g');
const MONTH_FIRST = new RegExp(MONTH_FIRST_START, 'g');
/** The "10" of "10–14 June" and the "14" of "June 10–14, 2027". */
const RANGE_START_DAY = new RegExp(`${START}${DAY}\\.?(?=${RANGE_JOINER}D)`, 'g');
const RANGE_END_DAY = new RegExp(`(?<=D ?- ?)${DAY}(?:, ?${FULL_YEAR}|$)`, 'g');

const AT_RANGE_START = /(?:^|[:,(] ?| {2}|\b(?:from|vom|du|del|dal) )$/;

function parseYear(digits: string | undefined): number | undefined {
  return digits === undefined ? undefined : 2000 + (Number(digits) % 100);
}

function findWeekday({ before }: Match): number | undefined {
  const [, word = ''] = /\b([a-z]+)[.,]{0,2} ?(?:the |den )?$/.exec(before) ?? [];
  return WEEKDAY_NUMBERS.get(word);
}

function createDateToken(
  match: Match,
  [day, month = '', year]: (string | undefined)[],
  separator?: string,
): TokenContent | undefined {
  const written: WrittenDate = {
    day: Number(day),
    month: MONTH_NUMBERS.get(month) ?? Number(month),
    year: parseYear(year),
    weekday: findWeekday(match),
    separator,
  };
  const [smaller, larger] = [
    Math.min(written.day, written.month),
    Math.max(written.day, written.month),
  ];
  return smaller >= 1 && smaller <= 12 && larger <= 31 ? { kind: 'date', written } : undefined;
}

/** Adds the end of a range that shares its month with the line's only other date. */
function scanRangeDays(line: Line): void {
  const [token, ...otherTokens] = line.tokens.filter(({ kind }) => kind === 'date');
  if (token?.kind !== 'date' || token.written.separator || otherTokens.length > 0) return;
  const { written } = token;
  scanPattern(line, RANGE_START_DAY, ({ groups: [day], before }) => {
    // "BA 5 - 10 June" and "Flight 1 - 10 June" are not ranges.
    const isRange = Number(day) < written.day && AT_RANGE_START.test(before);
    if (!isRange) return undefined;
    return { kind: 'date', written: { ...written, day: Number(day), weekday: undefined } };
  });
  scanPattern(line, RANGE_END_DAY, ({ groups: [day, year] }) => {
    if (Number(day) <= written.day) return undefined;
    written.year ??= parseYear(year);
    return { kind: 'date', written: { ...written, day: Number(day), weekday: undefined } };
  });
}

export function scanDates(line: Line): void {
  const parseMonthFirst = (match: Match): TokenContent | undefined => {
    const [month, day, year] = match.groups;
    return createDateToken(match, [day, month, year]);
  };
  const parseDayFirst = (match: Match): TokenContent | undefined => {
    const [day, month, year, otherYear] = match.groups;
    return createDateToken(match, [day, month, year ?? otherYear]);
  };

  scanPattern(line, NUMERIC, (match) => {
    const [day, separator, month, fullYear, shortYear] = match.groups;
    return createDateToken(match, [day, month, fullYear ?? shortYear], separator);
  });
  scanPattern(line, MONTH_FIRST_WITH_YEAR, parseMonthFirst);
  scanPattern(line, YEAR_FIRST, (match) => {
    const [year, monthNumber, monthName, day] = match.groups;
    return createDateToken(match, [day, monthNumber ?? monthName, year]);
  });
  scanPattern(line, COMPACT, parseDayFirst);
  scanPattern(line, DAY_FIRST, parseDayFirst);
  scanPattern(line, MONTH_FIRST, parseMonthFirst);
  scanPattern(line, NUMERIC_WITHOUT_YEAR, (match) => {
    const [day, slashMonth, dotMonth] = match.groups;
    // Without a weekday, "1/2" is as likely to be a page number.
    if (findWeekday(match) === undefined) return undefined;
    return createDateToken(match, [day, slashMonth ?? dotMonth], slashMonth ? '/' : '.');
  });
  scanRangeDays(line);
}
