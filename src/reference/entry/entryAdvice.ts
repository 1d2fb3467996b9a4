import { groupBy } from '../../model/collections';
import type { IsoDate } from '../../model/dates';
import { createLazy } from '../../model/memoize';
import type { AdvicePage, AdvicePublisher } from '../advicePage';
import type { Dataset } from '../dataset';
import type { MatrixCell } from './visaMatrix';

/** The nationality that each government's advice is written for. */
export const ADVICE_AUDIENCES: Record<AdvicePublisher, string> = {
  uk: 'GB',
  ca: 'CA',
  us: 'US',
  au: 'AU',
};

export const PROOFS = ['onward', 'funds', 'lodging', 'insurance'] as const;
export type Proof = (typeof PROOFS)[number];

/** Validity for the stay is 0 days from `exit`. */
export type PassportValidity = [
  countedFrom: 'arrival' | 'exit',
  amount: number,
  unit: 'day' | 'month',
];

/** The facts read from one government's entry page for one destination. */
export interface EntryAdvice {
  country: string;
  page: AdvicePage;
  /** Holds for the publisher's own passport only. */
  entry?: MatrixCell;
  validity?: PassportValidity;
  /** The end date of `validity`, where that is a temporary concession. */
  validUntil?: IsoDate;
  issuedWithinYears?: number;
  blankPages?: number;
  proofs?: Proof[];
}

const getAdviceByCountry = createLazy(() => {
  const dataset: Dataset<EntryAdvice> = require('./entryAdvice.json');
  return groupBy(dataset.records, ({ country }) => country);
});

export function getAudience({ page: [publisher] }: EntryAdvice): string {
  return ADVICE_AUDIENCES[publisher];
}

/** The advice written for `nationality` comes first, and then the newest. */
export function listEntryAdvice(countryCode: string, nationality?: string): EntryAdvice[] {
  const getRank = (advice: EntryAdvice): number => Number(getAudience(advice) !== nationality);
  return [...(getAdviceByCountry().get(countryCode) ?? [])].sort(
    (left, right) => getRank(left) - getRank(right),
  );
}

export function findOwnAdvice(nationality: string, countryCode: string): EntryAdvice | undefined {
  return getAdviceByCountry()
    .get(countryCode)
    ?.find((advice) => getAudience(advice) === nationality);
}
