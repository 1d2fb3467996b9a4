import { expectFields } from '../../../../test/support/reservations';

const ROUTE = 'Flight BA117 LHR-JFK 14 June 2027';

const OLD_SECTION = 'Original flight\nBA175 LHR-JFK 14 June 2027 08:25 11:05';
const NEW_SECTION = `Your new itinerary:\n${ROUTE} 09:25 12:05`;

test.each([
  ['first', `${OLD_SECTION}\n${NEW_SECTION}`],
  ['last', `${NEW_SECTION}\n${OLD_SECTION}`],
])('ignores an old flight that is listed %s', (_order, text) =>
  expectFields(text, { flightNo: 'BA117', depTime: '09:25' }),
);

test.each([
  ['is rescheduled from 06:30 to 08:15', { depTime: '08:15', arrTime: undefined }],
  ['arrival has changed from 11:05 to 12:05', { depTime: undefined, arrTime: '12:05' }],
])('takes the new time from %j', (text, expected) => expectFields(`${ROUTE} ${text}`, expected));
