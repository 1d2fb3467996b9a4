import type { IsoDate } from '../../model/dates';

/** In ascending order of difficulty. */
export const ENTRY_CATEGORIES = [
  'citizen',
  'freeMovement',
  'visaFree',
  'authorisation',
  'visaOnArrival',
  'eVisa',
  'visa',
  'unknown',
  'restricted',
] as const;
export type EntryCategory = (typeof ENTRY_CATEGORIES)[number];

/** What one passport needs in order to enter one country as a tourist. */
export interface EntryTerms {
  category: EntryCategory;
  /** The name of the authorisation: "ESTA". */
  scheme?: string;
  maxStayDays?: number;
  /** True when no source states `maxStayDays` for this passport. */
  isStayUnconfirmed?: boolean;
  validUntil?: IsoDate;
  /** A sentence on a requirement that the app cannot test, such as a biometric passport. */
  condition?: string;
  /** A sentence on why the terms are uncertain. It makes the answer a Verify item. */
  verifyNote?: string;
  /** True for a visa on arrival that is stamped at passport control, with no fee or application. */
  isFreeStamp?: boolean;
  /** True for a restriction that a visa already held does not lift. */
  bindsVisaHolders?: boolean;
}

/** Two-letter country codes separated by spaces. One string is far smaller than an array. */
export type CodeList = string;

export function hasCode(codes: CodeList, code: string): boolean {
  return ` ${codes} `.includes(` ${code} `);
}
