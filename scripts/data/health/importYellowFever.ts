import { compareStrings } from '../../../src/model/text';
import type { YellowFeverRule } from '../../../src/reference/health/yellowFever';
import { ADVICE_SOURCES, getChapterText, readAdvice, toAdvicePage } from '../advice';
import { readCsv, writeDataset } from '../files';

type RuleTerms = Omit<YellowFeverRule, 'country' | 'hasRisk' | 'page'>;
type HealthColumn = 'country' | 'yellowFeverRisk' | 'yellowFeverCertificate' | 'url' | 'copyDate';

const TERMS_BY_CATEGORY: Record<string, RuleTerms> = {
  'not-required': { scope: 'nobody' },
  'all-travellers': { scope: 'everyone' },
  'from-risk-country': { scope: 'risk' },
  'from-or-via-risk-country': { scope: 'risk', countsTransit: true },
  'not-stated': { scope: 'unstated' },
};

/** Model-labelled from `certificateText`, where it says more than its category. */
const TERMS_BY_COUNTRY: Record<string, RuleTerms> = {
  CO: { scope: 'named', countsTransit: true, namedCountries: ['AO', 'BR', 'CD', 'UG'] },
  CR: { scope: 'risk', namedCountries: ['RW', 'TZ', 'ZM'], uncertainCountries: ['AR', 'PA'] },
  DO: { scope: 'named', uncertainCountries: ['BR'] },
  EC: { scope: 'named', countsTransit: true, namedCountries: ['CD', 'UG'] },
  ET: { scope: 'named', countsTransit: true, namedCountries: ['BO', 'BR', 'PE', 'VE'] },
  OM: { scope: 'risk', countsTransit: true, namedCountries: ['RW', 'TZ'] },
  PY: { scope: 'named', countsTransit: true, namedCountries: ['BO', 'BR', 'PE', 'VE'] },
  VE: { scope: 'named', namedCountries: ['BR'] },
};

/** Model-labelled from the UK advice, where it is stricter than Canada's or Canada has none. */
const UK_TERMS_BY_COUNTRY: Record<string, RuleTerms> = {
  ET: { scope: 'risk' },
  GQ: { scope: 'everyone' },
  HK: { scope: 'risk' },
  LR: { scope: 'everyone' },
  MO: { scope: 'risk' },
  NG: { scope: 'everyone' },
  PN: { scope: 'risk' },
  PY: { scope: 'risk' },
  SD: { scope: 'everyone' },
  WF: { scope: 'risk' },
};

function readCanadianRules(sourceDirectory: string): YellowFeverRule[] {
  return readCsv<HealthColumn>(sourceDirectory, 'entry/health.csv').map((row) => {
    const terms = TERMS_BY_COUNTRY[row.country] ?? TERMS_BY_CATEGORY[row.yellowFeverCertificate];
    if (!terms) throw new Error(`TERMS_BY_COUNTRY has no entry for ${row.country}`);
    return {
      country: row.country,
      ...terms,
      hasRisk: row.yellowFeverRisk === 'yes' || undefined,
      page: toAdvicePage(row.url, row.copyDate),
    };
  });
}

function readUkRules(sourceDirectory: string): YellowFeverRule[] {
  return readAdvice(sourceDirectory, 'uk').flatMap(({ country, entry, copyDate }) => {
    const terms = UK_TERMS_BY_COUNTRY[country];
    if (!terms) return [];
    if (!entry || !getChapterText(entry).includes('yellow fever'))
      throw new Error(`The UK entry advice for ${country} does not mention yellow fever`);
    return [{ country, ...terms, page: toAdvicePage(entry.url, copyDate) }];
  });
}

export function importYellowFever(sourceDirectory: string): void {
  writeDataset('health/yellowFever.json', {
    title: 'Yellow fever certificates',
    sources: [ADVICE_SOURCES.ca, ADVICE_SOURCES.uk],
    records: [...readCanadianRules(sourceDirectory), ...readUkRules(sourceDirectory)].sort(
      (left, right) => compareStrings(left.country, right.country),
    ),
  });
}
