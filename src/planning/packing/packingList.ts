import { memoizeByIdentity } from '../../model/memoize';
import { BAGS, PACKING_CATEGORIES, type Bag, type PackingItem } from '../../model/packing';
import { formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { ItemTraits } from '../../reference/packing/catalogue';
import { memoizePlan, type PlanContext } from '../context';
import type { Suggestion } from './catalogueSuggestions';
import { getPackingPlan, type PackingPlan } from './packingPlan';
import { MEDICATION_ID_PREFIX } from './tripSuggestions';

/** A line of the list: a generated item with the user's changes applied, or the user's own. */
export interface PackingEntry extends PackingItem, ItemTraits {
  /** Why it is suggested. Undefined for the user's own items and those no longer suggested. */
  reason?: string;
  /** True for one of the trip's medicines. Its `qty` is doses, or 0 while that is unknown. */
  isMedication: boolean;
  /** Set when the item was ticked and its quantity has since risen. */
  reopenedReason?: string;
}

type LuggagePlan = Trip['luggagePlan'];

function getDefaultBag({ placement }: Suggestion, luggagePlan: LuggagePlan): Bag {
  const startsInCabin =
    placement === 'cabin' || (placement === 'cabinIfRoom' && luggagePlan === 'mixed');
  return startsInCabin ? 'carry' : 'checked';
}

function createEntry(item: Omit<PackingEntry, 'isMedication'>, plan: PackingPlan): PackingEntry {
  const isCabinForced = plan.luggagePlan === 'carryOnOnly' || item.placement === 'cabinOnly';
  return {
    ...item,
    bag: isCabinForced ? 'carry' : item.bag,
    isMedication: item.id.startsWith(MEDICATION_ID_PREFIX),
  };
}

function resolveSuggestion(
  suggestion: Suggestion,
  plan: PackingPlan,
  changes: Partial<PackingItem> = {},
): PackingEntry {
  const bag = getDefaultBag(suggestion, plan.luggagePlan);
  const isWorn = suggestion.wear === 'byDefault';
  return createEntry(
    { ...suggestion, source: 'auto', packed: false, bag, isWorn, ...changes },
    plan,
  );
}

function resolveStoredItem(stored: PackingItem, plan: PackingPlan): PackingEntry {
  const suggestion = plan.suggestions.get(stored.id);
  if (!suggestion) return createEntry(stored, plan);
  const { order, packed, editedFields = [] } = stored;
  const edits = Object.fromEntries(editedFields.map((field) => [field, stored[field]]));
  const entry = resolveSuggestion(suggestion, plan, { ...edits, order, packed, editedFields });
  if (!packed || entry.qty <= stored.qty) return entry;
  const reopenedReason = `Reopened because the trip changed: pack ${entry.qty - stored.qty} more.`;
  return { ...entry, packed: false, reopenedReason };
}

/** An entry keeps its identity until its own inputs change, so a tick re-renders only one row. */
const getResolvers = memoizeByIdentity((plan: PackingPlan) => ({
  resolveUntouched: memoizeByIdentity((item: Suggestion) => resolveSuggestion(item, plan)),
  resolveStored: memoizeByIdentity((item: PackingItem) => resolveStoredItem(item, plan)),
}));

export function isRefusedInCabin({ placement, bag }: PackingEntry): boolean {
  return placement === 'holdOnly' && bag === 'carry';
}

/** Whatever the user added, ticked or changed stays, even when nothing suggests it any more. */
function isListed(entry: PackingEntry): boolean {
  const isTouched = entry.source === 'user' || entry.packed || Boolean(entry.editedFields?.length);
  return isTouched || (entry.reason !== undefined && !isRefusedInCabin(entry));
}

function compareEntries(left: PackingEntry, right: PackingEntry): number {
  return (
    BAGS.indexOf(left.bag) - BAGS.indexOf(right.bag) ||
    PACKING_CATEGORIES.indexOf(left.category) - PACKING_CATEGORIES.indexOf(right.category) ||
    left.order - right.order
  );
}

export interface PackingEntries {
  /** Sorted by bag, category and order. */
  listed: PackingEntry[];
  /** Generated items that the user removed. */
  removed: PackingEntry[];
  /** Suggestions that a carry-on-only trip cannot take. */
  refused: PackingEntry[];
}

export const classifyEntries = memoizePlan((trip, context): PackingEntries => {
  const plan = getPackingPlan(trip, context);
  const { resolveUntouched, resolveStored } = getResolvers(plan);
  const entriesById = new Map<string, PackingEntry>();
  for (const [id, suggestion] of plan.suggestions)
    entriesById.set(id, resolveUntouched(suggestion));
  for (const stored of trip.packing.items) entriesById.set(stored.id, resolveStored(stored));

  const removedIds = new Set(trip.packing.removedIds);
  const entries: PackingEntries = { listed: [], removed: [], refused: [] };
  for (const entry of entriesById.values()) {
    if (isListed(entry)) entries[removedIds.has(entry.id) ? 'removed' : 'listed'].push(entry);
    else if (isRefusedInCabin(entry)) entries.refused.push(entry);
  }
  entries.listed.sort(compareEntries);
  return entries;
});

/** The generated and stored items merged, sorted by bag, category and order. */
export function buildPackingList(trip: Trip, context: PlanContext): PackingEntry[] {
  return classifyEntries(trip, context).listed;
}

/** "×5" or "26 doses". Undefined for a single item. */
export function formatQuantity({ qty, isMedication }: PackingEntry): string | undefined {
  if (isMedication) return qty > 0 ? formatCount(qty, 'dose') : 'Doses not set';
  return qty > 1 ? `×${qty}` : undefined;
}
