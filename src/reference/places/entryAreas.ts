import { findCountry } from './countries';

export const SCHENGEN_AREA = 'SCHENGEN';

/** A zone with one external border: `SCHENGEN_AREA` or a country code. */
export type EntryArea = string;

/** The country that controls entry: US for Puerto Rico, but Réunion for Réunion. */
export function getEntryCountry(countryCode: string): string {
  return findCountry(countryCode)?.parentCode ?? countryCode;
}

export function getEntryArea(countryCode: string): EntryArea {
  return findCountry(countryCode)?.isSchengen ? SCHENGEN_AREA : getEntryCountry(countryCode);
}
