import { formatDate, formatDateRange } from '../../model/dateFormat';
import { addDays, countDaysInclusive, getDatePart, type IsoDate } from '../../model/dates';
import type { Trip } from '../../model/trip';
import { findHomeboundJourney } from './journeys';

/** The length assumed for a one-way trip until the user sets "days to plan for". */
export const ASSUMED_ONE_WAY_DAYS = 7;

/** The outbound journey can land up to this many days after the departure date. */
export const MAX_JOURNEY_DAYS = 2;

type TripPhase = 'upcoming' | 'underway' | 'past';

/** The return date, or the landing day of the flight home when that is later. */
export function getTripEndDate(trip: Trip): IsoDate {
  if (!trip.returnDate)
    return addDays(trip.departDate, (trip.plannedDays ?? ASSUMED_ONE_WAY_DAYS) - 1);
  const landing = findHomeboundJourney(trip)?.last.leg.arrLocal;
  return landing && getDatePart(landing) > trip.returnDate ? getDatePart(landing) : trip.returnDate;
}

/** Counts both end days: 1 to 10 June is 10. */
export function countTripDays(trip: Trip): number {
  return countDaysInclusive(trip.departDate, getTripEndDate(trip));
}

export function isTripLengthAssumed(trip: Trip): boolean {
  return trip.type === 'oneWay' && trip.plannedDays === undefined;
}

export function getTripPhase(trip: Trip, today: IsoDate): TripPhase {
  if (today < trip.departDate) return 'upcoming';
  return today <= getTripEndDate(trip) ? 'underway' : 'past';
}

export function formatTripDates(trip: Trip): string {
  return trip.returnDate
    ? formatDateRange(trip.departDate, trip.returnDate)
    : `${formatDate(trip.departDate)} · One-way`;
}
