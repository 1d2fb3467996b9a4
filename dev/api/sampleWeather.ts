import type { WeatherUpstream } from '../../server/upstreams/types';
import { getTypicalWeather, listDates } from '../../src/planning/weather/typicalWeather';

/** For a place that has no climate station nearby. */
const FALLBACK_WEATHER = { tMinC: 12, tMaxC: 21, precipProb: 30 };

/** Forecast and history both give the bundled climate normals, whatever the current date is. */
export const getSampleWeather: WeatherUpstream = async (query) => {
  const typicalDays = getTypicalWeather(query.lat, query.lon, query);
  const fallbackDays = listDates(query).map((date) => ({ date, ...FALLBACK_WEATHER }));
  return { days: typicalDays.length > 0 ? typicalDays : fallbackDays, isSample: true };
};
