import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date, `YYYY-MM-DD`. String comparison orders these chronologically. */
export type IsoDate = string;
/** A 24-hour clock time, `HH:mm`. */
export type ClockTime = string;
/** A wall-clock time with no offset, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** Uses noon, so that a daylight-saving change in the device's zone cannot shift the date. */
export function toDeviceDate(date: IsoDate): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    12,
  );
}

export function toIsoDate(deviceDate: Date): IsoDate {
  return formatISO(deviceDate, { representation: 'date' });
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toIsoDate(toDeviceDate(text)) === text;
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isLocalDateTime(text: string): boolean {
  return text[10] === 'T' && isIsoDate(getDatePart(text)) && isClockTime(getTimePart(text));
}

export function getDatePart(local: LocalDateTime): IsoDate {
  return local.slice(0, 10);
}

export function getTimePart(local: LocalDateTime): ClockTime {
  return local.slice(11);
}

export function joinDateTime(date: IsoDate, time: ClockTime): LocalDateTime {
  return `${date}T${time}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDaysToDate(toDeviceDate(date), dayCount));
}

/** Clamps to the last day of the target month: 2027-08-31 plus 6 months is 2028-02-29. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonthsToDate(toDeviceDate(date), monthCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  // Date-only strings parse as UTC, where every day has the same length.
  return countMinutesBetween(Date.parse(start), Date.parse(end)) / MINUTES_PER_DAY;
}

export function countDaysInclusive(start: IsoDate, end: IsoDate): number {
  return countDaysBetween(start, end) + 1;
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((end - start) / MS_PER_MINUTE);
}
