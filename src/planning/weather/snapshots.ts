import { updatePacking } from '../../model/packing';
import type { Trip } from '../../model/trip';
import type { WeatherSnapshot } from '../../model/weather';
import { getExpectedConditions } from './conditions';
import { findSnapshot, getTripWeather, getWeatherDates } from './tripWeather';

export type FetchedWeather = Omit<WeatherSnapshot, 'dates' | 'lastSeen'>;

/** Undefined after the trip's dates change, because a difference is then not the weather's doing. */
export function findLastSeen(trip: Trip): WeatherSnapshot['lastSeen'] {
  const snapshot = findSnapshot(trip);
  const { start, end } = getWeatherDates(trip);
  const hasSameDates = snapshot?.dates.start === start && snapshot.dates.end === end;
  return hasSameDates ? snapshot.lastSeen : undefined;
}

/** Ignores a reply that arrives after the destination has changed. */
export function saveSnapshot(trip: Trip, fetched: FetchedWeather): Trip {
  const [firstDay] = fetched.days;
  if (!firstDay || fetched.airport !== trip.destAirport) return trip;
  const dates = getWeatherDates(trip);
  // During the trip only the remaining days are fetched.
  const elapsedDays = (findSnapshot(trip)?.days ?? []).filter(
    ({ date }) => date >= dates.start && date < firstDay.date,
  );
  const lastSeen = findLastSeen(trip) ?? {
    conditions: [...getExpectedConditions(trip, getTripWeather(trip)).keys()],
    keptIds: trip.packing.items
      .filter(({ editedFields }) => editedFields?.length)
      .map(({ id }) => id),
  };
  return updatePacking(trip, {
    weather: { ...fetched, dates, days: [...elapsedDays, ...fetched.days], lastSeen },
  });
}

export function dismissWeatherChange(trip: Trip): Trip {
  const snapshot = findSnapshot(trip);
  return updatePacking(trip, { weather: snapshot && { ...snapshot, lastSeen: undefined } });
}
