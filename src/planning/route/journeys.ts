import { countMinutesBetween, MINUTES_PER_DAY } from '../../model/dates';
import { getDistanceKm } from '../../model/geo';
import type { Leg } from '../../model/leg';
import { memoizeByIdentity } from '../../model/memoize';
import type { Trip } from '../../model/trip';
import { findAirport } from '../../reference/places/airports';
import { sortLegs, type TimedLeg } from './timedLegs';

const MAX_LAYOVER_MINUTES = MINUTES_PER_DAY;
const SAME_CITY_RADIUS_KM = 120;

/** Consecutive legs joined by layovers. The gap between two journeys is a stay. */
export interface Journey {
  legs: TimedLeg[];
  first: TimedLeg;
  last: TimedLeg;
}

export function isSameCity(leftCode: string, rightCode: string): boolean {
  if (leftCode === rightCode) return true;
  const left = findAirport(leftCode);
  const right = findAirport(rightCode);
  if (!left || !right) return false;
  return left.city === right.city && getDistanceKm(left, right) <= SAME_CITY_RADIUS_KM;
}

function continuesJourney({ first, last }: Journey, next: TimedLeg, destAirport?: string): boolean {
  const isStay = countMinutesBetween(last.arrival, next.departure) > MAX_LAYOVER_MINUTES;
  const isAtDestination = destAirport !== undefined && isSameCity(last.leg.toAirport, destAirport);
  const turnsHome = isSameCity(next.leg.toAirport, first.leg.fromAirport);
  return !isStay && !isAtDestination && !turnsHome;
}

export function splitJourneys(legs: readonly Leg[], destAirport?: string): Journey[] {
  const journeys: Journey[] = [];
  for (const timedLeg of sortLegs(legs)) {
    const journey = journeys.at(-1);
    if (journey && continuesJourney(journey, timedLeg, destAirport)) {
      journey.legs.push(timedLeg);
      journey.last = timedLeg;
    } else {
      journeys.push({ legs: [timedLeg], first: timedLeg, last: timedLeg });
    }
  }
  return journeys;
}

export const listJourneys = memoizeByIdentity((trip: Trip): Journey[] =>
  splitJourneys(trip.legs, trip.destAirport),
);

/** The last journey of a return trip, if it ends in the home country and heads towards home. */
export function findHomeboundJourney(trip: Trip): Journey | undefined {
  const journey = listJourneys(trip).at(-1);
  if (trip.type === 'oneWay' || !journey) return undefined;
  if (isSameCity(journey.last.leg.toAirport, trip.originAirport)) return journey;
  const home = findAirport(trip.originAirport);
  const { from } = journey.first;
  const { to } = journey.last;
  if (
    !home ||
    !from ||
    to?.countryCode !== home.countryCode ||
    isSameCity(to.iata, trip.destAirport)
  )
    return undefined;
  return getDistanceKm(to, home) < getDistanceKm(from, home) ? journey : undefined;
}

export function findOutboundJourney(trip: Trip): Journey | undefined {
  const [journey] = listJourneys(trip);
  return journey === findHomeboundJourney(trip) ? undefined : journey;
}
