import { groupBy, removeDuplicates } from '../../model/collections';
import { createLazy } from '../../model/memoize';
import { normalizeText } from '../../model/text';
import type { Dataset } from '../dataset';

/** Classes that many countries control. */
const CONTROLLED_CLASSES = [
  'opioid',
  'stimulant',
  'sedative',
  'cannabinoid',
  'decongestant',
  'gabapentinoid',
  'anabolic',
  'dissociative',
] as const;
/** The other classes are restricted only where a country's own rule names them. */
export const SUBSTANCE_CLASSES = [
  ...CONTROLLED_CLASSES,
  'psychiatric',
  'sexHormone',
  'erectile',
  'skin',
  'other',
] as const;
type SubstanceClass = (typeof SUBSTANCE_CLASSES)[number];

export type SubstanceRecord = [name: string, substanceClass: SubstanceClass, aliases: string[]];

export interface Substance {
  name: string;
  substanceClass: SubstanceClass;
  isControlled: boolean;
}

const MAX_WORDS_PER_NAME = 4;

/** Gives one key to the spellings of a name: "co-codamol" and "cocodamol", "morfina" and "morphine". */
function toSpellingKey(words: readonly string[]): string {
  return words
    .join('')
    .replace(/ph/g, 'f')
    .replace(/th/g, 't')
    .replace(/y/g, 'i')
    .replace(/k/g, 'c')
    .replace(/([a-z])\1/g, '$1')
    .replace(/(.{6})[aeo]$/, '$1');
}

/** Separates a dose that is typed with no space: "adderall20mg". */
function splitWords(text: string): string[] {
  const words: string[] = normalizeText(text).match(/[a-z]+|\d+/g) ?? [];
  return words.filter((word) => word !== 'and');
}

const getSubstancesByKey = createLazy(() => {
  const dataset: Dataset<SubstanceRecord> = require('./substances.json');
  const entries = dataset.records.flatMap(([name, substanceClass, aliases]) => {
    const isControlled = CONTROLLED_CLASSES.some((controlled) => controlled === substanceClass);
    const substance: Substance = { name, substanceClass, isControlled };
    return [name, ...aliases].map((alias) => ({ alias, substance }));
  });
  return groupBy(entries, ({ alias }) => toSpellingKey(splitWords(alias)));
});

/** Matches whole words only. An empty result means "not in our table", never "allowed". */
export function matchSubstances(medicineName: string): Substance[] {
  const words = splitWords(medicineName);
  const keys = words.flatMap((_, start) =>
    words
      .slice(start, start + MAX_WORDS_PER_NAME)
      .map((__, index, phrase) => toSpellingKey(phrase.slice(0, index + 1))),
  );
  const matches = keys.flatMap((key) => getSubstancesByKey().get(key) ?? []);
  return removeDuplicates(matches.map(({ substance }) => substance));
}
