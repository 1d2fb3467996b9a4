import fc from 'fast-check';
import { buildTrip } from '../../../dev/samples/builders';
import { buildDocuments, buildPassports, planDestination } from '../../../test/support/documents';
import { addDays } from '../../model/dates';
import { countWindowDays } from './schengenDays';

/** Paris from 10 to 20 June 2027, after a trip to Madrid. */
function countAfterTrip(earlierTrip: object) {
  const savedTrips = [
    buildTrip({
      id: 'earlier',
      destAirport: 'MAD',
      departDate: '2027-03-01',
      returnDate: '2027-03-30',
      ...earlierTrip,
    }),
    buildTrip({ destAirport: 'CDG' }),
  ];
  return planDestination({ destAirport: 'CDG' }, { savedTrips }).schengenDays;
}

test('adds the days of other saved trips', () => {
  expect(countAfterTrip({})).toMatchObject({ peakDays: 41, otherTripDays: 30 });
});

test('allows exactly 90 days', () => {
  expect(countAfterTrip({ returnDate: '2027-05-18' })).toMatchObject({
    peakDays: 90,
    finding: { status: 'info' },
  });
});

test('fails from the 91st day', () => {
  expect(countAfterTrip({ returnDate: '2027-05-21' }).finding).toMatchObject({
    status: 'fail',
    title: 'You go over your 90 Schengen days on 18 Jun 2027',
  });
});

test.each([
  ['to Cyprus', { destAirport: 'LCA' }, 11],
  ['to Gibraltar', { destAirport: 'GIB' }, 41],
  ['on an EU passport', { passports: buildPassports('IE') }, 11],
  ['on the same dates', { departDate: '2027-06-10', returnDate: '2027-06-20' }, 11],
  ['outside the window', { departDate: '2026-10-01', returnDate: '2026-12-12' }, 11],
])('a trip %s gives the right total', (_description, earlierTrip, expected) => {
  expect(countAfterTrip(earlierTrip).peakDays).toBe(expected);
});

test('says that stays not recorded also count', () => {
  expect(countAfterTrip({}).finding.reason).toContain('Stays not recorded here also count.');
});

test.each([
  ['a free mover', { passports: buildPassports('IE') }],
  ['a resident', { documents: buildDocuments({ kind: 'residence', countryCode: 'FR' }) }],
])('%s has no limit', (_description, trip) => {
  expect(planDestination({ destAirport: 'CDG', ...trip }).schengenDays).toBeUndefined();
});

test('the sliding window agrees with counting each window separately', () => {
  const rangesArbitrary = fc.array(fc.tuple(fc.nat(500), fc.nat(100)), {
    minLength: 1,
    maxLength: 3,
  });
  const toVisits = (ranges) =>
    ranges.map(([start, length]) => ({
      startDate: addDays('2027-01-01', start),
      endDate: addDays('2027-01-01', start + length),
    }));
  const toDays = (ranges): number[] =>
    ranges.flatMap(([start, length]) =>
      Array.from({ length: length + 1 }, (_, offset) => start + offset),
    );
  fc.assert(
    fc.property(rangesArbitrary, rangesArbitrary, (own, other) => {
      const allDays = [...new Set(toDays([...own, ...other]))];
      const counts = toDays(own).map(
        (end) => allDays.filter((day) => day <= end && day > end - 180).length,
      );
      expect(countWindowDays(toVisits(own), toVisits(other)).peakDays).toBe(Math.max(...counts));
    }),
  );
});
