import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { ApiErrorCode } from '../src/services/remote';

const STATUS_BY_CODE: Record<ApiErrorCode, ContentfulStatusCode> = {
  invalidRequest: 400,
  notFound: 404,
  noData: 404,
  bodyTooLarge: 413,
  answerRefused: 422,
  rateLimited: 429,
  dailyLimitReached: 429,
  internalError: 500,
  upstreamFailed: 502,
  answerTruncated: 502,
  answerWithheld: 502,
  notConfigured: 503,
  upstreamBusy: 503,
  timeout: 504,
};

/** `message` is logged and returned, so it must not quote a request, an upstream reply or a key. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: ContentfulStatusCode;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}
