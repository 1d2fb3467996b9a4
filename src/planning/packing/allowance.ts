import type { Finding } from '../../model/finding';
import type { Leg } from '../../model/leg';
import { memoizeByIdentity } from '../../model/memoize';
import { updatePacking, type Bag } from '../../model/packing';
import { joinSentences } from '../../model/text';
import type { Trip } from '../../model/trip';
import { formatBagWeight, formatDimensions, GRAMS_PER_KG, type Units } from '../../model/units';
import { findCabinBagRule, type CabinBagRule } from '../../reference/packing/cabinBags';
import { parseFlightNumber } from '../flights/flightNumber';

/** The most common limit in the airline data. */
const UNKNOWN_AIRLINE_ALLOWANCE_G = 7000;
/** For an airline that limits only the size: what most people can lift into a locker. */
const UNLIMITED_ALLOWANCE_G = 12_000;
const TYPICAL_EMPTY_WEIGHTS_G = { smallBag: 600, cabinBag: 1500, suitcase: 4000 };

export const ALLOWANCE_RANGES_G: Record<Bag, { min: number; max: number }> = {
  carry: { min: 1000, max: 50_000 },
  checked: { min: 5000, max: 96_000 },
};

function getRuleAllowanceG(rule: CabinBagRule): number {
  return rule.maxWeightG ?? UNLIMITED_ALLOWANCE_G;
}

/** The rule with the lowest weight limit among the airlines of `legs`. */
const findStrictestCabinRule = memoizeByIdentity(
  (legs: Leg[]): CabinBagRule | undefined =>
    legs
      .flatMap(
        ({ flightNo }) => findCabinBagRule(parseFlightNumber(flightNo)?.airlineCode ?? '') ?? [],
      )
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

/** A value equal to our estimate is not stored, so that it goes on following the trip. */
export function setBagWeights(
  trip: Trip,
  bag: Bag,
  { allowanceG, emptyWeightG }: { allowanceG: number; emptyWeightG: number },
): Trip {
  const emptyWeightsG = { ...trip.packing.emptyWeightsG };
  if (emptyWeightG !== getEmptyWeightG(trip, bag)) emptyWeightsG[bag] = emptyWeightG;
  if (bag === 'checked')
    return updatePacking({ ...trip, allowanceKg: allowanceG / GRAMS_PER_KG }, { emptyWeightsG });
  const isSuggested = allowanceG === getSuggestedCabinAllowanceG(trip);
  return updatePacking(trip, {
    emptyWeightsG,
    cabinAllowanceG: isSuggested ? undefined : allowanceG,
  });
}

export function describeAllowanceSource(trip: Trip, bag: Bag): string {
  if (bag === 'checked') return 'This trip’s allowance';
  if (trip.packing.cabinAllowanceG !== undefined) return 'Your allowance';
  const rule = findStrictestCabinRule(trip.legs);
  return rule ? `Estimate for ${rule.airlineName}` : 'Estimated allowance';
}

export function describeCabinAllowance(trip: Trip, units: Units): Finding {
  const rule = findStrictestCabinRule(trip.legs);
  const allowance = formatBagWeight(getSuggestedCabinAllowanceG(trip), units);
  const heading = {
    id: 'packing:cabin-allowance',
    status: 'verify',
    title: `Suggested allowance: ${allowance}`,
  } as const;
  if (!rule) {
    const reason =
      'This is a common limit. We use your airline’s own when a flight number names one in our data.';
    return { ...heading, origin: 'estimate', reason };
  }
  const { airlineName, maxWeightG, sizeCm, isFareDependent, citation } = rule;
  const sentences = [
    maxWeightG
      ? `${airlineName} allows ${allowance}, the lowest limit we hold for your flights.`
      : `We hold no weight limit for ${airlineName}, so this is what most people can lift overhead.`,
    `The bag may measure ${formatDimensions(sizeCm, units)}${sizeCm.length === 1 ? ' with its three sides added up' : ''}.`,
    isFareDependent && 'The cheapest fares may include only a bag that fits under the seat.',
    'This is an estimate, because fares differ.',
  ];
  return { ...heading, origin: 'rule', citation, reason: joinSentences(sentences) };
}
