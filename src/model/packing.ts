import { object, type InferType } from 'yup';
import {
  booleanField,
  createEnumField,
  createListField,
  numberField,
  textField,
} from './schemaFields';

const packingItemSchema = object({
  id: textField,
  name: textField,
  category: textField,
  bag: createEnumField(['carry', 'checked']),
  qty: numberField,
  unitWeightG: numberField,
  packed: booleanField,
  source: createEnumField(['auto', 'user']),
  order: numberField,
});
export type PackingItem = InferType<typeof packingItemSchema>;

export const tripPackingSchema = object({ items: createListField(packingItemSchema) });
export type TripPacking = InferType<typeof tripPackingSchema>;

export const EMPTY_PACKING: TripPacking = { items: [] };
