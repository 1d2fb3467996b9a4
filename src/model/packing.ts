import { object, type InferType } from 'yup';
import {
  booleanField,
  createEnumField,
  createListField,
  numberField,
  textField,
} from './schemaFields';
import { weatherExpectationSchema, weatherSnapshotSchema } from './weather';

export const BAG_LABELS = { carry: 'Carry-on', checked: 'Checked bag' } as const;
export type Bag = keyof typeof BAG_LABELS;
export const BAGS = Object.keys(BAG_LABELS) as Bag[];

/** In display order. */
export const CATEGORY_LABELS = {
  documents: 'Documents and money',
  health: 'Health',
  electronics: 'Electronics',
  flight: 'For the flight',
  clothing: 'Clothes',
  shoes: 'Shoes',
  accessories: 'Accessories',
  toiletries: 'Toiletries',
  gear: 'Activity gear',
  children: 'Children',
  other: 'Other',
} as const;
export type PackingCategory = keyof typeof CATEGORY_LABELS;
export const PACKING_CATEGORIES = Object.keys(CATEGORY_LABELS) as PackingCategory[];

export const EDITABLE_FIELDS = [
  'category',
  'bag',
  'qty',
  'unitWeightG',
  'packed',
  'isWorn',
] as const;

const packingItemSchema = object({
  id: textField,
  name: textField,
  category: createEnumField(PACKING_CATEGORIES),
  bag: createEnumField(BAGS),
  qty: numberField,
  unitWeightG: numberField,
  packed: booleanField,
  source: createEnumField(['auto', 'user']),
  order: numberField,
  /** One unit is worn on the flight, so it adds nothing to the bag's weight. */
  isWorn: booleanField.optional(),
  /** The fields of a generated item that the user has set. The others follow the trip. */
  editedFields: createListField(createEnumField(EDITABLE_FIELDS)).optional(),
});
/** An item that the user added, ticked or changed. Untouched generated items are not stored. */
export type PackingItem = InferType<typeof packingItemSchema>;

export const tripPackingSchema = object({
  items: createListField(packingItemSchema),
  /** Ids of the generated items that the user removed. */
  removedIds: createListField(textField).optional(),
  /** Overrides the allowance suggested from the airline. */
  cabinAllowanceG: numberField.optional(),
  /** Overrides the typical weight of each empty bag. */
  emptyWeightsG: object({ carry: numberField.optional(), checked: numberField.optional() })
    .optional()
    .default(undefined),
  /** No weather is requested for a trip until this is set. */
  hasBeenOpened: booleanField.optional(),
  weather: weatherSnapshotSchema.optional().default(undefined),
  expectedWeather: weatherExpectationSchema.optional().default(undefined),
});
type TripPacking = InferType<typeof tripPackingSchema>;

export const EMPTY_PACKING: TripPacking = { items: [] };

export function updatePacking<Owner extends { packing: TripPacking }>(
  trip: Owner,
  changes: Partial<TripPacking>,
): Owner {
  return { ...trip, packing: { ...trip.packing, ...changes } };
}

export function getOtherBag(bag: Bag): Bag {
  return bag === 'carry' ? 'checked' : 'carry';
}
