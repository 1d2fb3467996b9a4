import { createLazy } from '../../model/memoize';
import type { AdvicePage } from '../advicePage';
import type { Dataset } from '../dataset';

export const MAIN_SERVICES = ['ambulance', 'fire', 'police'] as const;
export const EMERGENCY_SERVICES = ['general', ...MAIN_SERVICES, 'other'] as const;
export type EmergencyService = (typeof EMERGENCY_SERVICES)[number];

/** `note` is a condition such as "From a mobile" or, for `other`, the name of the service. */
export type EmergencyLine = [service: EmergencyService, phone: string, note?: string];

export interface EmergencyNumberRecord {
  country: string;
  /** The first line of each service is the one to try first. */
  lines: EmergencyLine[];
  /** What the second source gives where the two share no number for a service. */
  conflicts?: EmergencyLine[];
  /** A reason not to rely on the numbers. */
  caveat?: string;
  pages: AdvicePage[];
}

const listRecords = createLazy(() => {
  const dataset: Dataset<EmergencyNumberRecord> = require('./emergencyNumbers.json');
  return dataset.records;
});

export function findEmergencyNumbers(countryCode: string): EmergencyNumberRecord | undefined {
  return listRecords().find(({ country }) => country === countryCode);
}
