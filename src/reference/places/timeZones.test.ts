import fc from 'fast-check';
import moment from 'moment-timezone';
import { listAirports } from './airports';
import { listInstants, toInstant, toLocalDateTime } from './timeZones';

const zoneArbitrary = fc.constantFrom(...new Set(listAirports().map(({ tz }) => tz)));
const instantArbitrary = fc
  .integer({ min: Date.UTC(2015, 1) / 60_000, max: Date.UTC(2037, 10) / 60_000 })
  .map((minutes) => minutes * 60_000);

test('local times agree with the IANA database', () => {
  fc.assert(
    fc.property(zoneArbitrary, instantArbitrary, (zone, instant) => {
      expect(toLocalDateTime(instant, zone)).toBe(
        moment.tz(instant, zone).format('YYYY-MM-DDTHH:mm'),
      );
    }),
  );
});

test('an instant is one of the readings of its own local time', () => {
  fc.assert(
    fc.property(zoneArbitrary, instantArbitrary, (zone, instant) => {
      expect(listInstants(toLocalDateTime(instant, zone), zone)).toContain(instant);
    }),
  );
});

test('a time that the clocks skip has no instant', () => {
  expect(listInstants('2027-03-28T01:30', 'Europe/London')).toEqual([]);
});

test('a time that the clocks repeat has two instants', () => {
  expect(listInstants('2027-10-31T01:30', 'Europe/London')).toEqual([
    Date.UTC(2027, 9, 31, 0, 30),
    Date.UTC(2027, 9, 31, 1, 30),
  ]);
});

test('toInstant moves a skipped time forward', () => {
  expect(toLocalDateTime(toInstant('2027-03-28T01:30', 'Europe/London'), 'Europe/London')).toBe(
    '2027-03-28T02:30',
  );
});

test('Vancouver stays on UTC-7 in January 2027', () => {
  expect(toInstant('2027-01-20T10:00', 'America/Vancouver')).toBe(Date.UTC(2027, 0, 20, 17));
});
