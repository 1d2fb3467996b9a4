import { formatDateRange } from '../../model/dateFormat';
import { addDays, countDaysBetween, countDaysInclusive, getDatePart } from '../../model/dates';
import { LIMITS } from '../../model/limits';
import type { Trip } from '../../model/trip';
import { findHomeboundJourney, findOutboundJourney } from '../route/journeys';

export const DATE_MISMATCH_TITLE = 'Your flights and trip dates differ';

type TripDates = Pick<Trip, 'departDate' | 'returnDate'>;

function getFlightDates(trip: Trip): TripDates {
  const outbound = findOutboundJourney(trip);
  const departDate = outbound ? getDatePart(outbound.first.leg.depLocal) : trip.departDate;
  if (!trip.returnDate) return { departDate };

  const homebound = findHomeboundJourney(trip);
  // Either the take-off or the landing day of the way home is accepted as the return date.
  const returnDate =
    homebound && getDatePart(homebound.last.leg.arrLocal) !== trip.returnDate
      ? getDatePart(homebound.first.leg.depLocal)
      : trip.returnDate;
  if (departDate <= returnDate) return { departDate, returnDate };
  if (outbound && homebound) return { departDate, returnDate: departDate };

  // The end that has no flight moves too, which keeps the trip's length.
  const nightCount = countDaysBetween(trip.departDate, trip.returnDate);
  return outbound
    ? { departDate, returnDate: addDays(departDate, nightCount) }
    : { departDate: addDays(returnDate, -nightCount), returnDate };
}

/** The dates that the legs imply. Undefined when they agree with the trip's or exceed its limit. */
export function findDateChange(trip: Trip): TripDates | undefined {
  const dates = getFlightDates(trip);
  const { departDate, returnDate } = dates;
  if (departDate === trip.departDate && returnDate === trip.returnDate) return undefined;
  const isTooLong = countDaysInclusive(departDate, returnDate ?? departDate) > LIMITS.tripDayCount;
  return isTooLong ? undefined : dates;
}

export function applyFlightDates(trip: Trip): Trip {
  return { ...trip, ...findDateChange(trip) };
}

export function describeDateChange(trip: Trip, dates: TripDates): string {
  return `The trip says ${formatDates(trip)}, and the flights say ${formatDates(dates)}.`;
}

export function formatDates({ departDate, returnDate = departDate }: TripDates): string {
  return formatDateRange(departDate, returnDate);
}
