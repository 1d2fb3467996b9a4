import { createLazy } from '../../model/memoize';
import { formatList } from '../../model/text';
import type { Dataset } from '../dataset';

export const COUNTRY_FLAGS = { schengen: 'S', euMember: 'E' } as const;

export type CountryRecord = [
  code: string,
  name: string,
  currency: string,
  flags: string,
  parentCode: string,
  aliases: string[],
];

export interface Country {
  /** ISO 3166-1 alpha-2, plus XK for Kosovo. */
  code: string;
  name: string;
  currency: string;
  isSchengen: boolean;
  isEuMember: boolean;
  /** The country whose immigration area this territory is inside: US for Puerto Rico. */
  parentCode?: string;
  /** Normalized search terms. */
  aliases: string[];
}

export const listCountries = createLazy((): Country[] => {
  const dataset: Dataset<CountryRecord> = require('./countries.json');
  return dataset.records.map(([code, name, currency, flags, parentCode, aliases]) => ({
    code,
    name,
    currency,
    isSchengen: flags.includes(COUNTRY_FLAGS.schengen),
    isEuMember: flags.includes(COUNTRY_FLAGS.euMember),
    parentCode: parentCode || undefined,
    aliases,
  }));
});

const getCountriesByCode = createLazy(
  () => new Map(listCountries().map((country) => [country.code, country])),
);

export function findCountry(code: string): Country | undefined {
  return getCountriesByCode().get(code);
}

export function getCountryName(code: string): string {
  return findCountry(code)?.name ?? code;
}

const NAMES_WITH_ARTICLE =
  /^(United |Bahamas|Gambia|Maldives|Netherlands|Philippines|Seychelles|Comoros|Isle |DR |Caribbean |Vatican)|Republic|Islands$|Territor/;

/** The name as it reads inside a sentence: "the United Kingdom", "Japan". */
export function getCountryNameInSentence(code: string): string {
  const name = getCountryName(code);
  return NAMES_WITH_ARTICLE.test(name) ? `the ${name}` : name;
}

/** "Japan and the United States" */
export function formatCountryList(countryCodes: readonly string[]): string {
  return formatList(countryCodes.map(getCountryNameInSentence));
}
