import { object, type InferType } from 'yup';
import { createListField, textField } from './schemaFields';

export const contactSchema = object({ id: textField, name: textField, phone: textField });
export type Contact = InferType<typeof contactSchema>;

export const medicalCardSchema = object({
  conditions: textField,
  allergies: textField,
  bloodGroup: textField,
});
export type MedicalCard = InferType<typeof medicalCardSchema>;

export const EMPTY_MEDICAL_CARD: MedicalCard = { conditions: '', allergies: '', bloodGroup: '' };

export const tripEmergencySchema = object({ airlineHotlines: createListField(contactSchema) });
export type TripEmergency = InferType<typeof tripEmergencySchema>;

export const EMPTY_EMERGENCY: TripEmergency = { airlineHotlines: [] };
