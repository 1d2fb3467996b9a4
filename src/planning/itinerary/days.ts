import { countDaysInclusive, type IsoDate } from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import type { Trip } from '../../model/trip';
import { getTripEndDate } from '../route/tripDates';
import { listItineraryEntries, type ItineraryEntry } from './entries';

interface ItineraryDay {
  date: IsoDate;
  /** "Day 3", "Before the trip" or "After the trip" */
  label: string;
  entries: ItineraryEntry[];
}

function getDayLabel(trip: Trip, date: IsoDate, previousDate: IsoDate | undefined): string {
  if (previousDate && date < previousDate) return 'The date goes back';
  if (date < trip.departDate) return 'Before the trip';
  if (trip.type === 'return' && date > getTripEndDate(trip)) return 'After the trip';
  return `Day ${countDaysInclusive(trip.departDate, date)}`;
}

/** Runs of entries that share a local date. East across the date line, a date can come twice. */
export const listItineraryDays = memoizeByIdentity((trip: Trip): ItineraryDay[] => {
  const days: ItineraryDay[] = [];
  for (const entry of listItineraryEntries(trip)) {
    const { date } = entry;
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.entries.push(entry);
    else days.push({ date, label: getDayLabel(trip, date, lastDay?.date), entries: [entry] });
  }
  return days;
});
