import { getDatePart } from '../src/model/dates';
import type { Clock } from '../src/services/clock';
import type { ServerConfig } from './config';
import type { CallContext, Upstreams } from './upstreams/types';

export type LogEntry = Record<string, string | number | string[]>;

/** What an entry point hands to the server. */
export interface ServerDependencies {
  config: ServerConfig;
  upstreams: Upstreams;
  clock: Clock;
  writeLog: (entry: LogEntry) => void;
}

/** Starts the deadline of one upstream call. */
export function createCallContext({ config, clock }: ServerDependencies): CallContext {
  return {
    today: getDatePart(new Date(clock.now()).toISOString()),
    signal: AbortSignal.timeout(config.UPSTREAM_TIMEOUT_MS),
  };
}
