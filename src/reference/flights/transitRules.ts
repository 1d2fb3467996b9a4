import type { Citation } from '../../model/finding';
import { createLazy } from '../../model/memoize';
import type { Permit } from '../../model/passport';
import type { Dataset } from '../dataset';

export const TRANSIT_EFFECTS = [
  // `document` is needed even without passing border control.
  'airsideDocument',
  // `document` is needed to pass border control.
  'landsideDocument',
  // The ordinary entry rules apply to every connection.
  'entryRules',
  // No visa is needed without passing border control.
  'airsideFree',
  // A visa may be needed beyond `maxHours` or on separate tickets.
  'conditional',
  // Who is exempt from an `airsideDocument` rule.
  'airsideExemption',
  // Who may pass border control without a visa, for a stopover of up to `maxHours`.
  'landsideExemption',
  // Only `airports` have airside connections.
  'airsideAirports',
  'note',
] as const;
type TransitEffect = (typeof TRANSIT_EFFECTS)[number];

export interface TransitRule {
  id: string;
  /** The countries of the connecting airport. */
  via: string[];
  effect: TransitEffect;
  /** Nationalities. Absent when the rule applies to all. */
  appliesTo?: string[];
  text: string;
  /** With its article: "an airport transit visa". */
  document?: string;
  /** The nationality that the source addresses. For any other the rule is only an indication. */
  writtenFor?: string;
  airports?: string[];
  maxHours?: number;
  /** The issuing countries whose permits an exemption lists. */
  exemptPermits?: Record<Permit['kind'], string[]>;
  /** Conditions and doubts by nationality, also for one that `appliesTo` leaves out. */
  nationalityNotes?: Record<string, string>;
  citation: Citation;
}

const getRulesByCountry = createLazy(() => {
  const dataset: Dataset<TransitRule> = require('./transitRules.json');
  const rulesByCountry = new Map<string, TransitRule[]>();
  for (const rule of dataset.records) {
    for (const countryCode of rule.via)
      rulesByCountry.set(countryCode, [...(rulesByCountry.get(countryCode) ?? []), rule]);
  }
  return rulesByCountry;
});

export function listTransitRules(countryCode: string, effect: TransitEffect): TransitRule[] {
  return (
    getRulesByCountry()
      .get(countryCode)
      ?.filter((rule) => rule.effect === effect) ?? []
  );
}

export function findTransitRule(
  countryCode: string,
  effect: TransitEffect,
  nationality: string,
): TransitRule | undefined {
  return listTransitRules(countryCode, effect).find(
    ({ appliesTo }) => appliesTo?.includes(nationality) ?? true,
  );
}
