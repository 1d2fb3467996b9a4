import { removeDuplicates } from '../../../model/collections';
import { formatDate, formatMonth } from '../../../model/dateFormat';
import { toIsoDate } from '../../../model/dates';
import { capitalizeFirst, formatList } from '../../../model/text';
import { formatDistance, formatTemperature, type Units } from '../../../model/units';
import type { TripWeather, TripWeatherDay } from '../../../planning/weather/tripWeather';

/** A station this close is at the airport, so its distance is not shown. */
const AIRPORT_RADIUS_KM = 3;

export const KIND_LABELS: Record<TripWeatherDay['kind'], { short: string; long: string }> = {
  forecast: { short: 'Forecast', long: 'Forecast' },
  historical: { short: 'History', long: 'Same dates in recent years' },
  typical: { short: 'Typical', long: 'Typical for the month' },
};

export function getTemperatureRange(days: readonly TripWeatherDay[]): {
  lowC: number;
  highC: number;
} {
  return {
    lowC: Math.min(...days.map(({ tMinC }) => tMinC)),
    highC: Math.max(...days.map(({ tMaxC }) => tMaxC)),
  };
}

/** "−1°C to 3°C" */
export function summarizeWeather({ days }: TripWeather, units: Units): string {
  if (days.length === 0) return 'No weather data yet';
  const { lowC, highC } = getTemperatureRange(days);
  return `${formatTemperature(lowC, units)} to ${formatTemperature(highC, units)}`;
}

/** Says where the days on the chart come from, and how old they are. */
export function describeWeatherSources(
  { days, snapshot, station }: TripWeather,
  units: Units,
): string {
  const sentences: string[] = [];
  if (snapshot) {
    const kinds = removeDuplicates(days.map(({ kind }) => kind)).filter(
      (kind) => kind !== 'typical',
    );
    const content = formatList(kinds.map((kind) => KIND_LABELS[kind].long.toLowerCase()));
    const fetchDate = formatDate(toIsoDate(new Date(snapshot.fetchedAt)));
    sentences.push(`${capitalizeFirst(content)}, updated ${fetchDate}.`);
  }
  if (station) {
    const typicalDays = days.filter(({ kind }) => kind === 'typical');
    const months = formatList(removeDuplicates(typicalDays.map(({ date }) => formatMonth(date))));
    const location =
      station.distanceKm <= AIRPORT_RADIUS_KM
        ? ''
        : `, ${formatDistance(station.distanceKm, units)} from the airport`;
    sentences.push(`Typical for ${months} at ${station.name}${location}. Not a forecast.`);
  }
  return sentences.join(' ');
}
