import { removeDuplicates } from '../../../src/model/collections';
import { compareStrings, normalizeText } from '../../../src/model/text';
import { AIRPORT_FLAGS, type AirportRecord } from '../../../src/reference/places/airports';
import { readCsv, writeDataset } from '../files';
import {
  CITY_ALIASES,
  CITY_OVERRIDES,
  COUNTRY_OVERRIDES,
  EXTRA_CODES,
  PAGERANK_OVERRIDES,
} from './airportOverrides';

type Column =
  | 'iata'
  | 'name'
  | 'municipality'
  | 'city_served'
  | 'country'
  | 'lat'
  | 'lon'
  | 'type'
  | 'scheduled'
  | 'tz'
  | 'tz_check'
  | 'city_codes'
  | 'pagerank'
  | 'keywords';
type SourceRow = Record<Column, string>;

const SIZE_RANKS: Record<string, number> = {
  large_airport: 3,
  medium_airport: 2,
  small_airport: 1,
};

/** Size comes first, because `pagerank` (0 to 1) reflects old schedules and is often missing. */
function getImportance(row: SourceRow): number {
  const sizeRank = row.scheduled === 'yes' ? (SIZE_RANKS[row.type] ?? 0) : 1;
  return sizeRank * 2 + (PAGERANK_OVERRIDES[row.iata] ?? Number(row.pagerank));
}

function shortenName(name: string): string {
  return name.replace(/ (International )?Airport\b/, '').trim();
}

/** Latin-script words that the name and city do not already contain. */
function buildKeywords(row: SourceRow, displayedText: string): string {
  const knownWords = new Set(
    normalizeText(`${displayedText} ${row.city_codes} airport international air base field`).split(
      /[ |]/,
    ),
  );
  const aliases = CITY_ALIASES[row.city_served] ?? '';
  // Upper-case tokens in the source are ICAO and retired codes.
  const keywords = row.keywords.replace(/\b[A-Z0-9]{2,5}\b/g, '');
  const words = normalizeText(
    `${row.municipality} ${row.city_served} ${aliases} ${keywords}`,
  ).split(' ');
  return removeDuplicates(
    words.filter((word) => /^[a-z]{3,}$/.test(word) && !knownWords.has(word)),
  ).join(' ');
}

function toRecord(row: SourceRow): AirportRecord {
  const name = shortenName(row.name);
  const city = CITY_OVERRIDES[row.iata] ?? (row.city_served || row.municipality || name);
  const otherCodes = [...row.city_codes.split('|'), EXTRA_CODES[row.iata]].filter(
    (code) => code && code !== row.iata,
  );
  const flags = [
    row.type === 'large_airport' ? AIRPORT_FLAGS.large : '',
    row.tz_check === 'disputed' ? AIRPORT_FLAGS.zoneDisputed : '',
  ];
  return [
    row.iata,
    name,
    city,
    COUNTRY_OVERRIDES[row.iata] ?? row.country,
    Number(Number(row.lat).toFixed(2)),
    Number(Number(row.lon).toFixed(2)),
    row.tz,
    flags.join(''),
    otherCodes.join(' '),
    buildKeywords(row, `${name} ${city}`),
  ];
}

export function importAirports(sourceDirectory: string): AirportRecord[] {
  const records = readCsv<Column>(sourceDirectory, 'places/airports/airports.csv')
    .filter((row) => row.scheduled === 'yes' || row.type === 'large_airport')
    .sort(
      (left, right) =>
        getImportance(right) - getImportance(left) || compareStrings(left.iata, right.iata),
    )
    .map(toRecord);
  writeDataset('places/airports.json', {
    title: 'Airports',
    sources: [
      {
        name: 'OurAirports',
        url: 'https://github.com/davidmegginson/ourairports-data',
        licence: 'Public domain',
        dataDate: '2026-08-07',
      },
      {
        name: 'OpenTravelData',
        url: 'https://github.com/opentraveldata/opentraveldata',
        licence: 'CC BY 4.0',
        credit: 'Adapted from OpenTravelData',
        dataDate: '2026-08',
      },
      {
        name: 'airportsdata',
        url: 'https://github.com/mborsetti/airportsdata',
        licence: 'MIT',
        credit: 'Time zones checked against boundaries by OpenStreetMap contributors',
        dataDate: '2026-08',
      },
    ],
    records,
  });
  return records;
}
