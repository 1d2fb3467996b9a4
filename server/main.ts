import { runServer } from './runServer';
import { createUpstreams } from './upstreams/createUpstreams';

void runServer({ createUpstreams });
