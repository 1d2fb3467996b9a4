import { runServer } from '../../server/runServer';
import { createUpstreams } from '../../server/upstreams/createUpstreams';
import { getSampleRate } from './sampleRate';
import { getSampleWeather } from './sampleWeather';

/** Parallel browser tests share one client address. */
const DEV_REQUEST_LIMIT = '1000000';

void runServer({
  defaultSettings: {
    CLIENT_REQUESTS_PER_MINUTE: DEV_REQUEST_LIMIT,
    CLIENT_QUESTIONS_PER_HOUR: DEV_REQUEST_LIMIT,
  },
  createUpstreams: (config) => ({
    forecast: getSampleWeather,
    historical: getSampleWeather,
    rate: getSampleRate,
    ...createUpstreams(config),
  }),
});
