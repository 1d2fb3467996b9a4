import { MINUTES_PER_DAY } from '../../model/dates';
import { getDistanceKm } from '../../model/geo';
import type { Leg } from '../../model/leg';
import { memoizeByIdentity } from '../../model/memoize';
import type { Trip } from '../../model/trip';
import { findAirport } from '../../reference/places/airports';
import { getGapMinutes, pairConsecutive, sortLegs, type TimedLeg } from './timedLegs';

const MAX_LAYOVER_MINUTES = MINUTES_PER_DAY;
const SAME_CITY_RADIUS_KM = 120;
/** Large airports this close serve one city under any name: San Francisco and Oakland. */
const NEIGHBOURING_HUB_RADIUS_KM = 55;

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
  if (!left || left.countryCode !== right?.countryCode) return false;
  if (left.city === right.city) return getDistanceKm(left, right) <= SAME_CITY_RADIUS_KM;
  return left.isLarge && right.isLarge && getDistanceKm(left, right) <= NEIGHBOURING_HUB_RADIUS_KM;
}

function isStay(arriving: TimedLeg, leaving: TimedLeg, destAirport: string): boolean {
  const isAtDestination =
    isSameCity(arriving.leg.toAirport, destAirport) && leaving.leg.toAirport !== destAirport;
  return isAtDestination || getGapMinutes(arriving, leaving) > MAX_LAYOVER_MINUTES;
}

/** Legs that return to a city they left turn round at the longest gap in between. */
function findTurnIndex(legs: readonly TimedLeg[]): number | undefined {
  for (const [endIndex, { leg }] of legs.entries()) {
    const startIndex = legs
      .slice(0, endIndex)
      .findIndex((earlier) => isSameCity(earlier.leg.fromAirport, leg.toAirport));
    if (startIndex === -1) continue;
    const loop = legs.slice(startIndex, endIndex + 1);
    const gaps = pairConsecutive(loop).map(([arriving, leaving]) =>
      getGapMinutes(arriving, leaving),
    );
    return startIndex + gaps.indexOf(Math.max(...gaps)) + 1;
  }
  return undefined;
}

function splitAtTurns(legs: TimedLeg[]): Journey[] {
  const turnIndex = findTurnIndex(legs);
  if (turnIndex !== undefined)
    return [legs.slice(0, turnIndex), legs.slice(turnIndex)].flatMap(splitAtTurns);
  const [first] = legs;
  const last = legs.at(-1);
  return first && last ? [{ legs, first, last }] : [];
}

export function splitJourneys(legs: readonly Leg[], destAirport: string = ''): Journey[] {
  const groups: TimedLeg[][] = [];
  for (const timedLeg of sortLegs(legs)) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    if (previous && !isStay(previous, timedLeg, destAirport)) group.push(timedLeg);
    else groups.push([timedLeg]);
  }
  return groups.flatMap(splitAtTurns);
}

export const listJourneys = memoizeByIdentity((trip: Trip): Journey[] =>
  splitJourneys(trip.legs, trip.destAirport),
);

/** The last journey of a return trip, if it ends in the home country and heads towards home. */
export const findHomeboundJourney = memoizeByIdentity((trip: Trip): Journey | undefined => {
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
});

/** The first journey, unless it is the way home or the start of it. */
export function findOutboundJourney(trip: Trip): Journey | undefined {
  const [journey] = listJourneys(trip);
  if (!journey || journey === findHomeboundJourney(trip)) return undefined;
  return isSameCity(journey.first.leg.fromAirport, trip.destAirport) ? undefined : journey;
}
