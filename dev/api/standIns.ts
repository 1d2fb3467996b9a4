import type { Environment } from '../../server/config';
import type { Upstreams } from '../../server/upstreams/types';
import { createSampleChat } from './sampleChat';
import { getSampleRate } from './sampleRate';
import { getSampleWeather } from './sampleWeather';

/** Parallel browser tests and benchmarks send every request from one client address. */
export const RAISED_CLIENT_LIMITS: Environment = {
  CLIENT_REQUESTS_PER_MINUTE: '100000000',
  CLIENT_QUESTIONS_PER_HOUR: '100000000',
};

export function createStandIns(askFailureSetting?: string): Required<Upstreams> {
  return {
    chat: createSampleChat(askFailureSetting),
    forecast: getSampleWeather,
    historical: getSampleWeather,
    rate: getSampleRate,
  };
}
