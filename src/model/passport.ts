import { object, type InferType } from 'yup';
import type { IsoDate } from './dates';
import {
  booleanField,
  createEnumField,
  createListField,
  dateField,
  textField,
} from './schemaFields';

/** Has no number field by design. */
export const passportSchema = object({
  id: textField,
  nationality: textField,
  issueDate: dateField,
  expiryDate: dateField,
  isPrimary: booleanField,
});
export type TravellerPassport = InferType<typeof passportSchema>;

const permitSchema = object({
  id: textField,
  kind: createEnumField(['visa', 'residence']),
  countryCode: textField,
  expiryDate: dateField.optional(),
});
export type Permit = InferType<typeof permitSchema>;

export function isPermitValidOn({ expiryDate }: Permit, date: IsoDate): boolean {
  return expiryDate === undefined || expiryDate >= date;
}

export const tripDocumentsSchema = object({
  passportChoices: createListField(object({ entryArea: textField, nationality: textField })),
  permits: createListField(permitSchema),
});
export type TripDocuments = InferType<typeof tripDocumentsSchema>;

export const EMPTY_DOCUMENTS: TripDocuments = { passportChoices: [], permits: [] };
