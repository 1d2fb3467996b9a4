import { object, type InferType } from 'yup';
import { createListField, dateField, textField } from './schemaFields';

export const contactSchema = object({ id: textField, name: textField, phone: textField });
export type Contact = InferType<typeof contactSchema>;

export const medicalCardSchema = object({
  conditions: textField,
  allergies: textField,
  bloodGroup: textField,
});
export type MedicalCard = InferType<typeof medicalCardSchema>;

export const EMPTY_MEDICAL_CARD: MedicalCard = { conditions: '', allergies: '', bloodGroup: '' };

/** Details that the user has confirmed. They take precedence over the bundled list. */
const savedEmbassySchema = contactSchema.shape({
  hostCountry: textField,
  address: textField,
  savedOn: dateField,
});
export type SavedEmbassy = InferType<typeof savedEmbassySchema>;

export const tripEmergencySchema = object({
  airlineHotlines: createListField(contactSchema),
  savedEmbassies: createListField(savedEmbassySchema),
});
export type TripEmergency = InferType<typeof tripEmergencySchema>;

export const EMPTY_EMERGENCY: TripEmergency = { airlineHotlines: [], savedEmbassies: [] };
