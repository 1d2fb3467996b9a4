import type { Instant } from '../../model/dates';
import type { Leg } from '../../model/leg';
import { memoizeByIdentity } from '../../model/memoize';
import { findAirport, type Airport } from '../../reference/places/airports';
import { toInstant } from '../../reference/places/timeZones';

export interface TimedLeg {
  leg: Leg;
  /** Undefined for a code that the data lacks. The matching instant then serves only for sorting. */
  from: Airport | undefined;
  to: Airport | undefined;
  departure: Instant;
  arrival: Instant;
}

export const resolveLeg = memoizeByIdentity((leg: Leg): TimedLeg => {
  const from = findAirport(leg.fromAirport);
  const to = findAirport(leg.toAirport);
  return {
    leg,
    from,
    to,
    departure: toInstant(leg.depLocal, (from ?? to)?.tz ?? 'UTC'),
    arrival: toInstant(leg.arrLocal, (to ?? from)?.tz ?? 'UTC'),
  };
});

export function sortLegs(legs: readonly Leg[]): TimedLeg[] {
  return legs.map(resolveLeg).sort((left, right) => left.departure - right.departure);
}
