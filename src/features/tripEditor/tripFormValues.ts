import type { Activity } from '../../model/activities';
import { formatMonth } from '../../model/dateFormat';
import type { TravellerPassport } from '../../model/passport';
import { DEFAULT_PREFERENCES, type Preferences } from '../../model/preferences';
import { compareStrings } from '../../model/text';
import type { Trip, TripDetails } from '../../model/trip';
import { findAirport, getCityName } from '../../reference/places/airports';
import { getEntryCountry } from '../../reference/places/entryAreas';

const TYPICAL_CHECKED_ALLOWANCE_KG = 23;

export const PASSPORT_SLOTS = ['first', 'second'] as const;
export type PassportSlot = (typeof PASSPORT_SLOTS)[number];

type PassportValues = Record<
  `${PassportSlot}${'Nationality' | 'IssueDate' | 'ExpiryDate'}`,
  string
>;

export type TripFormValues = PassportValues & {
  type: Trip['type'];
  originAirport: string;
  destAirport: string;
  departDate: string;
  returnDate: string;
  plannedDays: string;
  /** Null while the name follows the suggestion. */
  customName: string | null;
  activities: Activity[];
  luggagePlan: Trip['luggagePlan'];
  allowanceKg: number;
  preferences: Preferences;
};

/** The fields that the form holds exactly as the trip stores them. */
type SharedFields = Pick<
  TripDetails,
  Exclude<keyof TripDetails & keyof TripFormValues, 'returnDate' | 'plannedDays'>
>;

export function suggestTripName({
  destAirport,
  departDate,
}: Pick<Trip, 'destAirport' | 'departDate'>): string {
  if (!destAirport) return '';
  const city = getCityName(destAirport);
  return departDate ? `${city} in ${formatMonth(departDate)}` : city;
}

export function isDomesticRoute({ originAirport, destAirport }: Partial<TripFormValues>): boolean {
  const origin = originAirport && findAirport(originAirport);
  const destination = destAirport && findAirport(destAirport);
  if (!origin || !destination) return false;
  return getEntryCountry(origin.countryCode) === getEntryCountry(destination.countryCode);
}

function getPassportValues([first, second]: TravellerPassport[]): PassportValues {
  return {
    firstNationality: first?.nationality ?? '',
    firstIssueDate: first?.issueDate ?? '',
    firstExpiryDate: first?.expiryDate ?? '',
    secondNationality: second?.nationality ?? '',
    secondIssueDate: second?.issueDate ?? '',
    secondExpiryDate: second?.expiryDate ?? '',
  };
}

/** A new trip inherits the home airport, passports, luggage and preferences of the latest one. */
export function getNewTripValues(savedTrips: readonly Trip[]): TripFormValues {
  const newestFirst = [...savedTrips].sort((left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  );
  const [latestTrip] = newestFirst;
  return {
    type: 'return',
    originAirport: latestTrip?.originAirport ?? '',
    destAirport: '',
    departDate: '',
    returnDate: '',
    plannedDays: '',
    customName: null,
    ...getPassportValues(
      newestFirst.find(({ passports }) => passports.length > 0)?.passports ?? [],
    ),
    activities: [],
    luggagePlan: latestTrip?.luggagePlan ?? 'mixed',
    allowanceKg: latestTrip?.allowanceKg ?? TYPICAL_CHECKED_ALLOWANCE_KG,
    preferences: latestTrip?.preferences ?? DEFAULT_PREFERENCES,
  };
}

function pickSharedFields(source: SharedFields): SharedFields {
  return {
    type: source.type,
    originAirport: source.originAirport,
    destAirport: source.destAirport,
    departDate: source.departDate,
    activities: source.activities,
    luggagePlan: source.luggagePlan,
    allowanceKg: source.allowanceKg,
    preferences: source.preferences,
  };
}

export function getTripValues(trip: Trip): TripFormValues {
  return {
    ...pickSharedFields(trip),
    returnDate: trip.returnDate ?? '',
    plannedDays: String(trip.plannedDays ?? ''),
    customName: trip.name === suggestTripName(trip) ? null : trip.name,
    ...getPassportValues(trip.passports),
  };
}

function listPassports(values: TripFormValues): TravellerPassport[] {
  return PASSPORT_SLOTS.filter((slot) => values[`${slot}Nationality`] !== '').map(
    (slot, index) => ({
      id: slot,
      nationality: values[`${slot}Nationality`],
      issueDate: values[`${slot}IssueDate`],
      expiryDate: values[`${slot}ExpiryDate`],
      isPrimary: index === 0,
    }),
  );
}

export function toTripDetails(values: TripFormValues): TripDetails {
  const plannedDays = values.plannedDays.trim();
  return {
    ...pickSharedFields(values),
    name: values.customName?.trim() || suggestTripName(values),
    destCountry: findAirport(values.destAirport)?.countryCode ?? '',
    returnDate: values.type === 'return' ? values.returnDate : undefined,
    plannedDays: values.type === 'oneWay' && plannedDays ? Number(plannedDays) : undefined,
    passports: listPassports(values),
  };
}

export function isPassportStarted(values: Partial<TripFormValues>, slot: PassportSlot): boolean {
  return Boolean(
    values[`${slot}Nationality`] || values[`${slot}IssueDate`] || values[`${slot}ExpiryDate`],
  );
}
