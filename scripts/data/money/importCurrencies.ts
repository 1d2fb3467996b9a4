import currencyData from 'cldr-core/supplemental/currencyData.json';
import { currencies } from 'countries-list/currencies';
import type { CurrencyRecord } from '../../../src/reference/money/currencies';
import { listCountries } from '../../../src/reference/places/countries';
import { writeDataset } from '../files';

const { fractions } = currencyData.supplemental.currencyData;
const CLDR_FRACTIONS: Record<string, { _digits: string } | undefined> = fractions;

/** Legal tender that is not the first currency of any country. */
const SECONDARY_CURRENCIES = ['LSL'];

/** The som sign (U+20C0) is missing from most phones' fonts. */
const SYMBOL_OVERRIDES: Record<string, string> = { KGS: '', PEN: 'S/' };

export function importCurrencies(): void {
  const codes = [...listCountries().map(({ currency }) => currency), ...SECONDARY_CURRENCIES];
  const records = Object.entries(currencies)
    .filter(([code]) => codes.includes(code))
    .map(([code, { name, symbol }]): CurrencyRecord => {
      const { _digits: digits } = CLDR_FRACTIONS[code] ?? fractions.DEFAULT;
      return [
        code,
        name,
        SYMBOL_OVERRIDES[code] ?? (symbol === code ? '' : symbol),
        Number(digits),
      ];
    });
  writeDataset('money/currencies.json', {
    title: 'Currencies',
    sources: [
      {
        name: 'Unicode CLDR 49 (decimal places in everyday use)',
        url: 'https://github.com/unicode-cldr/cldr-json',
        licence: 'Unicode-3.0',
        credit: 'Copyright © Unicode, Inc.',
        dataDate: '2026-10-22',
      },
      {
        name: 'countries-list (names and symbols)',
        url: 'https://github.com/annexare/Countries',
        licence: 'MIT',
        dataDate: '2026-07-14',
      },
    ],
    records,
  });
}
