import { object, type InferType } from 'yup';
import { booleanField } from './schemaFields';

export const settingsSchema = object({
  askEnabled: booleanField,
  remindersEnabled: booleanField,
  fetchRates: booleanField,
  fetchWeather: booleanField,
});
export type Settings = InferType<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  askEnabled: false,
  remindersEnabled: false,
  fetchRates: false,
  fetchWeather: true,
};
