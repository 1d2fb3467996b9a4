import { getEntryCountry } from '../places/entryAreas';
import { hasCode, type CodeList } from './entryTerms';

/** Model-labelled: territories with a border of their own whose people hold the state's passport. */
const SHARED_CITIZENSHIP: Record<string, CodeList> = {
  DK: 'FO GL',
  FR: 'BL GF GP MF MQ NC PF PM RE WF YT',
  NL: 'AW BQ CW SX',
  NO: 'SJ',
  US: 'AS GU MP UM',
};

/** Model-labelled: places that are entered through another country's border control. */
const BORDER_AUTHORITIES: Record<string, string> = { EH: 'MA', VA: 'IT' };

/** These admit visitors by their own permits, so the state's visa rules say nothing about them. */
const INDEPENDENT_VISA_POLICIES: CodeList = 'AS UM';

/** The country whose passport a place's citizens hold: FR for Réunion, US for Puerto Rico. */
export function getPassportCountry(countryCode: string): string {
  const state = Object.entries(SHARED_CITIZENSHIP).find(([, codes]) => hasCode(codes, countryCode));
  return state?.[0] ?? getEntryCountry(countryCode);
}

export function getAdministeringCountry(countryCode: string): string {
  return BORDER_AUTHORITIES[countryCode] ?? getPassportCountry(countryCode);
}

/** The country whose visa rules are the best guide to a territory's. */
export function findVisaPolicyCountry(countryCode: string): string | undefined {
  const country = getAdministeringCountry(countryCode);
  const isIndependent = country === countryCode || hasCode(INDEPENDENT_VISA_POLICIES, countryCode);
  return isIndependent ? undefined : country;
}
