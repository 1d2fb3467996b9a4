import { runServer } from '../../server/runServer';
import { createUpstreams } from '../../server/upstreams/createUpstreams';
import { createStandIns, RAISED_CLIENT_LIMITS } from './standIns';

void runServer({
  defaultSettings: RAISED_CLIENT_LIMITS,
  createUpstreams: (config) => ({
    ...createStandIns(process.env.DEV_ASK_FAILURE),
    ...createUpstreams(config),
  }),
});
