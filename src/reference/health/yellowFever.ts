import { groupBy } from '../../model/collections';
import { createLazy } from '../../model/memoize';
import type { AdvicePage } from '../advicePage';
import type { Dataset } from '../dataset';

/** Who must show a certificate: arrivals from `risk` countries, or from `named` ones only. */
export const CERTIFICATE_SCOPES = ['nobody', 'everyone', 'risk', 'named', 'unstated'] as const;

export interface YellowFeverRule {
  country: string;
  scope: (typeof CERTIFICATE_SCOPES)[number];
  /** True where yellow fever is transmitted in `country` itself. */
  hasRisk?: boolean;
  /** True when a layover counts like a stay. */
  countsTransit?: boolean;
  /** Countries that trigger the rule whether or not they have a risk. */
  namedCountries?: string[];
  /** Countries that trigger the rule for some regions only, or on which the source is unclear. */
  uncertainCountries?: string[];
  page: AdvicePage;
}

const getRulesByCountry = createLazy(() => {
  const dataset: Dataset<YellowFeverRule> = require('./yellowFever.json');
  return groupBy(dataset.records, ({ country }) => country);
});

/** Returns two rules where the Canadian and the UK advice differ. */
export function listYellowFeverRules(countryCode: string): YellowFeverRule[] {
  return getRulesByCountry().get(countryCode) ?? [];
}

export function hasYellowFeverRisk(countryCode: string): boolean {
  return listYellowFeverRules(countryCode).some(({ hasRisk }) => hasRisk);
}
