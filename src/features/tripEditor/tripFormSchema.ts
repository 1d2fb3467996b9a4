import { lazy, number, object, string, type ObjectShape } from 'yup';
import { createDateRule } from '../../components/fields/dateRule';
import { countDaysInclusive } from '../../model/dates';
import { LIMITS } from '../../model/limits';
import {
  isDomesticRoute,
  isPassportStarted,
  type PassportSlot,
  type TripFormValues,
} from './tripFormValues';

/** Formik hands empty strings to the schema as undefined. */
type Values = Partial<TripFormValues>;

const PASSPORT_YEARS = { min: 1970, max: 2099 };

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
    [`${slot}IssueDate`]: createDateRule(PASSPORT_YEARS).required('Enter the date of issue.'),
    [`${slot}ExpiryDate`]: createDateRule(PASSPORT_YEARS)
      .required('Enter the date of expiry.')
      .test(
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
    returnDate: createDateRule()
      .required('Choose the day you fly home.')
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
    departDate: createDateRule().required('Choose the day you fly.'),
    ...createLengthRules(values),
    ...createPassportRules('first', values),
    ...createPassportRules('second', values),
  }),
);
