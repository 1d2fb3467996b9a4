import { countDaysBetween, MINUTES_PER_HOUR, toDeviceDate, type IsoDate } from './dates';
import { formatCount } from './text';

// The interface is in English only, and Intl output on Hermes varies with the operating system.
export const MONTH_NAMES: readonly string[] = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES: readonly string[] = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

/** "June" */
export function formatMonth(date: IsoDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "Jun" */
export function formatShortMonth(date: IsoDate): string {
  return formatMonth(date).slice(0, 3);
}

/** "Thursday" */
export function formatWeekday(date: IsoDate): string {
  return WEEKDAY_NAMES[toDeviceDate(date).getDay()] ?? '';
}

/** "10 Jun" */
export function formatDayMonth(date: IsoDate): string {
  return `${getDayOfMonth(date)} ${formatShortMonth(date)}`;
}

/** "10 Jun 2027" */
export function formatDate(date: IsoDate): string {
  return `${formatDayMonth(date)} ${date.slice(0, 4)}`;
}

/** "Thu 10 Jun" */
export function formatWeekdayDate(date: IsoDate): string {
  return `${formatWeekday(date).slice(0, 3)} ${formatDayMonth(date)}`;
}

/** "10–20 Jun 2027", "28 Jun – 3 Jul 2027" or "28 Dec 2027 – 3 Jan 2028" */
export function formatDateRange(start: IsoDate, end: IsoDate): string {
  if (start === end) return formatDate(start);
  if (start.slice(0, 7) === end.slice(0, 7)) return `${getDayOfMonth(start)}–${formatDate(end)}`;
  if (start.slice(0, 4) === end.slice(0, 4)) return `${formatDayMonth(start)} – ${formatDate(end)}`;
  return `${formatDate(start)} – ${formatDate(end)}`;
}

/** "today", "tomorrow", "in 5 days" or "2 days ago" */
export function formatRelativeDay(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return dayCount > 0
    ? `in ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} ago`;
}

/** "45 min", "2 h" or "5 h 10" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
