import { object, type InferType } from 'yup';
import { booleanField, createListField, localDateTimeField, textField } from './schemaFields';

export const FIRST_BOOKING_GROUP = 'A';

export const legSchema = object({
  id: textField,
  flightNo: textField,
  fromAirport: textField,
  toAirport: textField,
  depLocal: localDateTimeField,
  arrLocal: localDateTimeField,
  depTerminal: textField.optional(),
  arrTerminal: textField.optional(),
  /** Legs with equal values are on one ticket. */
  bookingGroup: textField,
  /** True when checked bags continue from this leg to the next without being collected. */
  bagsThrough: booleanField,
  confirmation: textField.optional(),
});
export type Leg = InferType<typeof legSchema>;

export const optionSchema = object({
  id: textField,
  label: textField,
  /** A decimal string, or empty while no price is entered. */
  price: textField,
  currency: textField,
  chosen: booleanField,
  legs: createListField(legSchema),
});
export type Option = InferType<typeof optionSchema>;
