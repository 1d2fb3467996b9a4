import { groupBy } from '../../../model/collections';
import {
  addDays,
  countDaysBetween,
  isIsoDate,
  toDeviceDate,
  type IsoDate,
} from '../../../model/dates';
import { findOnlyValue, type DateOrder, type ReadContext } from '../reservation';
import {
  filterTokens,
  hasToken,
  listTokens,
  type Line,
  type TokenOf,
  type WrittenDate,
} from './tokens';

type DateToken = TokenOf<'date'>;

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
/** A trip may be under way when it is imported, and flights go on sale about 11 months ahead. */
const MAX_DAYS_BEFORE_REFERENCE = 30;
/** In "28 Dec – 3 Jan 2028" the date without a year comes first. */
const MAX_DAYS_BEFORE_TRAVEL_DATE = 60;
const DAYS_PER_YEAR = 365;

/** The earliest date that a date without a year can mean. */
export function getEarliestDate({ referenceDate }: ReadContext): IsoDate {
  return addDays(referenceDate, -MAX_DAYS_BEFORE_REFERENCE);
}

function applyOrder(written: WrittenDate, order: DateOrder): WrittenDate {
  return order === 'dayFirst' ? written : { ...written, day: written.month, month: written.day };
}

function buildDate({ day, month }: WrittenDate, year: number): IsoDate | undefined {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return isIsoDate(date) ? date : undefined;
}

function matchesWeekday(date: IsoDate, { weekday }: WrittenDate): boolean {
  return toDeviceDate(date).getDay() === weekday;
}

/** Without a year, takes the nearby year that has the written weekday, or else the next occurrence. */
function resolveDate(written: WrittenDate, earliestDate: IsoDate): IsoDate | undefined {
  if (written.year) return buildDate(written, written.year);
  const year = Number(earliestDate.slice(0, 4));
  return [year, year + 1, year - 1]
    .flatMap((candidateYear) => buildDate(written, candidateYear) ?? [])
    .find((date) =>
      written.weekday === undefined ? date >= earliestDate : matchesWeekday(date, written),
    );
}

/** The order that one numeric date proves: by a number over 12, its weekday or a spelled-out repeat. */
function findProvenOrder(
  written: WrittenDate,
  spelledDates: Set<IsoDate | undefined>,
  earliestDate: IsoDate,
): DateOrder | undefined {
  const readings = DATE_ORDERS.flatMap((order) => {
    const date = resolveDate(applyOrder(written, order), earliestDate);
    return date ? [{ order, date }] : [];
  });
  return [
    readings,
    readings.filter(({ date }) => matchesWeekday(date, written)),
    readings.filter(({ date }) => spelledDates.has(date)),
  ].find((matches) => matches.length === 1)?.[0]?.order;
}

/** Rewrites each numeric date of `tokens` into the order that the text uses. */
function resolveOrder(tokens: DateToken[], context: ReadContext): void {
  const earliestDate = getEarliestDate(context);
  const groups = groupBy(tokens, ({ written }) => written.separator);
  const spelledDates = new Set(
    groups
      .get(undefined)
      ?.filter(({ role }) => role !== 'issued' && role !== 'unrelated')
      .map(({ written }) => resolveDate(written, earliestDate)),
  );
  for (const [separator, group] of groups) {
    if (separator === undefined) continue;
    const provenOrders = group.map(({ written }) =>
      findProvenOrder(written, spelledDates, earliestDate),
    );
    const evidence = provenOrders.filter((order) => order !== undefined);
    // No country writes the month first with dots.
    const sharedOrder =
      separator === '.' && evidence.length === 0 ? 'dayFirst' : findOnlyValue(evidence);
    group.forEach((token, index) => {
      const order = provenOrders[index] ?? sharedOrder ?? context.getDateOrder();
      token.written = applyOrder(token.written, order);
    });
  }
}

/** The earliest date that a date without a year can mean, given a neighbour that states its year. */
function findEarliestDateNear(
  { written, role }: DateToken,
  line: Line,
  context: ReadContext,
): IsoDate | undefined {
  const date = role !== 'unrelated' && written.year && buildDate(written, written.year);
  if (!date) return undefined;
  if (role === 'issued') return addDays(date, -1);
  // A distant date that stands alone is more likely a birthday or a passport's expiry.
  const isTravelDate =
    written.weekday !== undefined ||
    hasToken(line, 'airport', 'flight', 'label', 'time') ||
    Math.abs(countDaysBetween(context.referenceDate, date)) <= DAYS_PER_YEAR;
  return isTravelDate ? addDays(date, -MAX_DAYS_BEFORE_TRAVEL_DATE) : undefined;
}

function isDistantTravelDate({ value, role }: DateToken, { referenceDate }: ReadContext): boolean {
  if (!value || role === 'issued' || role === 'unrelated') return false;
  const dayCount = countDaysBetween(referenceDate, value);
  return dayCount > MAX_DAYS_BEFORE_TRAVEL_DATE && dayCount <= DAYS_PER_YEAR;
}

/** Sets `value` on each date token. It stays undefined for a date that does not exist. */
export function resolveDates(lines: Line[], context: ReadContext): void {
  const tokens = listTokens(lines, 'date');
  resolveOrder(tokens, context);
  const earliestDates = lines.flatMap((line) =>
    filterTokens(line.tokens, 'date').map((token) => findEarliestDateNear(token, line, context)),
  );
  let earliestDate = earliestDates.find(Boolean) ?? getEarliestDate(context);
  tokens.forEach((token, index) => {
    earliestDate = earliestDates[index] ?? earliestDate;
    token.value = resolveDate(token.written, earliestDate);
    // A trip that starts months from now is not under way, so its later dates are not in the past.
    if (isDistantTravelDate(token, context) && earliestDate < context.referenceDate)
      earliestDate = context.referenceDate;
  });
}
