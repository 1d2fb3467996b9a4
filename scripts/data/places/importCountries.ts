import currencyData from 'cldr-core/supplemental/currencyData.json';
import territoryContainment from 'cldr-core/supplemental/territoryContainment.json';
import territoryNames from 'cldr-localenames-full/main/en/territories.json';
import { getCountryDataList, type ICountryData } from 'countries-list';
import { removeDuplicates } from '../../../src/model/collections';
import { compareStrings, normalizeText } from '../../../src/model/text';
import { COUNTRY_FLAGS, type CountryRecord } from '../../../src/reference/places/countries';
import { readCsv, writeDataset } from '../files';
import { EXTRA_ALIASES, NAME_OVERRIDES, PARENT_COUNTRIES } from './countryOverrides';

type CurrencyPeriods = Record<
  string,
  { _from?: string; _to?: string; _tender?: string } | undefined
>[];

const CLDR_NAMES: Record<string, string> = territoryNames.main.en.localeDisplayNames.territories;
const CLDR_CURRENCIES: Record<string, CurrencyPeriods> =
  currencyData.supplemental.currencyData.region;
const EU_MEMBERS: string[] = territoryContainment.supplemental.territoryContainment.EU._contains;

function findCurrentCurrency(countryCode: string): string {
  const periods = (CLDR_CURRENCIES[countryCode] ?? []).flatMap((period) => Object.entries(period));
  return periods.find(([, period]) => !period?._to && period?._tender !== 'false')?.[0] ?? '';
}

function listAliases(country: ICountryData, name: string): string[] {
  const code = country.iso2;
  const candidates = [
    country.name,
    country.native,
    CLDR_NAMES[code],
    CLDR_NAMES[`${code}-alt-short`],
    CLDR_NAMES[`${code}-alt-variant`],
    ...(country.alias ?? []),
    ...(EXTRA_ALIASES[code]?.split('|') ?? []),
  ];
  return removeDuplicates(candidates.map((alias) => normalizeText(alias ?? ''))).filter(
    (alias) => alias !== '' && alias !== normalizeText(name),
  );
}

export function importCountries(sourceDirectory: string): void {
  const schengenCodes = readCsv<'country' | 'schengen'>(
    sourceDirectory,
    'places/countries/schengen.csv',
  )
    .filter(({ schengen }) => schengen === 'member' || schengen === 'part_of_member')
    .map(({ country }) => country);
  const records = getCountryDataList().map((country): CountryRecord => {
    const code = country.iso2;
    const name = NAME_OVERRIDES[code] ?? CLDR_NAMES[code] ?? country.name;
    const flags = [
      schengenCodes.includes(code) ? COUNTRY_FLAGS.schengen : '',
      EU_MEMBERS.includes(code) ? COUNTRY_FLAGS.euMember : '',
    ];
    return [
      code,
      name,
      findCurrentCurrency(code),
      flags.join(''),
      PARENT_COUNTRIES[code] ?? '',
      listAliases(country, name),
    ];
  });
  writeDataset('places/countries.json', {
    title: 'Countries and territories',
    sources: [
      {
        name: 'Unicode CLDR 49',
        url: 'https://github.com/unicode-cldr/cldr-json',
        licence: 'Unicode-3.0',
        credit: 'Copyright © Unicode, Inc.',
        dataDate: '2026-10-22',
      },
      {
        name: 'countries-list',
        url: 'https://github.com/annexare/Countries',
        licence: 'MIT',
        dataDate: '2026-07-14',
      },
      {
        name: 'Canadian and UK travel advice (Schengen membership)',
        url: 'https://github.com/marcolussetti/travel-advisories',
        licence: 'Facts only',
        dataDate: '2026-08-22',
      },
    ],
    records: records.sort((left, right) =>
      compareStrings(normalizeText(left[1]), normalizeText(right[1])),
    ),
  });
}
