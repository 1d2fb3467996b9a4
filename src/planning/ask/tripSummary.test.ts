import { buildTrip } from '../../../dev/samples/builders';
import { buildPrivateTrip, PRIVATE_TRIP_SUMMARY } from '../../../test/support/askFixtures';
import { buildTripSummary, describeTripSummary } from './tripSummary';

test('the summary holds only the destination, dates, nationalities and legs', () => {
  expect(buildTripSummary(buildPrivateTrip())).toStrictEqual(PRIVATE_TRIP_SUMMARY);
});

test('the summary of a one-way trip has no return date', () => {
  expect(JSON.stringify(buildTripSummary(buildTrip({ type: 'oneWay' })))).not.toContain('return');
});

test('the description shows every value of the summary', () => {
  expect(describeTripSummary(PRIVATE_TRIP_SUMMARY)).toEqual([
    { label: 'Destination', value: 'Tokyo (HND)' },
    { label: 'Departure', value: '10 Jun 2027' },
    { label: 'Return', value: '20 Jun 2027' },
    { label: 'Nationality', value: 'United Kingdom' },
    { label: 'LHR → HEL', value: '10 Jun 2027, 10:20 to 15:15' },
    { label: 'HEL → HND', value: '10 Jun 2027, 18:30\nto 11 Jun 2027, 13:50' },
  ]);
});
