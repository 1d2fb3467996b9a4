import { FIRST_BOOKING_GROUP, type Leg } from '../../model/leg';
import type { Trip } from '../../model/trip';

export type LegsUpdater = (legs: Leg[]) => Leg[];

/** Updates the legs of the Compare option `optionId` or, without one, the trip's own. */
export function updateLegs(trip: Trip, optionId: string | undefined, update: LegsUpdater): Trip {
  if (optionId === undefined) return { ...trip, legs: update(trip.legs) };
  const options = trip.options.map((option) =>
    option.id === optionId ? { ...option, legs: update(option.legs) } : option,
  );
  return { ...trip, options };
}

export function createBookingGroup(usedGroups: readonly string[]): string {
  let charCode = FIRST_BOOKING_GROUP.charCodeAt(0);
  while (usedGroups.includes(String.fromCharCode(charCode))) charCode += 1;
  return String.fromCharCode(charCode);
}
