import { getDatePart, type IsoDate } from '../../model/dates';
import type { Trip } from '../../model/trip';
import { listItineraryDays } from '../../planning/itinerary/days';
import type { ItineraryEntry } from '../../planning/itinerary/entries';

export interface ItineraryRow {
  entry: ItineraryEntry;
  /** Set on the first row of a day, which also shows the day's heading. */
  dayLabel: string | undefined;
  isLastOfDay: boolean;
}

/** A check-in stays current until its check-out, because it carries the address of tonight's bed. */
function hasEndedBefore(entry: ItineraryEntry, date: IsoDate): boolean {
  if (entry.date >= date) return false;
  const end = entry.kind === 'flight' ? entry.flight.leg.arrLocal : entry.booking.end;
  return end === undefined ? entry.kind !== 'checkIn' : getDatePart(end) < date;
}

/** Leaves out the entries that ended before `fromDate`, when it is given. */
export function listItineraryRows(trip: Trip, fromDate: IsoDate | undefined): ItineraryRow[] {
  return listItineraryDays(trip).flatMap(({ label, entries }) =>
    entries
      .filter((entry) => fromDate === undefined || !hasEndedBefore(entry, fromDate))
      .map((entry, index, dayEntries) => ({
        entry,
        dayLabel: index === 0 ? label : undefined,
        isLastOfDay: index === dayEntries.length - 1,
      })),
  );
}
