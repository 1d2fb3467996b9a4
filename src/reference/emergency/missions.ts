import type { Coordinates } from '../../model/geo';
import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export const MISSION_KIND_LABELS = {
  E: 'Embassy',
  K: 'High commission',
  O: 'Representative office',
  C: 'Consulate',
  H: 'Honorary consulate',
  A: 'Consular agency',
} as const;
export type MissionKind = keyof typeof MISSION_KIND_LABELS;

/** An entry that names no source is from Wikidata. */
export const MISSION_SOURCES = {
  wikidata: { name: 'Wikidata', dataDate: '2022-11-16' },
  cia: { name: 'CIA World Factbook', dataDate: '2026-01' },
  us: { name: 'US Department of State', dataDate: '2025-08-14' },
  au: { name: 'Smartraveller', dataDate: '2025-08-15' },
} as const;
export type MissionSource = keyof typeof MISSION_SOURCES;

export const FIELD_SEPARATOR = '|';
export const WEBSITE_PLACEHOLDER = '*';
/** Coordinates are stored as integers, which take half the space of fractions in bytecode. */
export const COORDINATE_SCALE = 100;

/**
 * The missions in one city. An entry is `<sender><kind>|website|phone|source|address|afterHoursPhone`
 * without trailing empty fields. A website that is not a URL fills the sender's website pattern.
 */
export type CityRecord = [host: string, city: string, position: number[], entries: string[]];
type WebsitePatternRecord = [sender: string, pattern: string];
/** Space-separated senders that have no mission in `country`, by the host that serves it. */
export type AccreditationRecord = [country: string, sendersByHost: Record<string, string>];

export interface Mission {
  sender: string;
  host: string;
  kind: MissionKind;
  /** Empty when the source names none. */
  city: string;
  /** Of the city, not of the building. */
  coordinates?: Coordinates;
  source: MissionSource;
  website?: string;
  phone?: string;
  address?: string;
  afterHoursPhone?: string;
}

const listCityRecords = createLazy(() => {
  const dataset: Dataset<CityRecord> = require('./missions.json');
  return dataset.records;
});

const getWebsitePatterns = createLazy(() => {
  const dataset: Dataset<WebsitePatternRecord> = require('./missionWebsites.json');
  return new Map(dataset.records);
});

const getAccreditations = createLazy(() => {
  const dataset: Dataset<AccreditationRecord> = require('./accreditations.json');
  return new Map(dataset.records);
});

function expandWebsite(sender: string, website: string): string | undefined {
  if (/^https?:/.test(website)) return website;
  return getWebsitePatterns().get(sender)?.split(WEBSITE_PLACEHOLDER).join(website);
}

function decodeMission([host, city, [lat, lon]]: CityRecord, entry: string): Mission {
  const [key = '', website, phone, source, address, afterHoursPhone] = entry.split(FIELD_SEPARATOR);
  const sender = key.slice(0, 2);
  return {
    sender,
    host,
    kind: key.slice(2) as MissionKind,
    city,
    coordinates:
      lat === undefined || lon === undefined
        ? undefined
        : { lat: lat / COORDINATE_SCALE, lon: lon / COORDINATE_SCALE },
    source: (source ?? 'wikidata') as MissionSource,
    website: website ? expandWebsite(sender, website) : undefined,
    phone: phone || undefined,
    address: address || undefined,
    afterHoursPhone,
  };
}

/** The table is incomplete: an empty result never means that there is no mission. */
export function listMissions(sender: string, host: string): Mission[] {
  return listCityRecords()
    .filter((record) => record[0] === host)
    .flatMap((record) =>
      record[3]
        .filter((entry) => entry.startsWith(sender))
        .map((entry) => decodeMission(record, entry)),
    );
}

/** Other countries whose missions of `sender` also serve `countryCode`. */
export function listServingHosts(sender: string, countryCode: string): string[] {
  return Object.entries(getAccreditations().get(countryCode) ?? {})
    .filter(([, senders]) => senders.includes(sender))
    .map(([host]) => host);
}
