import type { Instant } from '../model/dates';

export interface Clock {
  now: () => Instant;
}

export const systemClock: Clock = { now: () => Date.now() };
