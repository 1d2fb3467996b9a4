import type { Trip } from '../../model/trip';
import type { WeatherSnapshot } from '../../model/weather';
import type { PlanContext } from '../context';
import { countTripDays } from '../route/tripDates';
import { getExpectedConditions, type ExpectedConditions } from '../weather/conditions';
import { findLastSeen } from '../weather/snapshots';
import {
  getTripWeather,
  planWeatherRequest,
  type TripWeather,
  type WeatherRequest,
} from '../weather/tripWeather';
import { listCatalogueSuggestions, type Suggestion } from './catalogueSuggestions';
import { listLaundryDays, type LaundryDay } from './laundry';
import { listPowerChecks, type PowerCheck } from './power';
import { collectTripFacts } from './tripFacts';
import { listTripSuggestions } from './tripSuggestions';

/** Everything about packing that does not depend on the user's ticks and changes to items. */
export interface PackingPlan {
  luggagePlan: Trip['luggagePlan'];
  weather: TripWeather;
  weatherRequest: WeatherRequest | undefined;
  conditions: ExpectedConditions;
  suggestions: Map<string, Suggestion>;
  /** What the user saw before the weather was refreshed. Set while a refresh is unread. */
  lastSeen?: WeatherSnapshot['lastSeen'] & { suggestions: Map<string, Suggestion> };
  powerChecks: PowerCheck[];
  laundryDays: LaundryDay[];
}

function createPackingPlan(trip: Trip, context: PlanContext): PackingPlan {
  const weather = getTripWeather(trip);
  const conditions = getExpectedConditions(trip, weather);
  const lastSeen = findLastSeen(trip);
  const powerChecks = listPowerChecks(trip, context.profile);
  const tripSuggestions = listTripSuggestions(trip, context, powerChecks);

  function suggestItems(expected: ExpectedConditions): Map<string, Suggestion> {
    const facts = collectTripFacts(trip, context.profile, expected);
    const items = [...tripSuggestions, ...listCatalogueSuggestions(facts, countTripDays(trip))];
    return new Map(items.map((item) => [item.id, item]));
  }

  return {
    luggagePlan: trip.luggagePlan,
    weather,
    weatherRequest: planWeatherRequest(trip, context.today),
    conditions,
    suggestions: suggestItems(conditions),
    lastSeen: lastSeen && {
      ...lastSeen,
      suggestions: suggestItems(new Map(lastSeen.conditions.map((condition) => [condition, '']))),
    },
    powerChecks,
    laundryDays: listLaundryDays(trip),
  };
}

/** Names what to leave out, so that a field added to `Trip` cannot leave the plan stale. */
const IRRELEVANT_FIELDS: readonly string[] = ['packing', 'updatedAt'] satisfies (keyof Trip)[];

function listDependencies(trip: Trip, { today, profile, savedTrips }: PlanContext): unknown[] {
  return [
    ...Object.entries(trip).flatMap((field) => (IRRELEVANT_FIELDS.includes(field[0]) ? [] : field)),
    trip.packing.weather,
    trip.packing.expectedWeather,
    today,
    profile,
    ...savedTrips.filter(({ id }) => id !== trip.id),
  ];
}

let cache: { dependencies: unknown[]; plan: PackingPlan } | undefined;

/** A tick replaces both the trip and the context, so `memoizePlan` would miss on every one. */
export function getPackingPlan(trip: Trip, context: PlanContext): PackingPlan {
  const dependencies = listDependencies(trip, context);
  if (
    cache?.dependencies.length !== dependencies.length ||
    cache.dependencies.some((dependency, index) => dependency !== dependencies[index])
  ) {
    cache = { dependencies, plan: createPackingPlan(trip, context) };
  }
  return cache.plan;
}
