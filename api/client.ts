import type { Schema } from 'yup';
import { RemoteError, type RemoteServices, type WeatherSource } from '../src/services/remote';
import { askReplySchema, errorReplySchema, rateReplySchema, weatherReplySchema } from './replies';
import {
  askRequestSchema,
  formatRateQuery,
  formatWeatherQuery,
  REQUEST_TIMEOUT_MS,
  type WeatherQuery,
} from './requests';
import { getRetryAfterSeconds, parseJson } from './responseParsing';

export function createApiClient(
  baseUrl: string,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): RemoteServices {
  const rootUrl = baseUrl.replace(/\/+$/, '');

  async function sendRequest<Reply>(
    path: string,
    replySchema: Schema<Reply>,
    init?: RequestInit,
  ): Promise<Reply> {
    const signal = AbortSignal.timeout(timeoutMs);
    const throwNetworkError = (): never => {
      throw new RemoteError(signal.aborted ? 'timeout' : 'unreachable');
    };
    const response = await fetch(rootUrl + path, { ...init, signal, credentials: 'omit' }).catch(
      throwNetworkError,
    );
    const body = await response.text().catch(throwNetworkError);
    if (!response.ok) {
      const code = parseJson(body, errorReplySchema)?.error.code ?? 'invalidReply';
      throw new RemoteError(code, getRetryAfterSeconds(response));
    }
    const reply = parseJson(body, replySchema);
    if (!reply) throw new RemoteError('invalidReply');
    return reply;
  }

  function createWeatherMethod(kind: WeatherQuery['kind']): WeatherSource[typeof kind] {
    return (lat, lon, dates) =>
      sendRequest(
        `/weather?${formatWeatherQuery({ kind, lat, lon, ...dates })}`,
        weatherReplySchema,
      );
  }

  return {
    assistant: {
      ask: (request) =>
        sendRequest('/ask', askReplySchema, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          // Only the schema's fields are serialized, whatever else `request` holds.
          body: JSON.stringify(askRequestSchema.cast(request, { stripUnknown: true })),
        }),
    },
    weather: {
      forecast: createWeatherMethod('forecast'),
      historical: createWeatherMethod('historical'),
    },
    rates: {
      getRate: (base, quote) =>
        sendRequest(`/rate?${formatRateQuery({ base, quote })}`, rateReplySchema),
    },
  };
}
