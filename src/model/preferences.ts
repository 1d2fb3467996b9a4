import { object, type InferType } from 'yup';
import { booleanField, createEnumField, numberField } from './schemaFields';

export const preferencesSchema = object({
  priority: createEnumField(['cheaper', 'faster', 'simpler']),
  prefersDirect: booleanField,
  /** 0 means that the user has no minimum of their own. */
  minLayoverMinutes: numberField,
  avoidsOvernightLayovers: booleanField,
  seat: createEnumField(['any', 'window', 'aisle']),
  hasChildren: booleanField,
  hasCompanions: booleanField,
  needsAssistance: booleanField,
});
export type Preferences = InferType<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  priority: 'simpler',
  prefersDirect: false,
  minLayoverMinutes: 0,
  avoidsOvernightLayovers: false,
  seat: 'any',
  hasChildren: false,
  hasCompanions: false,
  needsAssistance: false,
};
