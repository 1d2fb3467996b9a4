import { object, type InferType } from 'yup';
import { contactSchema, EMPTY_MEDICAL_CARD, medicalCardSchema } from './emergency';
import { createEnumField, createListField, textField } from './schemaFields';

import type { Units } from './units';

/** What the user enters once for all trips. Unset optional fields follow the trip or the device. */
export const profileSchema = object({
  name: textField,
  homeCountry: textField.optional(),
  homeCurrency: textField.optional(),
  units: createEnumField<Units>(['metric', 'imperial']).optional(),
  medicalCard: medicalCardSchema.defined(),
  emergencyContacts: createListField(contactSchema),
  cardHotlines: createListField(contactSchema),
});
export type Profile = InferType<typeof profileSchema>;

export const EMPTY_PROFILE: Profile = {
  name: '',
  medicalCard: EMPTY_MEDICAL_CARD,
  emergencyContacts: [],
  cardHotlines: [],
};
