import { capitalizeFirst, normalizeText } from '../../../src/model/text';

/** Abbreviations and operator's terms that mean nothing to a traveller. */
const NOISE_WORDS =
  /\b(intl|int|rgnl|muni|wbas|wso|wsfo|aws|amo|auto?|rcs|cs|obsy?|met|stasiun|meteorologi|klimatologi|geofisika|bolge|kelas i+)\b| a$| \d+ [nesw]{1,3}$/g;
const AIRPORT_WORDS = /\b(ap|apt|arpt|aero|aerop)\b/g;
const MIN_SUFFIX_LENGTH = 4;

/** "SAN_FRANCISCO_INTL_AP" gives "San Francisco Airport", and "MADRIDGETAFE" "Madrid Getafe". */
export function formatWmoStationName(rawName: string, city: string): string {
  const name = rawName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_\-/().,]+/g, ' ')
    .toLowerCase()
    .trim()
    .replace(NOISE_WORDS, '')
    .replace(AIRPORT_WORDS, 'airport');
  const cityWords = normalizeText(city);
  const cityPrefix = cityWords.replaceAll(' ', '');
  const suffix = name.slice(cityPrefix.length);
  const startsWithCity =
    name.startsWith(cityPrefix) && !new RegExp(`^\\w{1,${MIN_SUFFIX_LENGTH - 1}}\\b`).test(suffix);
  const words = (startsWithCity ? `${cityWords} ${suffix}` : name).split(' ').filter(Boolean);
  return words.map(capitalizeFirst).join(' ') || city;
}

/** "Climate of Sydney" and "Sydney, Nova Scotia" both give "Sydney". */
export function formatArticleTitle(title: string): string {
  return title.replace(/^(Climate|Geography) of (the )?/, '').replace(/(,| \().*$/, '');
}
