import type { Handler } from 'hono';
import { LRUCache } from 'lru-cache';
import type { AnyObjectSchema, Schema } from 'yup';
import { MS_PER_MINUTE } from '../../src/model/dates';
import type { Clock } from '../../src/services/clock';
import { validateInput } from '../guards/validateInput';

const MAX_ENTRY_COUNT = 5000;
const MAX_TOTAL_BYTES = 16_000_000;

interface CachedRoute<Query> {
  clock: Clock;
  querySchema: Schema<Query> & Pick<AnyObjectSchema, 'fields'>;
  formatQuery: (query: Query) => string;
  getTtlMinutes: (query: Query) => number;
  loadReply: (query: Query) => Promise<object>;
}

/** Caches serialized replies. Concurrent identical queries share one load; errors are not cached. */
export function createCachedHandler<Query>(route: CachedRoute<Query>): Handler {
  const cache = new LRUCache<string, string, { query: Query }>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: (body) => Buffer.byteLength(body),
    perf: route.clock,
    ttlResolution: 0,
    // A load that is evicted while in flight must still answer the requests that await it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleBody, { context }) =>
      JSON.stringify(await route.loadReply(context.query)),
  });

  function loadBody(parameters: Record<string, string>): Promise<string> {
    const entries = Object.keys(route.querySchema.fields).map((name) => [name, parameters[name]]);
    const query = validateInput(route.querySchema, Object.fromEntries(entries));
    const ttl = route.getTtlMinutes(query) * MS_PER_MINUTE;
    return cache.forceFetch(route.formatQuery(query), { context: { query }, ttl });
  }

  return async (context) => {
    // The app sends canonical query strings. One that equals a cache key needs no validation.
    const { url } = context.req;
    const cachedBody = cache.get(url.slice(url.indexOf('?') + 1));
    const body = cachedBody ?? (await loadBody(context.req.query()));
    return context.body(body, 200, { 'Content-Type': 'application/json' });
  };
}
