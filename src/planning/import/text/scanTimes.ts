import { isClockTime } from '../../../model/dates';
import {
  hasToken,
  scanPattern,
  type Line,
  type Match,
  type Role,
  type TokenContent,
} from './tokens';

type TimeContent = TokenContent & { role?: Role };

/** Not inside a number, a price or a word. */
const START = '(?<![\\d$€£]|\\d[.,:]|[a-z]{2})';
/** "pm" or "p.m.". The full stop after "pm" is left to end its sentence. */
const AM_OR_PM = '([ap])(?:\\. ?m\\b\\.?| ?m\\b)';
/** Also the bare "P" of "615P". */
const MERIDIEM = `(?: ?${AM_OR_PM}|([ap])\\b)`;

/** The time and offset that follow the date in an ISO 8601 timestamp. */
const ISO_TIME = /(?<=D)t(\d\d):(\d\d)(?::\d\d(?:\.\d+)?)?(z|[+-]\d\d:?\d\d)?/g;
/** "18:25", "6.25 pm", "18h25" or "18:25:00 hrs". */
const SEPARATED = new RegExp(
  `${START}(\\d\\d?)([:.h])(\\d\\d)(?::\\d\\d)?(?!\\d|[.,]\\d)${MERIDIEM}?( ?(?:uhr|hrs|uur|h)\\b)?`,
  'g',
);
/** "6 pm" or "18 Uhr", but not the German "Terminal 2 am 14. Juni". */
const WHOLE_HOUR = new RegExp(`\\b(\\d\\d?) ?(?:${AM_OR_PM}(?!(?<= am) D)|uhr\\b)`, 'g');
const NOON = /\b(?:12 )?(?<!T )(?:noon|midday)\b/g;
/** "0505" or "615P", as reservation systems print times. */
const UNSEPARATED = new RegExp(`\\b(\\d\\d?)(\\d\\d)(?:${MERIDIEM}|(?=h)|\\b(?![.,:/]\\d))`, 'g');
const TIME_WITH_OPTIONAL_IST = /\d:\d\d(?: ?[ap]m| hrs)?( \(?ist\b)?/gi;

const AFTER_LABEL_OR_DATE = /[LDT](?: time)?[-:., >]{0,4}(?:at|um|ab|bis|from|until|by|ore)? ?$/;
const BEFORE_UNIT = /^ ?(?:[$€£%]|(?:eur|usd|gbp|chf|kg|km)\b)/;
const BEFORE_MINUTES = /^ ?m(?:ins?|n)?\b/;
const AFTER_AM_WORD = /(?:오전|上午|凌晨|午前) ?$/;
const AFTER_PM_WORD = /(?:오후|下午|晚上|午後) ?$/;
const BEFORE_PM_WORD =
  /^ (?:(?:in the|this|that) (?:afternoon|evening)|tonight|abends|du soir|de la tarde)\b/;
const BEFORE_PM_RANGE_END = /^ ?(?:-|to) ?(\d\d?)(?:[:.]\d\d)? ?p\.?m\b/;
const GAP_BEFORE_RESTATEMENT = /[(/] ?$/;
const BEFORE_UTC = /^(?:z| \(?utc)\b(?! ?[+-])/;
const BEFORE_HOURS = /^(?:h| ?hrs| ?hours)\b/;
const AFTER_LABEL = /L(?: time)?[:. ]{1,3}$/;
/** Digits here are a phone number, a price or a count. */
const AFTER_WORD_OR_CURRENCY = /(?:[a-z]{3}|\b(?:is|on|no|rs)|[$€£₹¥])[.:# ]{0,2}$/;
const AFTER_OFFSET_SIGN = /(?:\+|(?:utc|gmt) ?-)$/;

function createTimeToken(
  hourDigits: string = '',
  minuteDigits: string = '00',
  meridiem?: string,
): TimeContent | undefined {
  let hour = Number(hourDigits);
  if (meridiem && hour <= 12) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  const value = `${String(hour).padStart(2, '0')}:${minuteDigits}`;
  return isClockTime(value) ? { kind: 'time', value } : undefined;
}

/** A UTC time is kept as a token, so that it is counted, but is never read as a local time. */
function markUtc(token: TimeContent | undefined, isUtc: boolean): TimeContent | undefined {
  return token && isUtc ? { ...token, role: 'unrelated' } : token;
}

/** The meridiem of "6:30 in the evening", "오후 6:30" and the first time of "3:15–5:05 pm". */
function findImpliedMeridiem(hour: string, { before, after }: Match): string | undefined {
  if (AFTER_AM_WORD.test(before)) return 'a';
  if (AFTER_PM_WORD.test(before) || BEFORE_PM_WORD.test(after)) return 'p';
  const [, endHour] = BEFORE_PM_RANGE_END.exec(after) ?? [];
  const sharesMeridiem = endHour && !hour.startsWith('0') && Number(hour) <= Number(endHour) % 12;
  return sharesMeridiem ? 'p' : undefined;
}

function parseSeparatedTime(match: Match): TimeContent | undefined {
  const { groups, before, after } = match;
  const [hour = '', separator, minute, meridiem, shortMeridiem, suffix] = groups;
  const isMarkedAsTime = Boolean(meridiem ?? suffix) || AFTER_LABEL_OR_DATE.test(before);
  const isAmount = separator === '.' && (!isMarkedAsTime || BEFORE_UNIT.test(after));
  const isDuration =
    separator === 'h' && (BEFORE_MINUTES.test(after) || (hour.length === 1 && !isMarkedAsTime));
  if (isAmount || isDuration || AFTER_OFFSET_SIGN.test(before)) return undefined;
  const token = createTimeToken(
    hour,
    minute,
    meridiem ?? shortMeridiem ?? findImpliedMeridiem(hour, match),
  );
  return markUtc(token, BEFORE_UTC.test(after));
}

/** Needs the line's dates and labels. */
export function scanTimes(line: Line): void {
  scanPattern(line, ISO_TIME, ({ groups: [hour, minute, offset] }) =>
    markUtc(createTimeToken(hour, minute), offset === 'z'),
  );
  scanPattern(line, SEPARATED, parseSeparatedTime);
  scanPattern(line, NOON, () => createTimeToken('12'));
  scanPattern(line, WHOLE_HOUR, ({ groups: [hour, meridiem] }) =>
    createTimeToken(hour, '00', meridiem),
  );
}

/** Bare digits are a time only after a label, before "hrs" or in a row that has an airport. */
export function scanUnseparatedTimes(line: Line): void {
  const isScheduleRow = hasToken(line, 'airport') && hasToken(line, 'date', 'flight');
  scanPattern(line, UNSEPARATED, ({ groups, before, after }) => {
    const [hour = '', minute, longMeridiem, shortMeridiem] = groups;
    const meridiem = longMeridiem ?? shortMeridiem;
    const isTime =
      AFTER_LABEL.test(before) ||
      BEFORE_HOURS.test(after) ||
      (isScheduleRow && !AFTER_WORD_OR_CURRENCY.test(before));
    if (!isTime || BEFORE_UNIT.test(after) || (hour.length === 1 && !meridiem)) return undefined;
    return createTimeToken(hour, minute, meridiem);
  });
}

/** "1855 hrs (6:55 PM)" is one time, and must not take the label of the next column. */
export function removeRestatedTimes(line: Line): void {
  line.tokens = line.tokens.filter((token, index, tokens) => {
    const previous = tokens[index - 1];
    if (token.kind !== 'time' || previous?.kind !== 'time') return true;
    return (
      token.value !== previous.value ||
      !GAP_BEFORE_RESTATEMENT.test(line.masked.slice(previous.end, token.start))
    );
  });
}

/** "IST" is India's time zone when it follows most times. Istanbul can follow at most half. */
export function usesIndianTime(text: string): boolean {
  const times = [...text.matchAll(TIME_WITH_OPTIONAL_IST)];
  return times.filter(([, zone]) => zone).length > times.length / 2;
}
