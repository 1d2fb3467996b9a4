import { lazy, object, string, type StringSchema } from 'yup';
import { createDateRule } from '../../components/fields/dateRule';
import { isLocalDateTime, joinDateTime } from '../../model/dates';
import { parseFlightNumber } from '../../planning/flights/flightNumber';
import { describeSkippedTime, findDurationProblem } from '../../planning/flights/legTimes';
import { findAirport } from '../../reference/places/airports';
import type { LegFormValues } from './legFormValues';

function createTimeRule(
  requiredMessage: string,
  local: string,
  airportCode: string = '',
): StringSchema<string> {
  const airport = findAirport(airportCode);
  const problem =
    airport && isLocalDateTime(local) ? describeSkippedTime(local, airport) : undefined;
  return string()
    .required(requiredMessage)
    .test('exists', problem ?? '', () => problem === undefined);
}

/** Formik hands empty strings to the schema as undefined. */
export const legFormSchema = lazy((values: Partial<LegFormValues>) => {
  const { fromAirport, toAirport, depDate = '', depTime = '', arrDate = '', arrTime = '' } = values;
  const depLocal = joinDateTime(depDate, depTime);
  const arrLocal = joinDateTime(arrDate, arrTime);
  return object({
    flightNo: string().test(
      'flight-number',
      'Use the airline’s code and the number, such as BA 5, or leave it empty.',
      (text) => !text?.trim() || parseFlightNumber(text) !== undefined,
    ),
    fromAirport: string().required('Choose the airport you leave from.'),
    toAirport: string()
      .required('Choose the airport you land at.')
      .test(
        'distinct',
        'Choose a different airport from the one you leave.',
        (code) => !code || code !== fromAirport,
      ),
    depDate: createDateRule().required('Choose the day you take off.'),
    depTime: createTimeRule('Enter the take-off time.', depLocal, fromAirport),
    arrDate: createDateRule()
      .required('Choose the day you land.')
      .test(
        'after-departure',
        'The arrival must be after take-off.',
        () => !findDurationProblem({ fromAirport, toAirport, depLocal, arrLocal })?.isImpossible,
      ),
    arrTime: createTimeRule('Enter the landing time.', arrLocal, toAirport),
  });
});
