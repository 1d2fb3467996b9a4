import type { PackingItem } from '../../model/packing';
import {
  listCatalogueItems,
  type CatalogueItem,
  type Condition,
  type ItemTraits,
} from '../../reference/packing/catalogue';
import { MAX_CLOTHING_DAYS } from './laundry';
import type { TripFacts } from './tripFacts';

/** A generated item, before the user's changes and the luggage plan are applied. */
export interface Suggestion
  extends
    ItemTraits,
    Pick<PackingItem, 'id' | 'name' | 'category' | 'qty' | 'unitWeightG' | 'order'> {
  reason: string;
}

export type UnorderedSuggestion = Omit<Suggestion, 'order'>;

/** Returns the terms of the first clause that holds. */
function findMatchingClause(condition: Condition, facts: TripFacts): string[] | undefined {
  return condition
    .map((clause) => clause.split(' '))
    .find((terms) =>
      terms.every((term) => (term.startsWith('!') ? !facts.has(term.slice(1)) : facts.has(term))),
    );
}

function getQuantity(item: CatalogueItem, facts: TripFacts, tripDays: number): number {
  const { qty = 1, daysPerUnit, halvedWhen = [] } = item;
  if (daysPerUnit === undefined) return qty;
  const fullQuantity = Math.ceil(Math.min(tripDays, MAX_CLOTHING_DAYS) / daysPerUnit);
  return findMatchingClause(halvedWhen, facts)
    ? Math.max(1, Math.floor(fullQuantity / 2))
    : fullQuantity;
}

export function listCatalogueSuggestions(facts: TripFacts, tripDays: number): Suggestion[] {
  return listCatalogueItems().flatMap((item, order) => {
    const [leadingFact] = findMatchingClause(item.when, facts) ?? [];
    if (leadingFact === undefined) return [];
    const { id, name, category, placement, isLiquid, wear, article, note } = item;
    return {
      id,
      name,
      category,
      placement,
      isLiquid,
      wear,
      article,
      note,
      order,
      qty: getQuantity(item, facts, tripDays),
      unitWeightG: item.weightG,
      reason: facts.get(leadingFact) ?? '',
    };
  });
}
