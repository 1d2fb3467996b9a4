import { groupBy } from '../../../model/collections';
import { addDays, type IsoDate } from '../../../model/dates';
import { listTokens, type Line, type Role, type TokenOf } from './tokens';
import { LODGING_WORD, NIGHT_WORD, PROPERTY_LABEL, STAY_WORD } from './vocabulary';

type DateToken = TokenOf<'date'>;

interface Period {
  checkIn: DateToken;
  checkOutDate: IsoDate;
  /** The line of the check-out date or, without one, of the check-in date. */
  lastLineIndex: number;
}

/** The role of the check-out date for each role that a check-in date can have. */
const CHECK_OUT_ROLES: Partial<Record<Role, Role>> = {
  checkIn: 'checkOut',
  stay: 'stay',
  arrival: 'departure',
};

const MENTIONS_LODGING = new RegExp(`\\b(?:${LODGING_WORD}|${PROPERTY_LABEL}|${STAY_WORD})\\b`);
const MENTIONS_PROPERTY = new RegExp(`\\b(?:${LODGING_WORD}|${PROPERTY_LABEL}|check-? ?out)\\b`);
/** The start of a cell, or the text after a date or label. "No-show fee: 1 night" has neither. */
const COUNT_START = '(?:^| {2}|[DLT][-,:( ]{1,3}(?:for )?)';
/** "7 nights" or "Nights: 7". */
const NIGHT_COUNT = new RegExp(`${COUNT_START}(\\d\\d?) ${NIGHT_WORD}\\b|\\bnights: *(\\d\\d?)$`);
/** How many lines below the check-in date the number of nights may be. */
const MAX_NIGHT_COUNT_DISTANCE = 2;

function findStatedPeriod(checkIn: DateToken, checkOut: DateToken | undefined): Period | undefined {
  if (!checkIn.role || !checkIn.value || !checkOut?.role || !checkOut.value) return undefined;
  if (checkOut.role !== CHECK_OUT_ROLES[checkIn.role] || checkOut.value <= checkIn.value)
    return undefined;
  return { checkIn, checkOutDate: checkOut.value, lastLineIndex: checkOut.lineIndex };
}

/** The day on which the number of nights that is stated beside `checkIn` ends. */
function findCountedCheckOut({ value, lineIndex }: DateToken, lines: Line[]): IsoDate | undefined {
  const nightCount = lines
    .slice(lineIndex, lineIndex + MAX_NIGHT_COUNT_DISTANCE + 1)
    .map(({ masked }) => Number(NIGHT_COUNT.exec(masked)?.slice(1).find(Boolean)))
    .find((count) => count > 0);
  return value && nightCount ? addDays(value, nightCount) : undefined;
}

/** Reads "Check-in 6 June, 7 nights", and "6 June – 13 June, 7 nights", which has no label. */
function findCountedPeriod(
  checkIn: DateToken,
  nextDate: DateToken | undefined,
  lines: Line[],
): Period | undefined {
  const checkOutDate = findCountedCheckOut(checkIn, lines);
  const isCheckIn = checkIn.role
    ? checkIn.role === 'checkIn' || checkIn.role === 'arrival'
    : checkOutDate === nextDate?.value;
  if (!checkOutDate || !isCheckIn) return undefined;
  return { checkIn, checkOutDate, lastLineIndex: checkIn.lineIndex };
}

/** One period for each check-in date, in written order. A stated check-out beats a counted one. */
export function listStayPeriods(lines: Line[], hasFlights: boolean): Period[] {
  const isMentioned = (pattern: RegExp): boolean =>
    lines.some(({ folded }) => pattern.test(folded));
  // A guest arrives and then departs, but so does a passenger between two flights.
  const acceptsArrival = !hasFlights && isMentioned(MENTIONS_LODGING);
  const acceptsUnlabelled = !hasFlights && isMentioned(MENTIONS_PROPERTY);
  const dates = listTokens(lines, 'date');
  const periods = [
    ...dates.flatMap((date, index) => findStatedPeriod(date, dates[index + 1]) ?? []),
    ...dates.flatMap((date, index) => findCountedPeriod(date, dates[index + 1], lines) ?? []),
  ].filter(({ checkIn: { role } }) =>
    role ? role !== 'arrival' || acceptsArrival : acceptsUnlabelled,
  );
  const periodsByCheckIn = groupBy(periods, ({ checkIn }) => checkIn.value);
  return [...periodsByCheckIn.values()]
    .flatMap((group) => group.slice(0, 1))
    .sort((left, right) => left.checkIn.lineIndex - right.checkIn.lineIndex);
}
