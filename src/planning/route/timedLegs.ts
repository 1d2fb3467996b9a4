import { countMinutesBetween, type Instant, type LocalDateTime } from '../../model/dates';
import type { Leg } from '../../model/leg';
import { memoizeByIdentity } from '../../model/memoize';
import { findAirport, type Airport } from '../../reference/places/airports';
import { listInstants, toInstant } from '../../reference/places/timeZones';

export interface TimedLeg {
  leg: Leg;
  /** Undefined for a code that the data lacks. The matching instant then serves only for sorting. */
  from: Airport | undefined;
  to: Airport | undefined;
  departure: Instant;
  arrival: Instant;
}

/** Takes the second of a repeated time, which gives the shorter layover. */
export function toArrivalInstant(local: LocalDateTime, zone: string): Instant {
  return listInstants(local, zone).at(-1) ?? toInstant(local, zone);
}

/** An end without a time zone takes the instant of the other end, which keeps the legs in order. */
export const resolveLeg = memoizeByIdentity((leg: Leg): TimedLeg => {
  const from = findAirport(leg.fromAirport);
  const to = findAirport(leg.toAirport);
  const knownDeparture = from && toInstant(leg.depLocal, from.tz);
  const knownArrival = to && toArrivalInstant(leg.arrLocal, to.tz);
  const departure = knownDeparture ?? knownArrival ?? toInstant(leg.depLocal, 'UTC');
  return { leg, from, to, departure, arrival: knownArrival ?? departure };
});

export function sortLegs(legs: readonly Leg[]): TimedLeg[] {
  return legs.map(resolveLeg).sort((left, right) => left.departure - right.departure);
}

/** The time on the ground. Falls back to the wall clock where an airport has no time zone. */
export function getGapMinutes(arriving: TimedLeg, leaving: TimedLeg): number {
  if (arriving.to && leaving.from) return countMinutesBetween(arriving.arrival, leaving.departure);
  return countMinutesBetween(
    toInstant(arriving.leg.arrLocal, 'UTC'),
    toInstant(leaving.leg.depLocal, 'UTC'),
  );
}

export function pairConsecutive(
  legs: readonly TimedLeg[],
): [arriving: TimedLeg, leaving: TimedLeg][] {
  return legs.flatMap((arriving, index) => {
    const leaving = legs[index + 1];
    return leaving ? [[arriving, leaving]] : [];
  });
}
