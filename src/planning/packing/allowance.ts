import type { Leg } from '../../model/leg';
import { memoizeByIdentity } from '../../model/memoize';
import type { Bag } from '../../model/packing';
import type { Trip } from '../../model/trip';
import { GRAMS_PER_KG } from '../../model/units';
import { findCabinBagRule, type CabinBagRule } from '../../reference/packing/cabinBags';

/** The most common limit in the airline data. */
const UNKNOWN_AIRLINE_ALLOWANCE_G = 7000;
/** For an airline that limits only the size: what most people can lift into a locker. */
const UNLIMITED_ALLOWANCE_G = 12_000;
const TYPICAL_EMPTY_WEIGHTS_G = { smallBag: 600, cabinBag: 1500, suitcase: 4000 };

function getRuleAllowanceG(rule: CabinBagRule): number {
  return rule.maxWeightG ?? UNLIMITED_ALLOWANCE_G;
}

/** The rule with the lowest weight limit among the airlines of `legs`. */
export const findStrictestCabinRule = memoizeByIdentity(
  (legs: Leg[]): CabinBagRule | undefined =>
    legs
      .flatMap(({ flightNo }) => findCabinBagRule(flightNo.slice(0, 2)) ?? [])
      .sort((left, right) => getRuleAllowanceG(left) - getRuleAllowanceG(right))[0],
);

export function getSuggestedCabinAllowanceG(trip: Trip): number {
  const rule = findStrictestCabinRule(trip.legs);
  return rule ? getRuleAllowanceG(rule) : UNKNOWN_AIRLINE_ALLOWANCE_G;
}

export function getAllowanceG(trip: Trip, bag: Bag): number {
  if (bag === 'checked') return trip.allowanceKg * GRAMS_PER_KG;
  return trip.packing.cabinAllowanceG ?? getSuggestedCabinAllowanceG(trip);
}

export function getEmptyWeightG({ packing, luggagePlan }: Trip, bag: Bag): number {
  const { smallBag, cabinBag, suitcase } = TYPICAL_EMPTY_WEIGHTS_G;
  const typicalWeightsG = {
    carry: luggagePlan === 'checked' ? smallBag : cabinBag,
    checked: suitcase,
  };
  return packing.emptyWeightsG?.[bag] ?? typicalWeightsG[bag];
}
