import { string, type StringSchema } from 'yup';
import { isIsoDate } from '../../model/dates';

interface YearRange {
  min: number;
  max: number;
}

/** The range of the bundled time-zone table. */
const TRAVEL_YEARS: YearRange = { min: 2015, max: 2037 };

/** The form rule of a date field. Add `.required(message)` where the date is mandatory. */
export function createDateRule({ min, max }: YearRange = TRAVEL_YEARS): StringSchema {
  return string().test(
    'year-range',
    `Use a year from ${min} to ${max}.`,
    (date) => !date || (isIsoDate(date) && date >= `${min}-01-01` && date <= `${max}-12-31`),
  );
}
