import type { Citation } from '../../model/finding';
import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';
import type { PassportValidity } from './entryAdvice';
import { hasCode, type CodeList } from './entryTerms';

export const NOTICE_KINDS = [
  'schengenPassport',
  'passportValidity',
  'stayLimit',
  'ees',
  'etias',
  'dualCitizen',
  'insurance',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** A rule of a destination that applies on top of the visa rules. */
export interface EntryNotice {
  kind: NoticeKind;
  destinations: CodeList;
  exemptNationalities?: CodeList;
  text: string;
  /** Set for `passportValidity`, where it replaces what the travel advice states. */
  validity?: PassportValidity;
  citation: Citation;
}

export const listEntryNotices = createLazy((): EntryNotice[] => {
  const dataset: Dataset<EntryNotice> = require('./entryNotices.json');
  return dataset.records;
});

export function findEntryNotice(
  kind: NoticeKind,
  countryCode: string,
  nationality: string = '',
): EntryNotice | undefined {
  return listEntryNotices().find(
    ({ kind: noticeKind, destinations, exemptNationalities }) =>
      noticeKind === kind &&
      hasCode(destinations, countryCode) &&
      !(exemptNationalities && hasCode(exemptNationalities, nationality)),
  );
}
