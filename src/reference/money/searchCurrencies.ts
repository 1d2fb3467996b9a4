import { createLazy } from '../../model/memoize';
import { normalizeText } from '../../model/text';
import { collectRankedMatches } from '../places/rankedSearch';
import { findCountryByName, searchCountries } from '../places/searchCountries';
import { listCurrencies, type Currency } from './currencies';

/** Listed first, so that "dollar" and "pound" lead with the likeliest ones. */
const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'AUD', 'CAD', 'CHF', 'CNY', 'INR', 'MXN'];

const ALIASES: Record<string, string> = { GBP: 'pound sterling', CNY: 'renminbi rmb' };

function getRank({ code }: Currency): number {
  return COMMON_CODES.includes(code) ? COMMON_CODES.indexOf(code) : COMMON_CODES.length;
}

const getSearchIndex = createLazy(() =>
  [...listCurrencies()]
    .sort((left, right) => getRank(left) - getRank(right))
    .map((currency) => ({
      currency,
      code: currency.code.toLowerCase(),
      // The plural also matches every prefix of the singular.
      terms: ` ${normalizeText(currency.name)}s ${ALIASES[currency.code] ?? ''}`,
    })),
);

/** Matches codes, names, symbols and countries. An empty query lists every currency. */
export function searchCurrencies(input: string): Currency[] {
  const symbol = input.trim();
  const query = normalizeText(input) || symbol;
  if (query === '') return getSearchIndex().map(({ currency }) => currency);
  const namedCountry = findCountryByName(input);
  const countryCurrencies = /\w/.test(query)
    ? searchCountries(input).map(({ currency }) => currency)
    : [];
  return collectRankedMatches(getSearchIndex(), [
    ({ code }) => code === query,
    ({ currency }) => currency.code === namedCountry?.currency,
    ({ code, terms }) => code.startsWith(query) || terms.includes(` ${query}`),
    ({ currency }) => currency.symbol === symbol,
    ({ currency }) => countryCurrencies.includes(currency.code),
  ]).map(({ currency }) => currency);
}
