import { getDatePart } from '../../model/dates';
import type { Direction } from '../../model/leadTimes';
import type { Leg } from '../../model/leg';
import type { Trip } from '../../model/trip';
import {
  findHomeboundJourney,
  findOutboundJourney,
  isSameCity,
  listJourneys,
} from '../route/journeys';

function suggestFirstLeg({ originAirport, destAirport, departDate }: Trip): Partial<Leg> {
  return { fromAirport: originAirport, toAirport: destAirport, depLocal: departDate };
}

/** Reverses the last leg of the way out. */
function suggestLegHome(trip: Trip): Partial<Leg> {
  const leg = findOutboundJourney(trip)?.last.leg;
  const depLocal = trip.returnDate;
  if (!leg || !isSameCity(leg.toAirport, trip.destAirport))
    return { fromAirport: trip.destAirport, toAirport: trip.originAirport, depLocal };
  const { fromAirport, toAirport, bookingGroup, confirmation } = leg;
  return { fromAirport: toAirport, toAirport: fromAirport, depLocal, bookingGroup, confirmation };
}

function suggestOnwardLeg(previous: Leg, toAirport: string | undefined): Partial<Leg> {
  const { arrLocal, bookingGroup, confirmation } = previous;
  return {
    fromAirport: previous.toAirport,
    toAirport,
    depLocal: arrLocal,
    arrLocal: getDatePart(arrLocal),
    bookingGroup,
    confirmation,
  };
}

/** The next airport when the way out is retraced from `airport`. */
function findAirportTowardsHome(trip: Trip, airport: string): string | undefined {
  if (trip.type === 'oneWay' || findHomeboundJourney(trip)) return undefined;
  const mirrored = findOutboundJourney(trip)?.legs.find(({ leg }) => leg.toAirport === airport);
  return mirrored?.leg.fromAirport ?? trip.originAirport;
}

/** The journey that a new leg would start. Undefined when it would continue from the last leg. */
export function findMissingDirection(trip: Trip): Direction | undefined {
  const lastLeg = listJourneys(trip).at(-1)?.last.leg;
  if (!lastLeg) return 'outbound';
  if (findHomeboundJourney(trip)) return findOutboundJourney(trip) ? undefined : 'outbound';
  const isAtDestination = isSameCity(lastLeg.toAirport, trip.destAirport);
  return trip.type === 'return' && isAtDestination ? 'homebound' : undefined;
}

/** The initial form values of a new leg. `depLocal` may be a date without a time. */
export function suggestNextLeg(
  trip: Trip,
  direction: Direction | undefined = findMissingDirection(trip),
): Partial<Leg> {
  const lastLeg = listJourneys(trip).at(-1)?.last.leg;
  if (direction === 'homebound') return suggestLegHome(trip);
  if (direction === 'outbound' || !lastLeg) return suggestFirstLeg(trip);
  const hasReachedDestination = trip.legs.some(
    ({ fromAirport, toAirport }) =>
      isSameCity(fromAirport, trip.destAirport) || isSameCity(toAirport, trip.destAirport),
  );
  return suggestOnwardLeg(
    lastLeg,
    hasReachedDestination ? findAirportTowardsHome(trip, lastLeg.toAirport) : trip.destAirport,
  );
}
