import type { IsoDate } from '../model/dates';
import { memoizeByIdentity } from '../model/memoize';
import type { Profile } from '../model/profile';
import type { Trip } from '../model/trip';

/** Everything outside a trip that its plan depends on. */
export interface PlanContext {
  today: IsoDate;
  profile: Profile;
  /** Every saved trip. It may include the one being planned. */
  savedTrips: readonly Trip[];
}

/** Lets the overview, the timeline and a screen share one evaluation of a planning function. */
export function memoizePlan<Result>(
  compute: (trip: Trip, context: PlanContext) => Result,
): (trip: Trip, context: PlanContext) => Result {
  const getCache = memoizeByIdentity((context: PlanContext) =>
    memoizeByIdentity((trip: Trip) => compute(trip, context)),
  );
  return (trip, context) => getCache(context)(trip);
}
