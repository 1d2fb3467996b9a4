import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';
import type { Airport } from '../places/airports';

export const ROAMING_MEMBERSHIPS = ['eu', 'eea', 'partner'] as const;
export type RoamingRecord = [countryCode: string, membership: (typeof ROAMING_MEMBERSHIPS)[number]];

/** Ercan is filed under Cyprus, but EU law is suspended in the north of the island. */
const EXCLUDED_AIRPORTS = ['ECN'];

const getMembershipByCountry = createLazy(() => {
  const dataset: Dataset<RoamingRecord> = require('./roaming.json');
  return new Map(dataset.records);
});

/** True when a plan from `homeCountry` must work at its home prices around `airport`. */
export function hasEuRoaming(homeCountry: string, airport: Airport): boolean {
  const memberships = [homeCountry, airport.countryCode].map((code) =>
    getMembershipByCountry().get(code),
  );
  if (memberships.includes(undefined) || EXCLUDED_AIRPORTS.includes(airport.iata)) return false;
  // A partner's agreement is with the EU only, not with the EEA or another partner.
  return !memberships.includes('partner') || memberships.includes('eu');
}
