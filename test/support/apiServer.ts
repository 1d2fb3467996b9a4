import { createApiClient } from '../../api/client';
import { parseConfig, type Environment } from '../../server/config';
import type { LogEntry } from '../../server/dependencies';
import { startHttpServer } from '../../server/httpServer';
import { createUpstreams } from '../../server/upstreams/createUpstreams';
import type { Upstreams } from '../../server/upstreams/types';
import { MS_PER_MINUTE } from '../../src/model/dates';
import type { AskRequest } from '../../src/services/remote';
import { closeAfterTest, startLoopbackServer, type RequestHandler } from './loopbackServer';
import { TEST_TODAY } from './planContext';

export const ASK_REQUEST: AskRequest = {
  question: 'Do I need a visa?',
  summary: {
    destination: 'JFK',
    departDate: '2027-06-10',
    returnDate: '2027-06-20',
    nationalities: ['GB'],
    legs: [
      { from: 'LHR', to: 'FRA', dep: '2027-06-10T07:00', arr: '2027-06-10T09:30' },
      { from: 'FRA', to: 'JFK', dep: '2027-06-10T10:10', arr: '2027-06-10T13:00' },
    ],
  },
};

/** Runs the real server on a free loopback port, with its clock at noon UTC on `TEST_TODAY`. */
export async function startApi(settings: Environment = {}, standIns: Upstreams = {}) {
  const config = parseConfig({ ...settings, PORT: '0' });
  const logEntries: LogEntry[] = [];
  let now = Date.parse(`${TEST_TODAY}T12:00:00Z`);
  const { url, close } = await startHttpServer({
    config,
    upstreams: { ...standIns, ...createUpstreams(config) },
    clock: { now: () => now },
    writeLog: (entry) => logEntries.push(entry),
  });
  closeAfterTest(close);

  return {
    url,
    close,
    logEntries,
    client: createApiClient(url),
    advanceClock: (minutes: number) => void (now += minutes * MS_PER_MINUTE),
    postAsk: (body: unknown = ASK_REQUEST, headers = {}) =>
      fetch(`${url}/ask`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }),
  };
}

/** Points every upstream setting at one loopback server. */
export async function startApiWithUpstream(handler: RequestHandler, settings: Environment = {}) {
  const upstream = await startLoopbackServer(handler);
  const api = await startApi({
    AI_BASE_URL: `${upstream.url}/v1`,
    AI_MODEL: 'test-model',
    WEATHER_FORECAST_URL: `${upstream.url}/v1/forecast`,
    WEATHER_ARCHIVE_URL: `${upstream.url}/v1/archive`,
    RATES_URL: `${upstream.url}/v2`,
    ...settings,
  });
  return { ...api, upstreamRequests: upstream.requests };
}
