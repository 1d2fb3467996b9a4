import { number, object, type InferType, type ObjectSchema } from 'yup';
import { MAX_QUESTION_LENGTH } from '../src/model/chat';
import { countDaysInclusive } from '../src/model/dates';
import { LIMITS } from '../src/model/limits';
import {
  createEnumField,
  createListField,
  dateField,
  localDateTimeField,
  textField,
} from '../src/model/schemaFields';
import type { AskRequest } from '../src/services/remote';

/** The client aborts a request after this long, so the server must reply sooner. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** The margin covers a flight home that lands after the return date. */
const MAX_WEATHER_DAY_COUNT = LIMITS.tripDayCount + 10;
const MAX_NATIONALITY_COUNT = 2;
/** About one kilometre. Coarser rounding could move an airport from its valley to a mountain. */
const COORDINATE_DECIMAL_COUNT = 2;

const airportField = textField.matches(/^[A-Z]{3}$/, '${path} must be an IATA airport code');
const countryField = textField.matches(/^[A-Z]{2}$/, '${path} must be an ISO 3166 alpha-2 code');
const currencyField = textField
  .uppercase()
  .matches(/^[A-Z]{3}$/, '${path} must be an ISO 4217 currency code');

const summaryLegSchema = object({
  from: airportField,
  to: airportField,
  dep: localDateTimeField,
  arr: localDateTimeField,
}).exact();

const summarySchema = object({
  destination: airportField,
  departDate: dateField,
  returnDate: dateField.optional().test({
    name: 'date-order',
    message: '${path} must not be before departDate',
    test: (returnDate, { parent: { departDate } }) =>
      returnDate === undefined || typeof departDate !== 'string' || returnDate >= departDate,
  }),
  nationalities: createListField(countryField).max(MAX_NATIONALITY_COUNT),
  legs: createListField(summaryLegSchema).max(LIMITS.legCount),
}).exact();

export const askRequestSchema: ObjectSchema<AskRequest> = object({
  question: textField.max(MAX_QUESTION_LENGTH).matches(/\S/, '${path} must not be blank'),
  summary: summarySchema.defined(),
}).exact();

export const weatherQuerySchema = object({
  kind: createEnumField(['forecast', 'historical']),
  lat: number().defined().min(-90).max(90),
  lon: number().defined().min(-180).max(180),
  start: dateField,
  end: dateField,
}).test({
  name: 'date-range',
  message: `start to end must span 1 to ${MAX_WEATHER_DAY_COUNT} days`,
  test: ({ start = '', end = '' }) =>
    start <= end && countDaysInclusive(start, end) <= MAX_WEATHER_DAY_COUNT,
});
export type WeatherQuery = InferType<typeof weatherQuerySchema>;

export const rateQuerySchema = object({ base: currencyField, quote: currencyField });
export type RateQuery = InferType<typeof rateQuerySchema>;

export function formatCoordinate(degrees: number): string {
  return degrees.toFixed(COORDINATE_DECIMAL_COUNT);
}

/** The canonical query string, which is also the server's cache key. */
export function formatWeatherQuery({ kind, lat, lon, start, end }: WeatherQuery): string {
  return `kind=${kind}&lat=${formatCoordinate(lat)}&lon=${formatCoordinate(lon)}&start=${start}&end=${end}`;
}

/** The canonical query string, which is also the server's cache key. */
export function formatRateQuery({ base, quote }: RateQuery): string {
  return `base=${base}&quote=${quote}`;
}
