import { upsertById } from '../../model/collections';
import { getDatePart } from '../../model/dates';
import { getDistanceKm } from '../../model/geo';
import type { Trip, TripDetails } from '../../model/trip';
import { updateLegs } from '../flights/legEdits';
import { suggestBookingZone } from '../itinerary/entryZones';
import { isSameCity, splitJourneys } from '../route/journeys';
import { sortLegs, type TimedLeg } from '../route/timedLegs';
import type { TripEntries } from './reviewItems';

/** A trip that ends this many times nearer to home than its destination is has come back. */
const OPEN_JAW_DISTANCE_RATIO = 3;

type TripOutline = Partial<
  Pick<TripDetails, 'type' | 'originAirport' | 'destAirport' | 'departDate' | 'returnDate'>
>;

/** Adds each imported entry, or replaces the saved one that has its id. */
export function mergeEntries(saved: TripEntries, imported: TripEntries): TripEntries {
  return {
    legs: imported.legs.reduce(upsertById, saved.legs),
    bookings: imported.bookings.reduce(upsertById, saved.bookings),
  };
}

/** The legs go to the Compare option `optionId` or, without one, to the trip itself. */
export function applyImport(trip: Trip, imported: TripEntries, optionId?: string): Trip {
  const flownTrip = updateLegs(
    trip,
    optionId,
    (legs) => mergeEntries({ ...trip, legs }, imported).legs,
  );
  const bookings = mergeEntries(trip, imported).bookings.map((booking) =>
    booking.zone ? booking : { ...booking, zone: suggestBookingZone(flownTrip, booking) },
  );
  return { ...flownTrip, bookings };
}

/** The leg after which the traveller stays longest. Undefined for a single leg. */
function findLegBeforeLongestStay(legs: TimedLeg[]): TimedLeg | undefined {
  const stayDurations = legs
    .slice(1)
    .map((next, index) => next.departure - (legs[index]?.arrival ?? 0));
  return legs[stayDurations.indexOf(Math.max(...stayDurations))];
}

function endsAtHome(first: TimedLeg, turningPoint: TimedLeg, last: TimedLeg): boolean {
  if (isSameCity(first.leg.fromAirport, last.leg.toAirport)) return true;
  if (!first.from || !turningPoint.to || !last.to) return false;
  return (
    getDistanceKm(first.from, last.to) * OPEN_JAW_DISTANCE_RATIO <
    getDistanceKm(first.from, turningPoint.to)
  );
}

/** The route, type and dates that the entries imply. An airport that the lookups lack is empty. */
export function outlineTrip({ legs, bookings }: TripEntries): TripOutline {
  const timedLegs = sortLegs(legs);
  const [first, last] = [timedLegs[0], timedLegs.at(-1)];
  if (!first || !last) {
    const startDates = bookings.map(({ start }) => getDatePart(start)).sort();
    const endDates = bookings.map(({ end = '' }) => getDatePart(end)).sort();
    return { departDate: startDates[0] ?? '', returnDate: endDates.at(-1) ?? '' };
  }

  const departure = {
    originAirport: first.from?.iata ?? '',
    departDate: getDatePart(first.leg.depLocal),
  };
  const turningPoint = findLegBeforeLongestStay(timedLegs);
  if (!turningPoint || !endsAtHome(first, turningPoint, last))
    return { ...departure, type: 'oneWay', destAirport: last.to?.iata ?? '', returnDate: '' };

  const homeboundLeg = splitJourneys(legs, turningPoint.leg.toAirport).at(-1)?.first ?? last;
  return {
    ...departure,
    type: 'return',
    destAirport: turningPoint.to?.iata ?? '',
    returnDate: getDatePart(homeboundLeg.leg.depLocal),
  };
}
