import type { Citation } from '../../model/finding';
import { createLazy } from '../../model/memoize';
import type { AdvicePage } from '../advicePage';
import type { Dataset } from '../dataset';

/** Strictest first. `permit` may need approval in advance; `conditions` are papers or limits. */
export const RULE_EFFECTS = ['banned', 'bannedWithoutPermit', 'permit', 'conditions'] as const;
export type RuleEffect = (typeof RULE_EFFECTS)[number];

export const ALL_MEDICINES = 'all';
export const CONTROLLED_MEDICINES = 'controlled';

export interface MedicationRule {
  effect: RuleEffect;
  /** Substance names, substance classes, `CONTROLLED_MEDICINES` or `ALL_MEDICINES`. */
  targets: string[];
  text: string;
  maxSupplyDays?: number;
  /** True when the source exempts passengers who do not pass immigration. */
  exemptsAirside?: boolean;
  page: AdvicePage;
}

export interface CountryMedicationRules {
  country: string;
  /** The country's own authority on medicines. */
  authorityUrl?: string;
  rules: MedicationRule[];
}

/** The source of the general warning. Its copy is undated. */
export const CONTROLLED_MEDICINES_CITATION: Citation = {
  sourceUrl: 'https://www.incb.org/incb/en/travellers/general-information.html',
  sourceName: 'International Narcotics Control Board',
  reviewedOn: '2027-01-07',
  isAgeUnknown: true,
  basis: 'official',
};

export const COUNTRY_REGULATIONS_URL =
  'https://www.incb.org/incb/en/travellers/country-regulations.html';

const listRecords = createLazy(() => {
  const dataset: Dataset<CountryMedicationRules> = require('./medicationRules.json');
  return dataset.records;
});

export function findMedicationRules(countryCode: string): CountryMedicationRules | undefined {
  return listRecords().find(({ country }) => country === countryCode);
}
