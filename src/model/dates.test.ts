import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countDaysInclusive,
  isIsoDate,
  isLocalDateTime,
} from './dates';

test.each([
  ['2027-08-31', 6, '2028-02-29'],
  ['2027-11-30', 3, '2028-02-29'],
  ['2027-06-20', 6, '2027-12-20'],
  ['2028-02-29', -120, '2018-02-28'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('an inclusive count includes both end days', () => {
  expect(countDaysInclusive('2027-06-01', '2027-06-10')).toBe(10);
});

test('countDaysBetween is the inverse of addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween('2027-03-28', addDays('2027-03-28', dayCount))).toBe(dayCount);
    }),
  );
});

test.each(['2027-02-29', '2027-13-01', '2027-6-1', '10/06/2027', ''])(
  'rejects the date "%s"',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test.each(['2027-06-10T24:00', '2027-06-10 10:00', '2027-06-10T10:00Z', '2027-06-10'])(
  'rejects the local time "%s"',
  (text) => {
    expect(isLocalDateTime(text)).toBe(false);
  },
);
