import { removeDuplicates } from '../../../src/model/collections';
import {
  CONTROLLED_MEDICINES_CITATION,
  type CountryMedicationRules,
  type MedicationRule,
  type RuleEffect,
} from '../../../src/reference/health/medicationRules';
import { ADVICE_SOURCES, getChapterText, toAdvicePage, type Advice } from '../advice';
import { readCsv, readJson, writeDataset } from '../files';

type RuleColumn =
  | 'country'
  | 'publisher'
  | 'effect'
  | 'targets'
  | 'maxSupplyDays'
  | 'exemptsAirside'
  | 'keyword'
  | 'text';
type RuleRow = Record<RuleColumn, string>;

interface Excerpt {
  text: string;
  url: string;
  readAt: string;
  copyDate: string;
}

interface MedicationSource {
  countries: Record<string, { authority?: { url: string }; excerpts: Excerpt[] }>;
}

/** medication.json holds only selected paragraphs, so the whole health chapter is searched too. */
function readHealthExcerpts(sourceDirectory: string, { publisher, country }: RuleRow): Excerpt[] {
  const readAt = `advice/${publisher}/${country}.json`;
  const { health, copyDate } = readJson<Advice>(sourceDirectory, `entry/${readAt}`);
  return health ? [{ text: getChapterText(health), url: health.url, readAt, copyDate }] : [];
}

/** Takes the link and date from the excerpt that holds `keyword`, so a withdrawn rule fails here. */
function buildRule(row: RuleRow, excerpts: Excerpt[]): MedicationRule {
  const excerpt = excerpts.find(
    ({ readAt, text }) =>
      readAt.startsWith(`advice/${row.publisher}/`) && text.includes(row.keyword),
  );
  if (!excerpt)
    throw new Error(`No ${row.publisher} excerpt for ${row.country} has keyword "${row.keyword}"`);
  return {
    effect: row.effect as RuleEffect,
    targets: row.targets.split(' '),
    text: row.text,
    maxSupplyDays: Number(row.maxSupplyDays) || undefined,
    exemptsAirside: row.exemptsAirside === 'yes' || undefined,
    page: toAdvicePage(excerpt.url, excerpt.copyDate),
  };
}

/** medicationRules.csv is model-labelled: each row restates one excerpt. */
export function importMedicationRules(sourceDirectory: string): void {
  const { countries } = readJson<MedicationSource>(sourceDirectory, 'entry/medication.json');
  const rows = readCsv<RuleColumn>(__dirname, 'medicationRules.csv');
  const countryCodes = removeDuplicates([
    ...Object.keys(countries),
    ...rows.map(({ country }) => country),
  ]).sort();
  const records = countryCodes.map((country): CountryMedicationRules => {
    const { authority, excerpts = [] } = countries[country] ?? {};
    return {
      country,
      authorityUrl: authority?.url,
      rules: rows
        .filter((row) => row.country === country)
        .map((row) => buildRule(row, [...excerpts, ...readHealthExcerpts(sourceDirectory, row)])),
    };
  });
  const { sourceName, sourceUrl } = CONTROLLED_MEDICINES_CITATION;
  writeDataset('health/medicationRules.json', {
    title: 'Rules on medicines (model-labelled from government advice)',
    sources: [
      ...Object.values(ADVICE_SOURCES),
      { name: sourceName, url: sourceUrl, licence: 'Facts only' },
    ],
    records: records.filter(({ authorityUrl, rules }) => authorityUrl || rules.length > 0),
  });
}
