import { lazy, number, object, string, type ObjectShape, type StringSchema } from 'yup';
import { countDaysInclusive, isIsoDate } from '../../model/dates';
import { LIMITS } from '../../model/limits';
import {
  isDomesticRoute,
  isPassportStarted,
  type PassportSlot,
  type TripFormValues,
} from './tripFormValues';

/** Formik hands empty strings to the schema as undefined. */
type Values = Partial<TripFormValues>;

/** The range of the bundled time-zone table. */
const TRIP_YEARS = { min: '2015', max: '2037' };
const PASSPORT_YEARS = { min: '1970', max: '2099' };

function createDateRule(
  requiredMessage: string,
  years: { min: string; max: string },
): StringSchema<string> {
  return string()
    .required(requiredMessage)
    .test(
      'year-range',
      `Use a year from ${years.min} to ${years.max}.`,
      (date) => !date || (isIsoDate(date) && date >= years.min && date <= `${years.max}-12-31`),
    );
}

function createPassportRules(slot: PassportSlot, values: Values): ObjectShape {
  const issueDate = values[`${slot}IssueDate`];
  const isRequired = slot === 'first' && !isDomesticRoute(values);
  if (!isPassportStarted(values, slot) && !isRequired) return {};
  return {
    [`${slot}Nationality`]: string()
      .required('Choose the country that issued the passport.')
      .test(
        'distinct',
        'Choose a different country from your first passport.',
        (code) => slot === 'first' || !code || code !== values.firstNationality,
      ),
    [`${slot}IssueDate`]: createDateRule('Enter the date of issue.', PASSPORT_YEARS),
    [`${slot}ExpiryDate`]: createDateRule('Enter the date of expiry.', PASSPORT_YEARS).test(
      'after-issue',
      'The expiry must be after the date of issue.',
      (date) => !date || !issueDate || date > issueDate,
    ),
  };
}

function createLengthRules({ type, departDate }: Values): ObjectShape {
  if (type === 'oneWay') {
    const message = `Enter a whole number of days from 1 to ${LIMITS.tripDayCount}.`;
    return {
      plannedDays: number()
        .typeError(message)
        .integer(message)
        .min(1, message)
        .max(LIMITS.tripDayCount, message),
    };
  }
  return {
    returnDate: createDateRule('Choose the day you fly home.', TRIP_YEARS)
      .test(
        'order',
        'The return cannot be before the departure.',
        (date) => !date || !departDate || date >= departDate,
      )
      .test(
        'length',
        `A trip can last up to ${LIMITS.tripDayCount} days.`,
        (date) =>
          !date || !departDate || countDaysInclusive(departDate, date) <= LIMITS.tripDayCount,
      ),
  };
}

export const tripFormSchema = lazy((values: Values) =>
  object({
    originAirport: string().required('Choose the airport you leave from.'),
    destAirport: string()
      .required('Choose where you are going.')
      .test(
        'distinct',
        'Choose a different airport from the one you leave.',
        (code) => !code || code !== values.originAirport,
      ),
    departDate: createDateRule('Choose the day you fly.', TRIP_YEARS),
    ...createLengthRules(values),
    ...createPassportRules('first', values),
    ...createPassportRules('second', values),
  }),
);
