import { BAG_LABELS, getOtherBag } from '../../model/packing';
import { formatList, joinSentences } from '../../model/text';
import { getEntryWeightG, WEIGHT_TOLERANCE_G, type BagLoad } from './bagWeights';
import { formatNameInSentence } from './itemNames';
import type { PackingEntry } from './packingList';

const MAX_EXTRA_LAYER_COUNT = 2;
const MAX_MOVED_ITEM_COUNT = 5;
const NAMED_HEAVY_ITEM_COUNT = 3;

export interface WeightAdvice {
  toMove: PackingEntry[];
  toWear: PackingEntry[];
  /** The shoes that go into the bag in exchange for a heavier pair in `toWear`. */
  toTakeOff?: PackingEntry;
  /** The heaviest of the remaining items, when moving and wearing are not enough. */
  toReconsider: PackingEntry[];
}

function isFootwear({ category }: PackingEntry): boolean {
  return category === 'shoes';
}

function canLeaveBag({ bag, placement, isLiquid, category }: PackingEntry): boolean {
  if (bag === 'checked') return placement !== 'holdOnly' && !isLiquid;
  const isNeededOnBoard = placement === 'cabinOnly' || placement === 'cabin';
  // The user's own items have no placement, so their category stands in for it.
  return !isNeededOnBoard && !['documents', 'health', 'electronics'].includes(category);
}

/** Prefers moving to wearing, takes the heaviest items first, and never overfills `otherLoad`. */
export function adviseOnWeight(load: BagLoad, otherLoad: BagLoad | undefined): WeightAdvice {
  const advice: WeightAdvice = { toMove: [], toWear: [], toReconsider: [] };
  const heaviestFirst = load.entries
    .filter((entry) => getEntryWeightG(entry) > 0)
    .sort((left, right) => getEntryWeightG(right) - getEntryWeightG(left));
  let excessG = load.excessG - WEIGHT_TOLERANCE_G;
  let spareG = otherLoad ? -otherLoad.excessG : 0;

  for (const entry of heaviestFirst.filter(canLeaveBag)) {
    if (excessG <= 0 || advice.toMove.length === MAX_MOVED_ITEM_COUNT) break;
    const weightG = getEntryWeightG(entry);
    if (weightG > spareG) continue;
    advice.toMove.push(entry);
    excessG -= weightG;
    spareG -= weightG;
  }

  const remaining = heaviestFirst.filter((entry) => !advice.toMove.includes(entry));
  const wearable = remaining.filter(({ wear, isWorn }) => wear && !isWorn);
  const shoes = wearable.find(isFootwear);
  const worn = [...load.entries, ...(otherLoad?.entries ?? [])].filter(({ isWorn }) => isWorn);
  const wornShoes = worn.find(isFootwear);
  const shoeSavingG = (shoes?.unitWeightG ?? 0) - (wornShoes?.unitWeightG ?? 0);
  if (excessG > 0 && shoes && shoeSavingG > 0) {
    advice.toWear.push(shoes);
    advice.toTakeOff = wornShoes;
    excessG -= shoeSavingG;
  }
  const layers = wearable.filter((entry) => !isFootwear(entry));
  const extraLayers = worn.filter((entry) => entry.wear === 'optional' && !isFootwear(entry));
  for (const layer of layers.slice(0, Math.max(0, MAX_EXTRA_LAYER_COUNT - extraLayers.length))) {
    if (excessG <= 0) break;
    advice.toWear.push(layer);
    excessG -= layer.unitWeightG;
  }

  if (excessG > 0) {
    advice.toReconsider = remaining
      .filter((entry) => entry.placement !== 'cabinOnly' && !advice.toWear.includes(entry))
      .slice(0, NAMED_HEAVY_ITEM_COUNT);
  }
  return advice;
}

function formatNames(entries: readonly PackingEntry[]): string {
  return formatList(
    entries.map((entry) => (entry.source === 'user' ? entry.name : formatNameInSentence(entry))),
  );
}

export function describeWeightAdvice({
  toMove,
  toWear,
  toTakeOff,
  toReconsider,
}: WeightAdvice): string {
  const [firstMoved] = toMove;
  const exchange = toTakeOff ? `, and pack the ${formatNames([toTakeOff])}` : '';
  const sentences = [
    firstMoved &&
      `Move the ${formatNames(toMove)} to your ${BAG_LABELS[getOtherBag(firstMoved.bag)].toLowerCase()}.`,
    toWear.length > 0 && `Wear the ${formatNames(toWear)} on the flight${exchange}.`,
    toReconsider.length > 0 &&
      `You will ${firstMoved || toWear.length > 0 ? 'still ' : ''}need to take less or buy more allowance. Heaviest: ${formatNames(toReconsider)}.`,
  ];
  return joinSentences(sentences);
}
