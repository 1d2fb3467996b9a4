import type { RateQuery, WeatherQuery } from '../../api/requests';
import type { IsoDate } from '../../src/model/dates';
import type { RateReply, WeatherReply } from '../../src/services/remote';

export interface CallContext {
  /** The current date in UTC. */
  today: IsoDate;
  /** Aborts at the deadline, which covers every HTTP request of the call. */
  signal: AbortSignal;
}

export interface Prompt {
  messages: { role: 'system' | 'user'; content: string }[];
  /** The JSON Schema that the completion must match. */
  outputSchema: object;
}

export interface Completion {
  content: string;
  isSample: boolean;
}

export type ChatUpstream = (prompt: Prompt, context: CallContext) => Promise<Completion>;
export type WeatherUpstream = (query: WeatherQuery, context: CallContext) => Promise<WeatherReply>;
export type RateUpstream = (query: RateQuery, context: CallContext) => Promise<RateReply>;

/** An upstream is undefined when it is not configured. Each rejects with an `ApiError`. */
export interface Upstreams {
  chat?: ChatUpstream;
  forecast?: WeatherUpstream;
  historical?: WeatherUpstream;
  rate?: RateUpstream;
}
