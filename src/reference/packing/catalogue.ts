import { createLazy } from '../../model/memoize';
import type { PackingCategory } from '../../model/packing';
import type { Dataset } from '../dataset';

/**
 * - `cabinOnly`: can never go in the hold.
 * - `cabin`: starts in the carry-on.
 * - `cabinIfRoom`: starts in the carry-on unless the plan is "only essentials on board".
 * - `holdOnly`: security refuses it in the cabin.
 *
 * An item without a placement starts in the checked bag when there is one.
 */
export const PLACEMENTS = ['cabinOnly', 'cabin', 'cabinIfRoom', 'holdOnly'] as const;

/** Holds when any clause does. A clause is facts joined by spaces, and "!" negates a fact. */
export type Condition = string[];

export interface ItemTraits {
  placement?: (typeof PLACEMENTS)[number];
  /** Counts against the cabin's limit on liquids. Its weight is that of a travel size. */
  isLiquid?: boolean;
  /** Whether it is worn on the flight from the start, or only suggested when a bag is over. */
  wear?: 'byDefault' | 'optional';
  /** Precedes the name in the weather banner: "added a rain jacket". */
  article?: string;
  note?: string;
}

export interface CatalogueItem extends ItemTraits {
  id: string;
  name: string;
  category: PackingCategory;
  weightG: number;
  when: Condition;
  /** A fixed quantity. The default is 1. */
  qty?: number;
  /** Makes the quantity follow the length of the trip. */
  daysPerUnit?: number;
  /** Halves the quantity when other items do part of this one's job. */
  halvedWhen?: Condition;
}

export const listCatalogueItems = createLazy((): CatalogueItem[] => {
  const dataset: Dataset<CatalogueItem> = require('./catalogue.json');
  return dataset.records;
});
