import fc from 'fast-check';
import { buildTrip } from '../../../dev/samples/builders';
import { sumBy } from '../../model/collections';
import { listLaundryDays } from './laundry';

function listDaysForLength(plannedDays: number) {
  return listLaundryDays(buildTrip({ type: 'oneWay', departDate: '2027-06-01', plannedDays }));
}

test.each([
  [7, []],
  [8, ['2027-06-06']],
  [21, ['2027-06-06', '2027-06-12', '2027-06-18']],
])('a trip of %d days from 1 June washes on %j', (dayCount, expectedDates) => {
  expect(listDaysForLength(dayCount).map(({ date }) => date)).toEqual(expectedDates);
});

test('seven packed outfits plus the washed ones cover the trip exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 8, max: 120 }), (dayCount) => {
      expect(7 + sumBy(listDaysForLength(dayCount), ({ outfitCount }) => outfitCount)).toBe(
        dayCount,
      );
    }),
  );
});
