import { sumBy } from '../../model/collections';
import type { Bag } from '../../model/packing';
import { hasCheckedBags, type Trip } from '../../model/trip';
import { memoizePlan, type PlanContext } from '../context';
import { getAllowanceG, getEmptyWeightG } from './allowance';
import { buildPackingList, type PackingEntry } from './packingList';

/** A smaller excess would be shown as "0 kg over". */
export const WEIGHT_TOLERANCE_G = 50;
/** About what a one-litre bag holds. */
const MAX_CABIN_LIQUID_COUNT = 9;

export interface BagLoad {
  bag: Bag;
  entries: PackingEntry[];
  /** Includes the bag itself. */
  totalG: number;
  allowanceG: number;
  /** Negative while there is room to spare. */
  excessG: number;
}

export function getEntryWeightG({ qty, unitWeightG, isWorn }: PackingEntry): number {
  return (isWorn ? qty - 1 : qty) * unitWeightG;
}

export function countPacked(entries: readonly PackingEntry[]): number {
  return sumBy(entries, ({ packed }) => Number(packed));
}

export const getBagLoads = memoizePlan((trip, context): Record<Bag, BagLoad> => {
  function weighBag(bag: Bag): BagLoad {
    const entries = buildPackingList(trip, context).filter((entry) => entry.bag === bag);
    const totalG = getEmptyWeightG(trip, bag) + sumBy(entries, getEntryWeightG);
    const allowanceG = getAllowanceG(trip, bag);
    return { bag, entries, totalG, allowanceG, excessG: totalG - allowanceG };
  }
  return { carry: weighBag('carry'), checked: weighBag('checked') };
});

/** The carry-on, then the checked bag if the trip has one. */
export function listBagLoads(trip: Trip, context: PlanContext): BagLoad[] {
  const { carry, checked } = getBagLoads(trip, context);
  return hasCheckedBags(trip) ? [carry, checked] : [carry];
}

export function isOverweight({ excessG }: BagLoad): boolean {
  return excessG > WEIGHT_TOLERANCE_G;
}

export function hasTooManyLiquids({ bag, entries }: BagLoad): boolean {
  const liquidCount = sumBy(entries, ({ isLiquid, qty }) => (isLiquid ? qty : 0));
  return bag === 'carry' && liquidCount > MAX_CABIN_LIQUID_COUNT;
}
