import type { Coordinates } from '../../model/geo';
import { createLazy, memoizeByIdentity } from '../../model/memoize';
import type { Dataset } from '../dataset';

export const AIRPORT_FLAGS = { large: 'L', zoneDisputed: 'D' } as const;

/** No open source publishes minimum connection times, so these are our own estimates. */
const MIN_CONNECT_MINUTES = { largeAirport: 60, otherAirport: 45 };

/** Codes in use for an airport that the data files under another code. */
const CODE_ALIASES: Record<string, string> = { DJT: 'PBI' };

export type AirportRecord = [
  iata: string,
  name: string,
  city: string,
  countryCode: string,
  lat: number,
  lon: number,
  tz: string,
  flags: string,
  cityCodes: string,
  keywords: string,
];

export interface Airport extends Coordinates {
  iata: string;
  /** Without the word "Airport": "London Heathrow". */
  name: string;
  city: string;
  countryCode: string;
  /** IANA time zone. */
  tz: string;
  /** True where the sources disagree on `tz`. */
  isZoneDisputed: boolean;
  isLarge: boolean;
  minConnectMinutes: number;
}

/** In descending order of importance. */
export const listAirportRecords = createLazy((): AirportRecord[] => {
  const dataset: Dataset<AirportRecord> = require('./airports.json');
  return dataset.records;
});

export const decodeAirport = memoizeByIdentity(
  ([iata, name, city, countryCode, lat, lon, tz, flags]: AirportRecord): Airport => {
    const isLarge = flags.includes(AIRPORT_FLAGS.large);
    return {
      iata,
      name,
      city,
      countryCode,
      lat,
      lon,
      tz,
      isZoneDisputed: flags.includes(AIRPORT_FLAGS.zoneDisputed),
      isLarge,
      minConnectMinutes: isLarge
        ? MIN_CONNECT_MINUTES.largeAirport
        : MIN_CONNECT_MINUTES.otherAirport,
    };
  },
);

const getRecordsByCode = createLazy(
  () => new Map(listAirportRecords().map((record) => [record[0], record])),
);

/** In descending order of importance. */
export const listAirports = createLazy((): Airport[] => listAirportRecords().map(decodeAirport));

export function findAirport(iata: string): Airport | undefined {
  const record = getRecordsByCode().get(CODE_ALIASES[iata] ?? iata);
  return record && decodeAirport(record);
}

export function getCityName(iata: string): string {
  return findAirport(iata)?.city ?? iata;
}
