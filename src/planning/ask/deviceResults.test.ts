import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import { buildPrivateTrip } from '../../../test/support/askFixtures';
import { buildContext } from '../../../test/support/planContext';
import { findDeviceResult, listQuestionTopics } from './deviceResults';

test.each([
  ['Is my PASSPORT ok?', ['passport']],
  ['Does the six-month rule apply?', ['passport']],
  ['Will I be let in?', ['passport']],
  ['Is the lay-over long enough?', ['connection']],
  ['Do I need an e-Visa to change planes?', ['passport', 'connection']],
  ['Any details on the metro?', []],
  ['Is there in-flight entertainment?', []],
])('"%s" has the topics %j', (question, expectedTopics) => {
  expect(listQuestionTopics(question)).toEqual(expectedTopics);
});

test.each([
  [
    'an expiry during the trip',
    { passports: [buildPassport({ expiryDate: '2027-06-15' })] },
    'fail',
  ],
  ['no passport', { passports: [] }, 'warn'],
  ['a domestic trip', { destAirport: 'EDI', passports: [] }, 'pass'],
])('the passport result for %s', (_title, overrides, status) => {
  const finding = findDeviceResult('passport', buildTrip(overrides), buildContext());

  expect(finding).toMatchObject({ status });
});

test('the connection result knows of separate tickets, which the summary omits', () => {
  const legs = buildPrivateTrip().legs.map((leg) => ({ ...leg, bookingGroup: leg.id }));

  const finding = findDeviceResult('connection', buildTrip({ legs }), buildContext());

  expect(finding.title).toContain('Separate tickets');
});
