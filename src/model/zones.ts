import { MS_PER_DAY, MS_PER_MINUTE, type Instant, type LocalDateTime } from './dates';

/** `offsets[i]` (minutes east of UTC) applies until `transitions[i]` (minutes since the epoch). */
export interface ZoneRules {
  offsets: readonly number[];
  transitions: readonly number[];
}

function getOffsetMs(instant: Instant, { offsets, transitions }: ZoneRules): number {
  const epochMinute = instant / MS_PER_MINUTE;
  let index = 0;
  while (epochMinute >= (transitions[index] ?? Infinity)) index += 1;
  return (offsets[index] ?? 0) * MS_PER_MINUTE;
}

/** Returns no instant for a time that the clocks skip and two, ascending, for one they repeat. */
export function resolveLocalTime(local: LocalDateTime, rules: ZoneRules): Instant[] {
  const wallClockMs = Date.parse(`${local}:00Z`);
  const offsetBefore = getOffsetMs(wallClockMs - MS_PER_DAY, rules);
  const offsetAfter = getOffsetMs(wallClockMs + MS_PER_DAY, rules);
  if (offsetBefore === offsetAfter) return [wallClockMs - offsetBefore];
  return [offsetBefore, offsetAfter]
    .filter((offset) => getOffsetMs(wallClockMs - offset, rules) === offset)
    .map((offset) => wallClockMs - offset);
}

/** Takes the first of a repeated time, and moves a skipped time forward by the length of the gap. */
export function resolveLocalTimeLeniently(local: LocalDateTime, rules: ZoneRules): Instant {
  const [firstInstant] = resolveLocalTime(local, rules);
  if (firstInstant !== undefined) return firstInstant;
  const wallClockMs = Date.parse(`${local}:00Z`);
  return wallClockMs - getOffsetMs(wallClockMs - MS_PER_DAY, rules);
}

export function getWallClock(instant: Instant, rules: ZoneRules): LocalDateTime {
  return new Date(instant + getOffsetMs(instant, rules)).toISOString().slice(0, 16);
}
