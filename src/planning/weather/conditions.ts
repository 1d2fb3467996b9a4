import { sumBy } from '../../model/collections';
import { formatDayMonth, formatMonth, formatWeekday } from '../../model/dateFormat';
import type { Trip } from '../../model/trip';
import {
  WEATHER_CONDITIONS,
  type DailyWeather,
  type WeatherCondition,
  type WeatherExpectation,
} from '../../model/weather';
import { isSameCity } from '../route/journeys';
import { listStays } from '../route/stays';
import { getWeatherDates, type TripWeather, type TripWeatherDay } from './tripWeather';
import { getAirportTypicalWeather } from './typicalWeather';

export const RAIN_LIKELY_PERCENT = 50;
const DAYS_PER_WEEK = 7;

/** Each expected condition, with when or where: "on Tuesday", "in Tokyo in June". */
export type ExpectedConditions = Map<WeatherCondition, string>;

export const CONDITION_LABELS: Record<WeatherCondition, string> = {
  rain: 'Rain',
  freezing: 'Near-freezing weather',
  hot: 'Hot weather',
  cold: 'Cold weather',
  coldNights: 'A cold night',
  warm: 'Warm weather',
  cool: 'Cool weather',
  showers: 'A shower',
  humid: 'Humid heat',
};

/** `wetDayCount` is the expected number over the whole stay, so a long stay needs less each day. */
const CONDITION_TESTS: Record<
  WeatherCondition,
  (day: DailyWeather, wetDayCount: number) => boolean
> = {
  rain: ({ precipProb }, wetDayCount) =>
    precipProb >= RAIN_LIKELY_PERCENT || (precipProb >= 30 && wetDayCount >= 2),
  showers: ({ precipProb }, wetDayCount) =>
    precipProb >= 30 || (precipProb >= 15 && wetDayCount >= 1),
  freezing: ({ tMaxC }) => tMaxC <= 5,
  cold: ({ tMaxC }) => tMaxC <= 12,
  coldNights: ({ tMinC }) => tMinC <= 4,
  cool: ({ tMinC, tMaxC }) => tMaxC <= 20 || tMinC <= 13,
  warm: ({ tMaxC }) => tMaxC >= 23,
  hot: ({ tMaxC }) => tMaxC >= 28,
  humid: ({ tMinC, tMaxC, precipProb }) => tMinC >= 20 && tMaxC >= 28 && precipProb >= 5,
};

const CONDITIONS_BY_EXPECTATION: Record<WeatherExpectation['temperature'], WeatherCondition[]> = {
  freezing: ['freezing', 'cold', 'coldNights', 'cool'],
  cold: ['cold', 'coldNights', 'cool'],
  mild: ['cool'],
  warm: ['warm'],
  hot: ['hot', 'warm', 'humid'],
};

function describeTiming({ date, kind }: TripWeatherDay, city: string, dayCount: number): string {
  if (kind !== 'forecast') return `in ${city} in ${formatMonth(date)}`;
  const weekday = `on ${formatWeekday(date)}`;
  return dayCount > DAYS_PER_WEEK ? `${weekday} ${formatDayMonth(date)}` : weekday;
}

function detectConditions(days: readonly TripWeatherDay[], city: string): ExpectedConditions {
  const wetDayCount = sumBy(days, ({ precipProb }) => precipProb) / 100;
  const wettestFirst = [...days].sort((left, right) => right.precipProb - left.precipProb);
  const conditions: ExpectedConditions = new Map();
  for (const condition of WEATHER_CONDITIONS) {
    const candidates = condition === 'rain' || condition === 'showers' ? wettestFirst : days;
    const day = candidates.find((candidate) => CONDITION_TESTS[condition](candidate, wetDayCount));
    if (day) conditions.set(condition, describeTiming(day, city, days.length));
  }
  return conditions;
}

function convertExpectation(expectation: WeatherExpectation | undefined): ExpectedConditions {
  if (!expectation) return new Map();
  const conditions: WeatherCondition[] = [
    ...CONDITIONS_BY_EXPECTATION[expectation.temperature],
    ...(expectation.isRainy ? (['rain', 'showers'] as const) : []),
  ];
  return new Map(conditions.map((condition) => [condition, 'by your own estimate']));
}

/** The destination's weather, plus the typical weather of every other stay. */
export function getExpectedConditions(trip: Trip, weather: TripWeather): ExpectedConditions {
  const elsewhere = listStays(trip)
    .filter(({ airport }) => !isSameCity(airport.iata, trip.destAirport))
    .flatMap(({ airport, startDate, endDate = getWeatherDates(trip).end }) => {
      const days = getAirportTypicalWeather(airport, { start: startDate, end: endDate });
      const typicalDays = days.map((day): TripWeatherDay => ({ ...day, kind: 'typical' }));
      return [...detectConditions(typicalDays, airport.city)];
    });
  const atDestination =
    weather.days.length > 0
      ? detectConditions(weather.days, weather.city)
      : convertExpectation(weather.expectation);
  return new Map([...elsewhere, ...atDestination]);
}
