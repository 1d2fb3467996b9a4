import { groupBy } from '../../model/collections';
import type { IsoDate } from '../../model/dates';
import type { Citation } from '../../model/finding';
import { createLazy } from '../../model/memoize';
import type { Permit } from '../../model/passport';
import type { Dataset } from '../dataset';
import { hasCode, type CodeList, type EntryTerms } from './entryTerms';

/** Overrides travel advice and the visa matrix. The first rule that applies wins. */
export interface EntryRule {
  id: string;
  destinations: CodeList;
  nationalities: CodeList;
  validFrom?: IsoDate;
  /** Limits the rule to dual citizens of one of these countries. */
  secondNationalities?: CodeList;
  /** Limits the rule to holders of this permit. */
  requiredPermit?: Pick<Permit, 'countryCode' | 'kind'>;
  /** Limits the rule to stays that exceed the usual terms. */
  isForLongerStay?: boolean;
  terms: EntryTerms;
  citation: Citation;
}

export const listEntryRules = createLazy((): EntryRule[] => {
  const dataset: Dataset<EntryRule> = require('./entryRules.json');
  return dataset.records;
});

const getRulesByDestination = createLazy(() => {
  const pairs = listEntryRules().flatMap((rule) =>
    rule.destinations.split(' ').map((destination) => ({ destination, rule })),
  );
  return groupBy(pairs, ({ destination }) => destination);
});

export function listMatchingRules(nationality: string, destination: string): EntryRule[] {
  const rules =
    getRulesByDestination()
      .get(destination)
      ?.map(({ rule }) => rule) ?? [];
  return rules.filter((rule) => hasCode(rule.nationalities, nationality));
}
