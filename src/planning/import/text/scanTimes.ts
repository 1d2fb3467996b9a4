import { isClockTime } from '../../../model/dates';
import { scanPattern, type Line, type Match, type Role, type TokenContent } from './tokens';

type TimeContent = TokenContent & { role?: Role };

const START = '(?<![\\d$€£]|\\d[.,:]|[a-z]{2})';
const MERIDIEM = '(?: ?([ap])\\.? ?m\\b\\.?|([ap])\\b)';

/** The time and offset that follow the date in an ISO 8601 timestamp. */
const ISO_TIME = /(?<=D)t(\d\d):(\d\d)(?::\d\d(?:\.\d+)?)?(z|[+-]\d\d:?\d\d)?/g;
const SEPARATED = new RegExp(
  `${START}(\\d\\d?)([:.h])(\\d\\d)(?::\\d\\d)?(?!\\d|[.,]\\d)${MERIDIEM}?( ?(?:uhr|hrs|uur|h)\\b)?`,
  'g',
);
const WHOLE_HOUR = /\b(\d\d?) ?(?:([ap])\.?m\b\.?(?! D)|uhr\b)/g;
const NOON = /\b(?:12 )?(?<!T )(?:noon|midday)\b/g;
/** "0505" or "615P", as reservation systems print times. */
const UNSEPARATED = new RegExp(`\\b(\\d\\d?)(\\d\\d)(?:${MERIDIEM}|\\b(?![.,:/]\\d))`, 'g');

const AFTER_LABEL_OR_DATE = /[LDT](?: time)?[-:., >]{0,4}(?:at|um|ab|bis|from|until|by|ore)? ?$/;
const BEFORE_UNIT = /^ ?(?:[$€£%]|(?:eur|usd|gbp|chf|kg|km)\b)/;
const BEFORE_MINUTES = /^ ?m(?:ins?|n)?\b/;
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

function parseSeparatedTime({ groups, before, after }: Match): TimeContent | undefined {
  const [hour = '', separator, minute, meridiem, shortMeridiem, suffix] = groups;
  const isMarkedAsTime = Boolean(meridiem ?? suffix) || AFTER_LABEL_OR_DATE.test(before);
  const isAmount = separator === '.' && (!isMarkedAsTime || BEFORE_UNIT.test(after));
  const isDuration =
    separator === 'h' && (BEFORE_MINUTES.test(after) || (hour.length === 1 && !isMarkedAsTime));
  if (isAmount || isDuration || AFTER_OFFSET_SIGN.test(before)) return undefined;
  const token = createTimeToken(hour, minute, meridiem ?? shortMeridiem);
  return markUtc(token, /^(?:z| \(?utc)\b(?! ?[+-])/.test(after));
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
  const isScheduleRow = /A/.test(line.masked) && /[DF]/.test(line.masked);
  scanPattern(line, UNSEPARATED, ({ groups, before, after }) => {
    const [hour = '', minute, longMeridiem, shortMeridiem] = groups;
    const meridiem = longMeridiem ?? shortMeridiem;
    const isTime =
      /L(?: time)?[:. ]{1,3}$/.test(before) ||
      /^ ?(?:hrs|hours)\b/.test(after) ||
      (isScheduleRow && !/(?:[a-z]{3}|[$€£])[.:# ]{0,2}$/.test(before));
    if (!isTime || BEFORE_UNIT.test(after) || (hour.length === 1 && !meridiem)) return undefined;
    return createTimeToken(hour, minute, meridiem);
  });
}
