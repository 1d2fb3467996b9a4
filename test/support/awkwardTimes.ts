import fc from 'fast-check';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../src/model/dates';
import { findAirport } from '../../src/reference/places/airports';

/** Both sides of the date line, odd offsets, and clocks that change at midnight or by 30 minutes. */
const AIRPORT_CODES = 'LHR JFK AKL HNL CXI PPG KTM LDH SCL ICN'.split(' ');
const CLOCK_CHANGE_DATES = '03-14 03-28 04-04 09-05 09-26 10-03 10-31 11-07'.split(' ');

export const awkwardAirportArbitrary = fc
  .constantFrom(...AIRPORT_CODES)
  .map((code) => findAirport(code)!);

/** Midnight UTC on a day in 2027 when one of those airports changes its clocks. */
export const clockChangeDayArbitrary = fc
  .constantFrom(...CLOCK_CHANGE_DATES)
  .map((date) => Date.parse(`2027-${date}T00:00:00Z`));

/** Whole minutes within a day either way, in milliseconds. */
export const dayOffsetArbitrary = fc
  .integer({ min: -MINUTES_PER_DAY, max: MINUTES_PER_DAY })
  .map((minuteCount) => minuteCount * MS_PER_MINUTE);

/** Reads the clock through Node's own zone data, independently of the bundled table. */
export function readLocalClock(instant: number, timeZone: string) {
  return new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16).replace(' ', 'T');
}
