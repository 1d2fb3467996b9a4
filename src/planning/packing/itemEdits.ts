import { removeById, removeDuplicates, upsertById } from '../../model/collections';
import {
  EDITABLE_FIELDS,
  getOtherBag,
  updatePacking,
  type Bag,
  type PackingCategory,
  type PackingItem,
} from '../../model/packing';
import type { Trip } from '../../model/trip';
import type { PackingEntry } from './packingList';
import type { WeightAdvice } from './weightAdvice';

/** Above every catalogue index, so that the user's own items end their group. */
const FIRST_CUSTOM_ORDER = 1000;

type ItemChanges = Partial<Omit<PackingItem, 'id' | 'source' | 'editedFields'>>;
type ItemEdit = [entry: PackingEntry, changes: ItemChanges];

export type ItemDetails = Pick<
  PackingItem,
  'name' | 'category' | 'bag' | 'qty' | 'unitWeightG' | 'isWorn'
>;

function toStoredItem(entry: PackingEntry): PackingItem {
  const { id, name, category, bag, qty, unitWeightG, packed, source, order, isWorn } = entry;
  return { id, name, category, bag, qty, unitWeightG, packed, source, order, isWorn };
}

function applyChanges(stored: PackingItem, [entry, changes]: ItemEdit): PackingItem {
  if (stored.source === 'user') return { ...stored, ...changes };
  const changedFields = EDITABLE_FIELDS.filter(
    (field) => field in changes && changes[field] !== entry[field],
  );
  const editedFields = removeDuplicates([...(stored.editedFields ?? []), ...changedFields]);
  return { ...stored, ...changes, editedFields };
}

function editItems(trip: Trip, edits: readonly ItemEdit[]): Trip {
  const itemsById = new Map(trip.packing.items.map((item) => [item.id, item]));
  for (const edit of edits) {
    const [entry] = edit;
    itemsById.set(entry.id, applyChanges(itemsById.get(entry.id) ?? toStoredItem(entry), edit));
  }
  return updatePacking(trip, { items: [...itemsById.values()] });
}

/** Records the quantity with the tick, so that a later rise reopens the item. */
export function setItemsPacked(
  trip: Trip,
  entries: readonly PackingEntry[],
  packed: boolean,
): Trip {
  return editItems(
    trip,
    entries.map((entry) => [entry, { packed, qty: entry.qty }]),
  );
}

/** Keeps the tick as it is shown: a reopened item must not tick itself by being saved. */
export function updateItem(trip: Trip, entry: PackingEntry, details: Partial<ItemDetails>): Trip {
  return editItems(trip, [[entry, { ...details, packed: entry.packed }]]);
}

export function addItem(trip: Trip, id: string, details: ItemDetails): Trip {
  const { items } = trip.packing;
  const order = Math.max(FIRST_CUSTOM_ORDER, ...items.map((item) => item.order + 1));
  const item: PackingItem = { ...details, id, order, packed: false, source: 'user' };
  return updatePacking(trip, { items: upsertById(items, item) });
}

export function removeItem(trip: Trip, { id, source }: PackingEntry): Trip {
  const { items, removedIds = [] } = trip.packing;
  return updatePacking(
    trip,
    source === 'user'
      ? { items: removeById(items, id) }
      : { removedIds: removeDuplicates([...removedIds, id]) },
  );
}

/** Reverses `removeItem`. */
export function restoreItem(trip: Trip, entry: PackingEntry): Trip {
  const { items, removedIds } = trip.packing;
  return updatePacking(
    trip,
    entry.source === 'user'
      ? { items: upsertById(items, toStoredItem(entry)) }
      : { removedIds: removedIds?.filter((id) => id !== entry.id) },
  );
}

/**
 * Makes `entries` the contents of `category`, in that sequence. Their own order values are dealt
 * out again, so only the items that changed position are stored.
 */
export function arrangeGroup(
  trip: Trip,
  category: PackingCategory,
  entries: readonly PackingEntry[],
): Trip {
  const orders = entries.map(({ order }) => order).sort((left, right) => left - right);
  const edits: ItemEdit[] = [];
  let order = -Infinity;
  for (const [index, entry] of entries.entries()) {
    order = Math.max(orders[index] ?? 0, order + 1);
    if (entry.order !== order || entry.category !== category)
      edits.push([entry, { order, category }]);
  }
  return editItems(trip, edits);
}

export function applyWeightAdvice(trip: Trip, bag: Bag, advice: WeightAdvice): Trip {
  const edits = [
    ...advice.toMove.map((entry): ItemEdit => [entry, { bag: getOtherBag(bag) }]),
    ...advice.toWear.map((entry): ItemEdit => [entry, { isWorn: true }]),
  ];
  if (advice.toTakeOff) edits.push([advice.toTakeOff, { isWorn: false, bag }]);
  return editItems(trip, edits);
}
