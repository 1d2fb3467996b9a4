import { buildTrip } from '../../dev/samples/builders';
import type { Trip } from '../../src/model/trip';
import type { DailyWeather, WeatherDates } from '../../src/model/weather';
import { setItemsPacked } from '../../src/planning/packing/itemEdits';
import { buildPackingList } from '../../src/planning/packing/packingList';
import { saveSnapshot } from '../../src/planning/weather/snapshots';
import { getWeatherDates } from '../../src/planning/weather/tripWeather';
import { listDates } from '../../src/planning/weather/typicalWeather';
import { buildContext } from './planContext';

type WeatherOverrides = Record<string, Partial<DailyWeather>>;

/** The Tuesday of `buildParisWeekend`. */
export const RAINY_TUESDAY: WeatherOverrides = { '2027-05-18': { precipProb: 80 } };

/** Sunday 16 to Tuesday 18 May 2027. */
export function buildParisWeekend(overrides: Partial<Trip> = {}) {
  return buildTrip({
    name: 'Paris weekend',
    destAirport: 'CDG',
    departDate: '2027-05-16',
    returnDate: '2027-05-18',
    ...overrides,
  });
}

/** Like Paris in May, except on the dates in `overrides`. */
export function buildWeatherDays(dates: WeatherDates, overrides: WeatherOverrides = {}) {
  return listDates(dates).map((date) => ({
    date,
    tMinC: 10,
    tMaxC: 19,
    precipProb: 30,
    ...overrides[date],
  }));
}

export function applyForecast(
  trip: Trip,
  overrides?: WeatherOverrides,
  dates = getWeatherDates(trip),
) {
  const days = buildWeatherDays(dates, overrides).map((day) => ({
    ...day,
    kind: 'forecast' as const,
  }));
  return saveSnapshot(trip, {
    airport: trip.destAirport,
    days,
    fetchedAt: Date.UTC(2027, 4, 8, 12),
    isSample: false,
  });
}

export function listEntries(trip: Trip) {
  return buildPackingList(trip, buildContext());
}

export function listItemNames(trip: Trip) {
  return listEntries(trip).map(({ name }) => name);
}

export function getEntry(trip: Trip, name: string) {
  const entry = listEntries(trip).find((candidate) => candidate.name === name);
  if (!entry) throw new Error(`The packing list has no item named "${name}"`);
  return entry;
}

export function checkItem(trip: Trip, name: string) {
  return setItemsPacked(trip, [getEntry(trip, name)], true);
}
