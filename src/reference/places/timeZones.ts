import type { Instant, LocalDateTime } from '../../model/dates';
import { createLazy } from '../../model/memoize';
import {
  getWallClock,
  resolveLocalTime,
  resolveLocalTimeLeniently,
  type ZoneRules,
} from '../../model/zones';
import type { Dataset } from '../dataset';

export type TimeZoneRecord = [names: string[], offsets: number[], transitions: number[]];

/** The rules are bundled (2015 to 2037), because the copy on a phone is often out of date. */
const getRulesByZone = createLazy(() => {
  const dataset: Dataset<TimeZoneRecord> = require('./timeZones.json');
  return new Map<string, ZoneRules>(
    dataset.records.flatMap(([names, offsets, transitions]) =>
      names.map((name) => [name, { offsets, transitions }] as const),
    ),
  );
});

function getZoneRules(zone: string): ZoneRules {
  const rules = getRulesByZone().get(zone);
  if (!rules) throw new Error(`Unknown IANA time zone: ${zone}`);
  return rules;
}

export function isKnownZone(zone: string): boolean {
  return getRulesByZone().has(zone);
}

/** Every instant that `local` can mean: none in a daylight-saving gap, two in an overlap. */
export function listInstants(local: LocalDateTime, zone: string): Instant[] {
  return resolveLocalTime(local, getZoneRules(zone));
}

export function toInstant(local: LocalDateTime, zone: string): Instant {
  return resolveLocalTimeLeniently(local, getZoneRules(zone));
}

export function toLocalDateTime(instant: Instant, zone: string): LocalDateTime {
  return getWallClock(instant, getZoneRules(zone));
}
