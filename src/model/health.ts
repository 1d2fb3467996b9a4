import { object, type InferType } from 'yup';
import { booleanField, createListField, numberField, textField } from './schemaFields';

export const insuranceSchema = object({
  insurer: textField,
  policyRef: textField,
  assistancePhone: textField,
  /** Ids of the ticked coverage items. */
  coverage: createListField(textField),
});
export type Insurance = InferType<typeof insuranceSchema>;

export const EMPTY_INSURANCE: Insurance = {
  insurer: '',
  policyRef: '',
  assistancePhone: '',
  coverage: [],
};

export const medicationSchema = object({
  id: textField,
  name: textField,
  dosesPerDay: numberField,
  bufferDays: numberField,
  restricted: booleanField,
});
export type Medication = InferType<typeof medicationSchema>;
