import { ApiError } from '../apiError';
import type { ServerConfig } from '../config';
import { createChatUpstream } from './chatCompletions';
import { createRateUpstream } from './frankfurter';
import { createForecastUpstream, createHistoricalUpstream } from './openMeteo';
import type { Upstreams } from './types';

const URL_SETTINGS: Record<keyof Upstreams, keyof ServerConfig> = {
  chat: 'AI_BASE_URL',
  forecast: 'WEATHER_FORECAST_URL',
  historical: 'WEATHER_ARCHIVE_URL',
  rate: 'RATES_URL',
};

/** The result has no key for an upstream whose URL is not set. */
export function createUpstreams(config: ServerConfig): Upstreams {
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY } = config;
  const { WEATHER_FORECAST_URL, WEATHER_ARCHIVE_URL, RATES_URL } = config;
  const upstreams: Upstreams = {};
  if (AI_BASE_URL && AI_MODEL)
    upstreams.chat = createChatUpstream(AI_BASE_URL, AI_MODEL, AI_API_KEY);
  if (WEATHER_FORECAST_URL) upstreams.forecast = createForecastUpstream(WEATHER_FORECAST_URL);
  if (WEATHER_ARCHIVE_URL) upstreams.historical = createHistoricalUpstream(WEATHER_ARCHIVE_URL);
  if (RATES_URL) upstreams.rate = createRateUpstream(RATES_URL);
  return upstreams;
}

export function requireUpstream<Name extends keyof Upstreams>(
  upstreams: Upstreams,
  name: Name,
): NonNullable<Upstreams[Name]> {
  const upstream = upstreams[name];
  if (upstream) return upstream;
  throw new ApiError(
    'notConfigured',
    `This route is unavailable: ${URL_SETTINGS[name]} is not set`,
  );
}
