import { addDays, type IsoDate } from '../../model/dates';
import type { Trip } from '../../model/trip';
import type {
  DailyWeather,
  SnapshotDay,
  WeatherDates,
  WeatherExpectation,
  WeatherSnapshot,
} from '../../model/weather';
import { findClimateStation, type ClimateStation } from '../../reference/packing/climate';
import { findAirport, getCityName, type Airport } from '../../reference/places/airports';
import { getTripEndDate } from '../route/tripDates';
import { getAirportTypicalWeather, listDates } from './typicalWeather';

const FORECAST_LEAD_DAYS = 10;

export interface TripWeatherDay extends DailyWeather {
  kind: SnapshotDay['kind'] | 'typical';
}

export interface TripWeather {
  city: string;
  /** Empty when there is neither a snapshot nor a station. */
  days: TripWeatherDay[];
  /** Set when any of `days` comes from it. */
  snapshot?: WeatherSnapshot;
  /** Set when any of `days` comes from it. */
  station?: ClimateStation;
  expectation?: WeatherExpectation;
}

export interface WeatherRequest {
  airport: Airport;
  dates: WeatherDates;
  isForecastDue: boolean;
}

export function getWeatherDates(trip: Trip): WeatherDates {
  return { start: trip.departDate, end: trip.returnDate ?? getTripEndDate(trip) };
}

/** A snapshot of another destination is never used. */
export function findSnapshot({ packing, destAirport }: Trip): WeatherSnapshot | undefined {
  return packing.weather?.airport === destAirport ? packing.weather : undefined;
}

/** Each day comes from the snapshot when it has that date, and from the normals otherwise. */
export function getTripWeather(trip: Trip): TripWeather {
  const dates = getWeatherDates(trip);
  const airport = findAirport(trip.destAirport);
  const snapshot = findSnapshot(trip);
  const daysByDate = new Map<IsoDate, TripWeatherDay>();
  for (const day of airport ? getAirportTypicalWeather(airport, dates) : [])
    daysByDate.set(day.date, { ...day, kind: 'typical' });
  for (const day of snapshot?.days ?? []) daysByDate.set(day.date, day);

  const days = listDates(dates).flatMap((date) => daysByDate.get(date) ?? []);
  const typicalDayCount = days.filter(({ kind }) => kind === 'typical').length;
  const { expectedWeather } = trip.packing;
  return {
    city: getCityName(trip.destAirport),
    days,
    snapshot: typicalDayCount < days.length ? snapshot : undefined,
    station: airport && typicalDayCount > 0 ? findClimateStation(airport) : undefined,
    expectation: expectedWeather?.airport === trip.destAirport ? expectedWeather : undefined,
  };
}

/** Covers the days still to come. Undefined for a trip that has ended. */
export function planWeatherRequest(trip: Trip, today: IsoDate): WeatherRequest | undefined {
  const { start, end } = getWeatherDates(trip);
  const airport = end < today ? undefined : findAirport(trip.destAirport);
  return (
    airport && {
      airport,
      dates: { start: start < today ? today : start, end },
      isForecastDue: start <= addDays(today, FORECAST_LEAD_DAYS),
    }
  );
}
