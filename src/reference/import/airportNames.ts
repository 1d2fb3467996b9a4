import { createLazy, memoizeByIdentity } from '../../model/memoize';
import { normalizeText } from '../../model/text';
import type { Dataset } from '../dataset';
import { AIRPORT_FLAGS, listAirportRecords, type AirportRecord } from '../places/airports';
import { findCountry } from '../places/countries';
import { listFormerAirportRecords } from './formerAirports';

type AliasRecord = [codes: string[], normalizedNames: string[]];

export interface IndexedAirport {
  iata: string;
  record: AirportRecord;
  /** The position in descending order of importance. */
  rank: number;
  /** The last year of service. Undefined for an airport that is in use. */
  lastYear: number | undefined;
}

interface AirportNameIndex {
  byCode: Map<string, IndexedAirport>;
  /** Keyed by normalized city, airport name or alias. */
  byName: Map<string, IndexedAirport[]>;
}

const listAliasRecords = createLazy((): AliasRecord[] => {
  const dataset: Dataset<AliasRecord> = require('./airportAliases.json');
  return dataset.records;
});

export const getAirportNameIndex = createLazy((): AirportNameIndex => {
  const lastYears = new Map(listFormerAirportRecords());
  const records = [...listAirportRecords(), ...lastYears.keys()];
  // One call for the whole table, because each `normalize` call crosses into native code.
  const rows = normalizeText(records.map(([, name, city]) => `${city}\t${name}`).join('\n'));
  const index: AirportNameIndex = { byCode: new Map(), byName: new Map() };

  function addName(name: string, airport: IndexedAirport | undefined): void {
    const airports = index.byName.get(name) ?? [];
    if (airport && !airports.includes(airport)) index.byName.set(name, [...airports, airport]);
  }

  const cells = rows.split(/ ?[\t\n] ?/);
  records.forEach((record, rank) => {
    const [iata, , , , , , , flags] = record;
    const [city = '', name = ''] = cells.slice(rank * 2, rank * 2 + 2);
    const airport = { iata, record, rank, lastYear: lastYears.get(record) };
    index.byCode.set(iata, airport);
    addName(city, airport);
    addName(name, airport);
    // "Heathrow" for "London Heathrow".
    if (flags.includes(AIRPORT_FLAGS.large) && name.startsWith(`${city} `))
      addName(name.slice(city.length + 1), airport);
  });
  for (const [codes, names] of listAliasRecords()) {
    for (const name of names) codes.forEach((code) => addName(name, index.byCode.get(code)));
  }
  return index;
});

/** Every normalized word that can describe the airport: its code, names, city and country. */
export const getDescriptionWords = memoizeByIdentity(({ record }: IndexedAirport): Set<string> => {
  const [iata, name, city, countryCode, , , , , , keywords] = record;
  const country = findCountry(countryCode);
  const aliases = listAliasRecords().flatMap(([codes, names]) =>
    codes.includes(iata) ? names : [],
  );
  const terms = [iata, name, city, keywords, aliases, countryCode, country?.name, country?.aliases];
  return new Set(normalizeText(terms.flat().join(' ')).split(' '));
});
