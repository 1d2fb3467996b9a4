import { formatDateRange, formatDuration, formatRelativeDay } from './dateFormat';

test.each([
  ['2027-06-10', '2027-06-10', '10 Jun 2027'],
  ['2027-06-10', '2027-06-20', '10–20 Jun 2027'],
  ['2027-06-28', '2027-07-03', '28 Jun – 3 Jul 2027'],
  ['2027-12-28', '2028-01-03', '28 Dec 2027 – 3 Jan 2028'],
])('formats %s to %s as "%s"', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

test.each([
  ['2027-01-06', '2 days ago'],
  ['2027-01-07', 'yesterday'],
  ['2027-01-08', 'today'],
  ['2027-01-09', 'tomorrow'],
  ['2027-01-13', 'in 5 days'],
])('on 2027-01-08, %s is "%s"', (date, expected) => {
  expect(formatRelativeDay(date, '2027-01-08')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [305, '5 h 05'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
