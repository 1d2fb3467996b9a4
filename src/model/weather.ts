import { object, type InferType } from 'yup';
import {
  booleanField,
  createEnumField,
  createListField,
  dateField,
  numberField,
  textField,
} from './schemaFields';

/** What the packing catalogue knows about the weather, most notable first. */
export const WEATHER_CONDITIONS = [
  'rain',
  'freezing',
  'hot',
  'cold',
  'coldNights',
  'warm',
  'cool',
  'showers',
  'humid',
] as const;
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

const dailyWeatherSchema = object({
  date: dateField,
  tMinC: numberField,
  tMaxC: numberField,
  /** 0 to 100. Outside a forecast it is the share of wet days. */
  precipProb: numberField,
});
export type DailyWeather = InferType<typeof dailyWeatherSchema>;

const snapshotDaySchema = dailyWeatherSchema.shape({
  kind: createEnumField(['forecast', 'historical']),
});
export type SnapshotDay = InferType<typeof snapshotDaySchema>;

const weatherDatesSchema = object({ start: dateField, end: dateField });
export type WeatherDates = InferType<typeof weatherDatesSchema>;

export const weatherSnapshotSchema = object({
  airport: textField,
  /** The trip's dates at the time of the refresh. */
  dates: weatherDatesSchema.defined(),
  fetchedAt: numberField,
  days: createListField(snapshotDaySchema),
  isSample: booleanField,
  credit: object({ label: textField, url: textField }).optional().default(undefined),
  /** What lay behind the list that the user saw last. Set while a refresh is unread. */
  lastSeen: object({
    conditions: createListField(createEnumField(WEATHER_CONDITIONS)),
    /** Generated items that were on the list whatever the weather, being ticked or edited. */
    keptIds: createListField(textField),
  })
    .optional()
    .default(undefined),
});
export type WeatherSnapshot = InferType<typeof weatherSnapshotSchema>;

/** The user's answer for a destination that has no weather data. */
export const weatherExpectationSchema = object({
  airport: textField,
  temperature: createEnumField(['freezing', 'cold', 'mild', 'warm', 'hot']),
  isRainy: booleanField,
});
export type WeatherExpectation = InferType<typeof weatherExpectationSchema>;
