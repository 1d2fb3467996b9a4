import Big from 'big.js';
import { object, type InferType } from 'yup';
import { dateField, numberField } from '../../src/model/schemaFields';
import type { Attribution } from '../../src/services/remote';
import { ApiError } from '../apiError';
import { fetchJson } from './fetchJson';
import type { RateUpstream } from './types';

const INVERTED_RATE_SIGNIFICANT_DIGITS = 8;

/** The URL is only ever displayed. */
const ATTRIBUTION: Attribution = {
  credit: { label: 'Central bank rates via Frankfurter', url: 'https://frankfurter.dev/' },
  isSample: false,
};

const pairReplySchema = object({ date: dateField, rate: numberField.min(0) });
type PairReply = InferType<typeof pairReplySchema>;

export function createRateUpstream(baseUrl: string): RateUpstream {
  function fetchPair(base: string, quote: string, signal: AbortSignal): Promise<PairReply> {
    return fetchJson(`${baseUrl}/rate/${base}/${quote}`, {
      upstreamName: 'exchange rate',
      replySchema: pairReplySchema,
      // 422 is an unknown currency code, and 404 a known pair without data.
      noDataStatuses: [404, 422],
      signal,
    });
  }

  return async ({ base, quote }, { today, signal }) => {
    // Frankfurter up to 2.3.5 replies 404 for identical currencies.
    if (base === quote) return { rate: '1', date: today, isSample: false };

    const direct = await fetchPair(base, quote, signal);
    if (direct.rate >= 1)
      return { ...ATTRIBUTION, rate: new Big(direct.rate).toFixed(), date: direct.date };

    // A small rate is rounded to 5 or 6 decimals, which leaves VND to EUR two significant digits.
    const inverse = await fetchPair(quote, base, signal);
    if (inverse.rate === 0)
      throw new ApiError('upstreamFailed', 'The exchange rate upstream sent a rate of 0');
    const rate = new Big(1).div(inverse.rate).prec(INVERTED_RATE_SIGNIFICANT_DIGITS).toFixed();
    return { ...ATTRIBUTION, rate, date: inverse.date };
  };
}
