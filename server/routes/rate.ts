import type { Handler } from 'hono';
import { formatRateQuery, rateQuerySchema } from '../../api/requests';
import { createCallContext, type ServerDependencies } from '../dependencies';
import { requireUpstream } from '../upstreams/createUpstreams';
import { createCachedHandler } from './cachedHandler';

const TTL_MINUTES = 60;

export function createRateHandler(dependencies: ServerDependencies): Handler {
  return createCachedHandler({
    clock: dependencies.clock,
    querySchema: rateQuerySchema,
    formatQuery: formatRateQuery,
    getTtlMinutes: () => TTL_MINUTES,
    loadReply(query) {
      const fetchRate = requireUpstream(dependencies.upstreams, 'rate');
      return fetchRate(query, createCallContext(dependencies));
    },
  });
}
