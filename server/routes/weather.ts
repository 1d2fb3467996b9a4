import type { Handler } from 'hono';
import { formatWeatherQuery, weatherQuerySchema } from '../../api/requests';
import { MINUTES_PER_DAY } from '../../src/model/dates';
import { createCallContext, type ServerDependencies } from '../dependencies';
import { requireUpstream } from '../upstreams/createUpstreams';
import { createCachedHandler } from './cachedHandler';

const TTL_MINUTES = { forecast: 30, historical: MINUTES_PER_DAY };

export function createWeatherHandler(dependencies: ServerDependencies): Handler {
  return createCachedHandler({
    clock: dependencies.clock,
    querySchema: weatherQuerySchema,
    formatQuery: formatWeatherQuery,
    getTtlMinutes: ({ kind }) => TTL_MINUTES[kind],
    loadReply(query) {
      const fetchWeather = requireUpstream(dependencies.upstreams, query.kind);
      return fetchWeather(query, createCallContext(dependencies));
    },
  });
}
