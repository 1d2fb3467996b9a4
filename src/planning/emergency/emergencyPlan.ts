import type { Contact } from '../../model/emergency';
import { findMinistry, type Ministry } from '../../reference/emergency/ministries';
import { memoizePlan } from '../context';
import { findPreferredEmbassy, listForeignNationalities, type Embassy } from './embassies';
import { findInsurerHotline } from './hotlines';
import { getLocalNumbers, type LocalNumbers } from './localNumbers';
import { listEmergencyLocations } from './locations';
import { listMedicalCardEntries, type MedicalCardEntry } from './medicalCard';

export interface CountryEmergencyPlan extends LocalNumbers {
  isLayover: boolean;
  /** False in the user's own country. */
  needsEmbassy: boolean;
  /** The saved embassy, or else the nearest. Undefined means "not in our data", not "none". */
  embassy: Embassy | undefined;
  /** Of the nationalities that are foreign here. */
  ministries: Ministry[];
}

export interface EmergencyPlan {
  countries: CountryEmergencyPlan[];
  /** Holds no policy reference. */
  insurerHotline: Contact | undefined;
  airlineHotlines: Contact[];
  cardHotlines: Contact[];
  contacts: Contact[];
  /** The only part with medical details. */
  medicalCard: MedicalCardEntry[];
}

/** Loads the embassy table, so summaries and tasks must not call it. */
export const buildEmergencyPlan = memoizePlan((trip, context): EmergencyPlan => {
  const { profile, today } = context;
  return {
    countries: listEmergencyLocations(trip, context).map((location) => {
      const nationalities = listForeignNationalities(trip, profile, location.countryCode);
      return {
        ...getLocalNumbers(location.countryCode, today),
        isLayover: location.isLayover,
        needsEmbassy: nationalities.length > 0,
        embassy: findPreferredEmbassy(trip, profile, location),
        ministries: nationalities.flatMap((nationality) => findMinistry(nationality) ?? []),
      };
    }),
    insurerHotline: findInsurerHotline(trip),
    airlineHotlines: trip.emergency.airlineHotlines,
    cardHotlines: profile.cardHotlines,
    contacts: profile.emergencyContacts,
    medicalCard: listMedicalCardEntries(trip, profile),
  };
});
