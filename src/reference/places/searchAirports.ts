import { createLazy } from '../../model/memoize';
import { normalizeText } from '../../model/text';
import { decodeAirport, listAirportRecords, type Airport, type AirportRecord } from './airports';
import { getCountryName } from './countries';
import { collectRankedMatches } from './rankedSearch';
import { findCountryByName } from './searchCountries';

const RESULT_LIMIT = 12;
const IGNORED_WORDS = / (airport|international|intl)\b/g;

interface IndexEntry {
  record: AirportRecord;
  iata: string;
  countryCode: string;
  cityCodes: string;
  /** Normalized words, city first, with a space before and after each. */
  text: string;
}

/** Normalizes the table in one call, because each `normalize` call crosses into native code. */
const getAirportSearchIndex = createLazy((): IndexEntry[] => {
  const records = listAirportRecords();
  const table = records.map(
    ([iata, name, city, countryCode, , , , , cityCodes, keywords]) =>
      `${city} \t ${name} ${keywords} ${iata} ${cityCodes} ${getCountryName(countryCode)}`,
  );
  const lines = normalizeText(table.join('\n')).split('\n');
  return records.map((record, index) => {
    const [iata, , , countryCode, , , , , cityCodes] = record;
    return { record, iata, countryCode, cityCodes, text: ` ${lines[index]} ` };
  });
});

/** Matches codes, cities, names and countries. An empty query lists the largest airports. */
export function searchAirports(input: string): Airport[] {
  const query = normalizeText(input).replace(IGNORED_WORDS, '');
  if (query === '') return listAirportRecords().slice(0, RESULT_LIMIT).map(decodeAirport);

  const code = query.length === 3 ? query.toUpperCase() : undefined;
  const namedCountry = findCountryByName(query)?.code;
  const [wordPrefix, wholeWords, wholeCity] = [` ${query}`, ` ${query} `, ` ${query} \t`];
  const [firstPrefix = '', ...otherPrefixes] = query.split(/\s+/).map((word) => ` ${word}`);
  const candidates = getAirportSearchIndex().filter(
    ({ text, countryCode }) => text.includes(firstPrefix) || countryCode === namedCountry,
  );

  return collectRankedMatches(
    candidates,
    [
      ({ iata }) => iata === code,
      ({ cityCodes }) => code !== undefined && cityCodes.includes(code),
      ({ text }) => text.startsWith(wholeCity),
      ({ countryCode }) => countryCode === namedCountry,
      ({ text }) => query.length > 3 && text.includes(wholeWords),
      ({ text }) => text.startsWith(wordPrefix),
      ({ text }) => otherPrefixes.every((prefix) => text.includes(prefix)),
    ],
    RESULT_LIMIT,
  ).map(({ record }) => decodeAirport(record));
}
