import { createLazy } from '../../model/memoize';
import { normalizeText } from '../../model/text';
import { listCountries, type Country } from './countries';
import { collectRankedMatches } from './rankedSearch';

/** The longest ending that turns a country's name into its nationality, as in "Peruvian". */
const MAX_DEMONYM_SUFFIX_LENGTH = 4;

const getSearchIndex = createLazy(() =>
  listCountries().map((country) => {
    const name = normalizeText(country.name);
    return { country, name, terms: [name, ...country.aliases] };
  }),
);

/** Matches names, aliases, codes and nationalities. An empty query lists every country. */
export function searchCountries(input: string): Country[] {
  const query = normalizeText(input.replace(/\./g, ''));
  return collectRankedMatches(getSearchIndex(), [
    ({ terms }) => terms.includes(query),
    ({ name }) => name.startsWith(query),
    ({ country }) => country.code.toLowerCase() === query,
    ({ terms }) => terms.some((term) => term.startsWith(query) || term.includes(` ${query}`)),
    ({ name }) => query.startsWith(name) && query.length - name.length <= 1,
    ({ name }) => query.startsWith(name) && query.length - name.length <= MAX_DEMONYM_SUFFIX_LENGTH,
  ]).map(({ country }) => country);
}

/** The country that `input` names in full, by its name or an alias. */
export function findCountryByName(input: string): Country | undefined {
  const query = normalizeText(input);
  return getSearchIndex().find(({ terms }) => terms.includes(query))?.country;
}
