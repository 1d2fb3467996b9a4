import type { Citation } from '../../model/finding';
import { findEntryNotice } from '../../reference/entry/entryNotices';

interface InsuranceRequirement {
  /** One or two full sentences. They name the region when the rule covers only part of a country. */
  text: string;
  citation: Citation;
}

/** The cover that a country makes compulsory for visitors. Undefined does not mean that none is. */
export function findInsuranceRequirement(
  countryCode: string,
  nationality?: string,
): InsuranceRequirement | undefined {
  return nationality === countryCode ? undefined : findEntryNotice('insurance', countryCode);
}
