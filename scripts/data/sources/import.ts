import { groupBy } from '../../../src/model/collections';
import { compareStrings } from '../../../src/model/text';
import type { CreditRecord } from '../../../src/reference/credits/credits';
import { listDataFiles, readJson, REFERENCE_DIRECTORY, writeDataset } from '../files';

export const CREDITS_FILE = 'credits/credits.json';

export function collectCredits(): CreditRecord[] {
  const datasets = listDataFiles()
    .filter((file) => file !== CREDITS_FILE)
    .map((file) => readJson<CreditRecord>(REFERENCE_DIRECTORY, file));
  return [...groupBy(datasets, ({ title }) => title)]
    .map(([title, group]) => {
      const sourcesByName = new Map(
        group.flatMap(({ sources }) => sources).map((source) => [source.name, source]),
      );
      return { title, sources: [...sourcesByName.values()] };
    })
    .sort((left, right) => compareStrings(left.title, right.title));
}

/** Reads the other subjects' output. Subjects run in alphabetical order, so this one is last. */
export function importData(): void {
  writeDataset(CREDITS_FILE, {
    title: 'Typeface and icons',
    sources: [
      {
        name: 'DM Sans',
        url: 'https://github.com/googlefonts/dm-fonts',
        licence: 'SIL Open Font License 1.1',
        credit: 'The DM Sans Project Authors',
      },
      {
        name: 'Ionicons, through Expo vector icons',
        url: 'https://github.com/expo/vector-icons',
        licence: 'MIT',
      },
    ],
    records: collectCredits(),
  });
}
