import { capitalizeFirst, formatList } from '../../model/text';
import { WEATHER_CONDITIONS, type WeatherCondition } from '../../model/weather';
import { memoizePlan } from '../context';
import { CONDITION_LABELS, type ExpectedConditions } from '../weather/conditions';
import type { Suggestion } from './catalogueSuggestions';
import { formatNameInSentence } from './itemNames';
import { buildPackingList, type PackingEntry } from './packingList';
import { getPackingPlan } from './packingPlan';

const MAX_NAMED_CAUSES = 2;

/** A condition is not worth naming beside the stronger one that implies it. */
const STRONGER_CONDITIONS: Partial<Record<WeatherCondition, WeatherCondition[]>> = {
  showers: ['rain'],
  warm: ['hot'],
  humid: ['hot'],
  cold: ['freezing'],
  coldNights: ['freezing', 'cold'],
  cool: ['freezing', 'cold', 'coldNights'],
};

function selectNotable(conditions: WeatherCondition[]): WeatherCondition[] {
  return conditions.filter(
    (condition) => !STRONGER_CONDITIONS[condition]?.some((other) => conditions.includes(other)),
  );
}

function describeCause(seen: readonly WeatherCondition[], expected: ExpectedConditions): string {
  const gained = WEATHER_CONDITIONS.filter((name) => expected.has(name) && !seen.includes(name));
  const lost = WEATHER_CONDITIONS.filter((name) => !expected.has(name) && seen.includes(name));
  const causes = [
    ...selectNotable(gained).map(
      (name) => `${CONDITION_LABELS[name].toLowerCase()} now likely ${expected.get(name)}`,
    ),
    ...selectNotable(lost).map(
      (name) => `${CONDITION_LABELS[name].toLowerCase()} no longer likely`,
    ),
  ];
  return capitalizeFirst(formatList(causes.slice(0, MAX_NAMED_CAUSES)));
}

function describeEffect(verb: string, items: readonly Suggestion[]): string[] {
  const names = items.map((item) => `${item.article ?? ''} ${formatNameInSentence(item)}`.trim());
  return names.length > 0 ? [`${verb} ${formatList(names)}`] : [];
}

interface WeatherChange {
  /** "Rain now likely on Tuesday" */
  cause: string;
  /** "Rain now likely on Tuesday: added a rain jacket" */
  description: string;
}

/** Undefined unless refreshes have changed the list since the user last dismissed the banner. */
export const findWeatherChange = memoizePlan((trip, context): WeatherChange | undefined => {
  const { suggestions, conditions, lastSeen } = getPackingPlan(trip, context);
  if (!lastSeen) return undefined;
  const entries = buildPackingList(trip, context);
  const findEntry = (id: string): PackingEntry | undefined =>
    entries.find((entry) => entry.id === id);

  const current = [...suggestions.values()];
  const added = current.filter(
    ({ id }) => !lastSeen.suggestions.has(id) && !lastSeen.keptIds.includes(id) && findEntry(id),
  );
  const dropped = [...lastSeen.suggestions.values()].filter(
    ({ id }) => !suggestions.has(id) && !findEntry(id) && !trip.packing.removedIds?.includes(id),
  );
  const recounted = current.filter(
    ({ id, qty }) =>
      (lastSeen.suggestions.get(id)?.qty ?? qty) !== qty && findEntry(id)?.qty === qty,
  );
  const effects = [
    ...describeEffect('added', added),
    ...describeEffect('removed', dropped),
    ...describeEffect('changed the number of', recounted),
  ];
  if (effects.length === 0) return undefined;
  const cause = describeCause(lastSeen.conditions, conditions);
  return { cause, description: `${cause}: ${effects.join('; ')}` };
});
