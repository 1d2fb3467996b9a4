import type { TripSummary } from '../model/chat';
import type { IsoDate } from '../model/dates';
import type { Citation, Link } from '../model/finding';
import type { Decimal } from '../model/money';

export interface Attribution {
  /** Must be shown wherever the data is. */
  credit?: Link;
  /** True for made-up data from a development server. Screens say so. */
  isSample: boolean;
}

export interface WeatherDay {
  date: IsoDate;
  tMinC: number;
  tMaxC: number;
  /** 0 to 100. For history it is the share of wet days. */
  precipProb: number;
}

export interface WeatherReply extends Attribution {
  /** Leaves out requested dates that the source has no data for. */
  days: WeatherDay[];
}

export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export interface WeatherSource {
  forecast: (lat: number, lon: number, dates: DateRange) => Promise<WeatherReply>;
  /** Averages the same dates in recent years. Each day carries the requested date. */
  historical: (lat: number, lon: number, dates: DateRange) => Promise<WeatherReply>;
}

export interface RateReply extends Attribution {
  /** Units of the quote currency for one unit of the base currency. */
  rate: Decimal;
  date: IsoDate;
}

export interface RateSource {
  getRate: (base: string, quote: string) => Promise<RateReply>;
}

export interface AskRequest {
  question: string;
  summary: TripSummary;
}

export interface AskReply {
  answer: string;
  /** URLs from the reference data, never ones that the model wrote. */
  sources: string[];
  /** The publisher and review date of each of `sources` that states a rule. */
  citations: Citation[];
  isSample: boolean;
}

export interface Assistant {
  ask: (request: AskRequest) => Promise<AskReply>;
}

/** Every method rejects with a `RemoteError`. */
export interface RemoteServices {
  assistant: Assistant;
  weather: WeatherSource;
  rates: RateSource;
}

/** The `error.code` values of the API. docs/api.md gives the cause of each. */
export const API_ERROR_CODES = [
  'invalidRequest',
  'notFound',
  'noData',
  'bodyTooLarge',
  'rateLimited',
  'dailyLimitReached',
  'notConfigured',
  'upstreamBusy',
  'upstreamFailed',
  'timeout',
  'answerRefused',
  'answerTruncated',
  'answerWithheld',
  'internalError',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

export type RemoteErrorCode = ApiErrorCode | 'unreachable' | 'invalidReply';

export class RemoteError extends Error {
  override readonly name = 'RemoteError';

  constructor(
    readonly code: RemoteErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed with code ${code}`);
  }
}
