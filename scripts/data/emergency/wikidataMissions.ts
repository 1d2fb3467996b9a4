import { groupBy } from '../../../src/model/collections';
import type { Mission, MissionKind } from '../../../src/reference/emergency/missions';
import { findCountry } from '../../../src/reference/places/countries';
import { readCsv } from '../files';
import { isWithin, listAirportCities, mergeDistricts, type City } from './cities';
import { toInternationalNumber } from './phoneNumbers';

type WikidataRow = Record<
  'sending' | 'host' | 'type' | 'city' | 'phone' | 'website' | 'lat' | 'lon' | 'also_covers',
  string
>;

/** `sender` serves `country` from its missions in `host`. */
export interface Accreditation {
  sender: string;
  host: string;
  country: string;
}

interface MissionTable {
  missions: Mission[];
  accreditations: Accreditation[];
}

/** Wikidata files a mission in one of these territories under the sovereign state. */
const TERRITORIES: Record<string, string[]> = {
  CN: ['MO', 'HK'],
  DK: ['FO', 'GL'],
  FR: ['GF', 'GP', 'MQ', 'NC', 'PF', 'RE', 'YT'],
  NL: ['AW', 'CW', 'SX'],
  US: ['GU', 'MP', 'PR'],
};
const TERRITORY_RADIUS_KM = 35;
/** A mission further than this from every airport of its host has the wrong host or position. */
const MAX_AIRPORT_DISTANCE_KM = 700;

export function classifyMission(title: string): MissionKind {
  if (/honorary/i.test(title)) return 'H';
  if (/consular agen/i.test(title)) return 'A';
  if (/de facto/i.test(title)) return 'O';
  if (/consul|assistant high/i.test(title)) return 'C';
  if (/high commission/i.test(title)) return 'K';
  return /embassy|nunciature/i.test(title) ? 'E' : 'O';
}

export function isEmbassy({ kind }: Pick<Mission, 'kind'>): boolean {
  return kind === 'E' || kind === 'K';
}

function findTerritory(host: string, { city, coordinates }: City): string | undefined {
  return TERRITORIES[host]?.find((territory) =>
    listAirportCities(territory).some(
      (airport) =>
        isWithin(TERRITORY_RADIUS_KM, airport.coordinates, coordinates) ||
        (!coordinates && airport.city === city),
    ),
  );
}

function isInsideHost({ host, coordinates }: Mission): boolean {
  const airports = listAirportCities(host);
  if (!coordinates || airports.length === 0) return true;
  return airports.some((airport) =>
    isWithin(MAX_AIRPORT_DISTANCE_KM, airport.coordinates, coordinates),
  );
}

function toMission(row: WikidataRow): Mission {
  const city = {
    city: row.city,
    coordinates: row.lat ? { lat: Number(row.lat), lon: Number(row.lon) } : undefined,
  };
  const host = findTerritory(row.host, city) ?? row.host;
  return {
    ...city,
    sender: row.sending,
    host,
    kind: classifyMission(row.type),
    source: 'wikidata',
    website: /^https?:\/\/[^\s|]+/.exec(row.website)?.[0],
    phone: toInternationalNumber(row.phone, host),
  };
}

export function readWikidataMissions(embassyDirectory: string): MissionTable {
  const rows = readCsv<keyof WikidataRow>(embassyDirectory, 'missions-wikidata.csv').filter(
    ({ sending, host, type }) =>
      sending !== host && findCountry(sending) && findCountry(host) && type !== 'permanent mission',
  );
  const missionsByHost = groupBy(rows.map(toMission).filter(isInsideHost), ({ host }) => host);
  return {
    missions: [...missionsByHost].flatMap(([host, missions]) => mergeDistricts(host, missions)),
    accreditations: rows.flatMap(({ sending, host, also_covers }) =>
      also_covers.split('|').map((country) => ({ sender: sending, host, country })),
    ),
  };
}
