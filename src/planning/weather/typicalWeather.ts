import { addDays, countDaysInclusive, type IsoDate } from '../../model/dates';
import { getDistanceKm } from '../../model/geo';
import type { DailyWeather, WeatherDates } from '../../model/weather';
import { findClimateStation } from '../../reference/packing/climate';
import { listAirports, type Airport } from '../../reference/places/airports';

const MAX_AIRPORT_DISTANCE_KM = 100;
const MEAN_DAYS_PER_MONTH = 30.4;

export function listDates({ start, end }: WeatherDates): IsoDate[] {
  return Array.from({ length: countDaysInclusive(start, end) }, (_, index) =>
    addDays(start, index),
  );
}

/** Each date gets the normals of its month. Empty when the airport has no station. */
export function getAirportTypicalWeather(airport: Airport, dates: WeatherDates): DailyWeather[] {
  const station = findClimateStation(airport);
  return listDates(dates).flatMap((date) => {
    const normals = station?.months[Number(date.slice(5, 7)) - 1];
    if (!normals) return [];
    const precipProb = Math.min(100, Math.round((normals.wetDayCount / MEAN_DAYS_PER_MONTH) * 100));
    return { date, tMinC: normals.tMinC, tMaxC: normals.tMaxC, precipProb };
  });
}

/** The normals of the nearest airport that has a station. Empty when none is near. */
export function getTypicalWeather(lat: number, lon: number, dates: WeatherDates): DailyWeather[] {
  const point = { lat, lon };
  const airport = listAirports()
    .filter((candidate) => getDistanceKm(point, candidate) <= MAX_AIRPORT_DISTANCE_KM)
    .sort((left, right) => getDistanceKm(point, left) - getDistanceKm(point, right))
    .find((candidate) => findClimateStation(candidate) !== undefined);
  return airport ? getAirportTypicalWeather(airport, dates) : [];
}
