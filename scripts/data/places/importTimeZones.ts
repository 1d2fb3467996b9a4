import moment from 'moment-timezone';
import { groupBy } from '../../../src/model/collections';
import { MS_PER_MINUTE } from '../../../src/model/dates';
import type { TimeZoneRecord } from '../../../src/reference/places/timeZones';
import { writeDataset } from '../files';

const RANGE_START = Date.UTC(2015, 0, 1);
const RANGE_END = Date.UTC(2038, 0, 1);

function extractRules(zoneName: string): [offsets: number[], transitions: number[]] {
  const zone = moment.tz.zone(zoneName);
  if (!zone) throw new Error(`moment-timezone has no zone named ${zoneName}`);
  const transitions = zone.untils.filter((instant) => instant > RANGE_START && instant < RANGE_END);
  // moment-timezone counts minutes west of UTC.
  const offsets = [RANGE_START, ...transitions].map((instant) => -zone.utcOffset(instant));
  return [offsets, transitions.map((instant) => instant / MS_PER_MINUTE)];
}

export function importTimeZones(): void {
  const namesByRules = groupBy(moment.tz.names(), (name) => JSON.stringify(extractRules(name)));
  writeDataset('places/timeZones.json', {
    title: 'Time zones',
    sources: [
      {
        name: `IANA time zone database ${moment.tz.dataVersion}, through moment-timezone`,
        url: 'https://github.com/moment/moment-timezone',
        licence: 'MIT',
        dataDate: '2026-10-29',
      },
    ],
    records: [...namesByRules.values()].map((names): TimeZoneRecord => [
      names,
      ...extractRules(names[0] ?? ''),
    ]),
  });
}
