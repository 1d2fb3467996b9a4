import type { WeatherUpstream } from '../../server/upstreams/types';
import { getTypicalWeather, listDates } from '../../src/planning/weather/typicalWeather';

/** The same mild day for every place and date. */
export const getUniformWeather: WeatherUpstream = async (query) => ({
  days: listDates(query).map((date) => ({ date, tMinC: 12, tMaxC: 21, precipProb: 30 })),
  isSample: true,
});

/** Forecast and history both give the bundled climate normals, where a station is near. */
export const getSampleWeather: WeatherUpstream = async (query, context) => {
  const days = getTypicalWeather(query.lat, query.lon, query);
  return days.length > 0 ? { days, isSample: true } : getUniformWeather(query, context);
};
