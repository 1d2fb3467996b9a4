import type { WeatherUpstream } from '../../server/upstreams/types';
import { addDays, countDaysInclusive } from '../../src/model/dates';

export const getSampleWeather: WeatherUpstream = async ({ start, end }) => ({
  isSample: true,
  days: Array.from({ length: countDaysInclusive(start, end) }, (_, index) => ({
    date: addDays(start, index),
    tMinC: 12,
    tMaxC: 21,
    precipProb: 30,
  })),
});
