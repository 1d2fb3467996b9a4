import type { MiddlewareHandler } from 'hono';
import { LRUCache } from 'lru-cache';
import { MS_PER_DAY, MS_PER_MINUTE, type Instant } from '../../src/model/dates';
import { ApiError } from '../apiError';
import type { ServerDependencies } from '../dependencies';
import { getClientKey } from './clientKey';

const MAX_TRACKED_CLIENT_COUNT = 20_000;

interface CounterWindow {
  count: number;
  endsAt: Instant;
}

function countSecondsRemaining({ endsAt }: CounterWindow, now: Instant): number {
  return Math.ceil((endsAt - now) / 1000);
}

/** Allows each client `limit` requests in a fixed window that starts at its first request. */
export function createClientRateLimit(
  { config, clock }: ServerDependencies,
  { limit, windowMinutes }: { limit: number; windowMinutes: number },
): MiddlewareHandler {
  const windows = new LRUCache<string, CounterWindow>({ max: MAX_TRACKED_CLIENT_COUNT });
  const message = `A client may make ${limit} of these requests in ${windowMinutes} min`;

  return (context, next) => {
    const now = clock.now();
    const clientKey = getClientKey(context, config.TRUSTED_PROXY_COUNT);
    let window = windows.get(clientKey);
    if (!window || now >= window.endsAt) {
      window = { count: 0, endsAt: now + windowMinutes * MS_PER_MINUTE };
      windows.set(clientKey, window);
    }
    if (window.count >= limit)
      throw new ApiError('rateLimited', message, countSecondsRemaining(window, now));
    window.count += 1;
    return next();
  };
}

/** The returned function counts one AI call, and throws once the UTC day's quota is spent. */
export function createDailyAiQuota({ config, clock }: ServerDependencies): () => void {
  let window: CounterWindow = { count: 0, endsAt: 0 };
  const message = 'The server has reached AI_CALLS_PER_DAY';

  return () => {
    const now = clock.now();
    if (now >= window.endsAt) window = { count: 0, endsAt: now - (now % MS_PER_DAY) + MS_PER_DAY };
    if (window.count >= config.AI_CALLS_PER_DAY)
      throw new ApiError('dailyLimitReached', message, countSecondsRemaining(window, now));
    window.count += 1;
  };
}
