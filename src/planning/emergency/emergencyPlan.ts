import type { Contact } from '../../model/emergency';
import type { Trip } from '../../model/trip';
import { findMinistry, type Ministry } from '../../reference/emergency/ministries';
import { memoizePlan, type PlanContext } from '../context';
import { findPreferredEmbassy, listForeignNationalities, type Embassy } from './embassies';
import { findInsurerHotline } from './hotlines';
import { getLocalNumbers, type LocalNumbers } from './localNumbers';
import { listEmergencyLocations, type EmergencyLocation } from './locations';
import { listMedicalCardEntries, type MedicalCardEntry } from './medicalCard';

export interface CountryEmergencyPlan extends EmergencyLocation, LocalNumbers {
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

export function buildCountryPlan(
  trip: Trip,
  { profile, today }: PlanContext,
  location: EmergencyLocation,
): CountryEmergencyPlan {
  const nationalities = listForeignNationalities(trip, profile, location.countryCode);
  return {
    ...location,
    ...getLocalNumbers(location.countryCode, today),
    needsEmbassy: nationalities.length > 0,
    embassy: findPreferredEmbassy(trip, profile, location),
    ministries: nationalities.flatMap((nationality) => findMinistry(nationality) ?? []),
  };
}

/** Loads the embassy table, so summaries and tasks must not call it. */
export const buildEmergencyPlan = memoizePlan((trip, context): EmergencyPlan => {
  const { profile } = context;
  return {
    countries: listEmergencyLocations(trip, context).map((location) =>
      buildCountryPlan(trip, context, location),
    ),
    insurerHotline: findInsurerHotline(trip),
    airlineHotlines: trip.emergency.airlineHotlines,
    cardHotlines: profile.cardHotlines,
    contacts: profile.emergencyContacts,
    medicalCard: listMedicalCardEntries(trip, profile),
  };
});
