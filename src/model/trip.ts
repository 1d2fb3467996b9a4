import { object, type InferType } from 'yup';
import { ACTIVITIES } from './activities';
import { bookingSchema } from './booking';
import type { Instant } from './dates';
import { EMPTY_EMERGENCY, tripEmergencySchema } from './emergency';
import { EMPTY_INSURANCE, insuranceSchema, medicationSchema } from './health';
import { DEFAULT_LEAD_TIMES, tripLeadTimesSchema } from './leadTimes';
import { legSchema, optionSchema } from './leg';
import { EMPTY_MONEY_PLAN, moneyPlanSchema } from './moneyPlan';
import { EMPTY_PACKING, tripPackingSchema } from './packing';
import { EMPTY_DOCUMENTS, passportSchema, tripDocumentsSchema } from './passport';
import { preferencesSchema } from './preferences';
import {
  booleanField,
  createEnumField,
  createListField,
  dateField,
  numberField,
  textField,
} from './schemaFields';
import { taskSchema } from './task';

const tripDetailsSchema = object({
  name: textField,
  type: createEnumField(['oneWay', 'return']),
  originAirport: textField,
  destAirport: textField,
  destCountry: textField,
  departDate: dateField,
  /** Set on return trips only. */
  returnDate: dateField.optional(),
  /** The "days to plan for" of a one-way trip. */
  plannedDays: numberField.optional(),
  /** Up to two. May be empty, because a domestic trip needs none. */
  passports: createListField(passportSchema),
  activities: createListField(createEnumField(ACTIVITIES)),
  luggagePlan: createEnumField(['carryOnOnly', 'checked', 'mixed']),
  /** The checked-bag allowance. */
  allowanceKg: numberField,
  preferences: preferencesSchema.defined(),
});
/** The fields that the trip editor sets. */
export type TripDetails = InferType<typeof tripDetailsSchema>;

export const tripSchema = tripDetailsSchema.shape({
  id: textField,
  createdAt: textField.datetime(),
  updatedAt: textField.datetime(),
  documents: tripDocumentsSchema.defined(),
  legs: createListField(legSchema),
  options: createListField(optionSchema),
  leadTimes: tripLeadTimesSchema.defined(),
  bookings: createListField(bookingSchema),
  tasks: createListField(taskSchema),
  remindAll: booleanField,
  packing: tripPackingSchema.defined(),
  insurance: insuranceSchema.defined(),
  medications: createListField(medicationSchema),
  money: moneyPlanSchema.defined(),
  emergency: tripEmergencySchema.defined(),
});
export type Trip = InferType<typeof tripSchema>;

export function createTrip(id: string, details: TripDetails, now: Instant): Trip {
  const timestamp = new Date(now).toISOString();
  return {
    ...details,
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
    documents: EMPTY_DOCUMENTS,
    legs: [],
    options: [],
    leadTimes: DEFAULT_LEAD_TIMES,
    bookings: [],
    tasks: [],
    remindAll: false,
    packing: EMPTY_PACKING,
    insurance: EMPTY_INSURANCE,
    medications: [],
    money: EMPTY_MONEY_PLAN,
    emergency: EMPTY_EMERGENCY,
  };
}

export function hasCheckedBags({ luggagePlan }: Pick<Trip, 'luggagePlan'>): boolean {
  return luggagePlan !== 'carryOnOnly';
}
