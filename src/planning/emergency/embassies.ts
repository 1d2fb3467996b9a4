import { removeDuplicates } from '../../model/collections';
import { formatDate, formatShortMonth } from '../../model/dateFormat';
import type { SavedEmbassy } from '../../model/emergency';
import { getDistanceKm } from '../../model/geo';
import type { Profile } from '../../model/profile';
import type { Trip } from '../../model/trip';
import {
  listMissions,
  listServingHosts,
  MISSION_KIND_LABELS,
  MISSION_SOURCES,
  type Mission,
} from '../../reference/emergency/missions';
import { getPassportCountry } from '../../reference/entry/territories';
import {
  findCountry,
  getCountryName,
  getCountryNameInSentence,
} from '../../reference/places/countries';
import { getEntryCountry } from '../../reference/places/entryAreas';
import { getHomeCountry } from '../route/stays';
import type { EmergencyLocation } from './locations';

export interface Embassy {
  id: string;
  /** "Embassy of Italy, Tokyo" */
  name: string;
  phone?: string;
  afterHoursPhone?: string;
  address?: string;
  website?: string;
  /** What to search for in a maps app. */
  mapsQuery: string;
  /** Between the airport and the mission's city. */
  distanceKm?: number;
  /** True for a mission in another country that also serves this one. */
  isAbroad?: boolean;
  /** True for an office that usually cannot issue travel documents. */
  hasLimitedServices?: boolean;
  /** True for an old record in a country where many missions have closed. */
  mayBeClosed?: boolean;
  /** False for bundled details, which are always to be verified. */
  isSaved: boolean;
  /** "Wikidata, Nov 2022" or "Saved by you on 8 Jan 2027" */
  provenance: string;
}

/** Model-labelled. */
const HOSTS_WITH_CLOSURES = ['AF', 'KP', 'LY', 'SD', 'SY', 'YE'];

/** Model-labelled: territories that issue their own passports but host no mission of the state. */
const DEPENDENCIES_BY_STATE: Partial<Record<string, string[]>> = {
  CN: ['HK', 'MO'],
  GB: ['AI', 'BM', 'FK', 'GI', 'GS', 'IO', 'KY', 'MS', 'PN', 'SH', 'TC', 'VG'],
};

function describeMission(mission: Mission, { countryCode, airport }: EmergencyLocation): Embassy {
  const { sender, host, kind, city, coordinates, address, phone, afterHoursPhone, website } =
    mission;
  const title = `${MISSION_KIND_LABELS[kind]} of ${getCountryNameInSentence(sender)}`;
  const fullName = removeDuplicates([title, city, getCountryName(host)])
    .filter(Boolean)
    .join(', ');
  const isAbroad = host !== countryCode;
  const { name: sourceName, dataDate } = MISSION_SOURCES[mission.source];
  return {
    id: `${sender}:${host}:${city}`,
    name: isAbroad || !city ? fullName : `${title}, ${city}`,
    phone,
    afterHoursPhone,
    address,
    website,
    // A search by name finds a mission that has moved, or whose address is a post box.
    mapsQuery: fullName,
    distanceKm: airport && coordinates && getDistanceKm(airport, coordinates),
    isAbroad,
    hasLimitedServices: kind === 'H' || kind === 'A',
    mayBeClosed: mission.source === 'wikidata' && HOSTS_WITH_CLOSURES.includes(host),
    isSaved: false,
    provenance: `${sourceName}, ${formatShortMonth(dataDate)} ${dataDate.slice(0, 4)}`,
  };
}

function describeSavedEmbassy(saved: SavedEmbassy): Embassy {
  const { id, name, phone, address, hostCountry, savedOn } = saved;
  return {
    id,
    name,
    phone: phone || undefined,
    address: address || undefined,
    mapsQuery: address || `${name}, ${getCountryName(hostCountry)}`,
    isSaved: true,
    provenance: `Saved by you on ${formatDate(savedOn)}`,
  };
}

export function findSavedEmbassy(trip: Trip, countryCode: string): SavedEmbassy | undefined {
  return trip.emergency.savedEmbassies.find(({ hostCountry }) => hostCountry === countryCode);
}

/** Nearest first. An empty list never means that the country has no embassy. */
export function listEmbassies(nationality: string, location: EmergencyLocation): Embassy[] {
  const { countryCode } = location;
  const hosts = removeDuplicates([
    countryCode,
    getEntryCountry(countryCode),
    ...listServingHosts(nationality, countryCode),
  ]);
  return hosts
    .flatMap((host) => listMissions(nationality, host))
    .map((mission) => describeMission(mission, location))
    .sort(
      (left, right) =>
        (left.distanceKm ?? Number.MAX_VALUE) - (right.distanceKm ?? Number.MAX_VALUE),
    );
}

/** True in the state's territories too, because it keeps no embassy in them. */
export function isOwnCountry(nationality: string, countryCode: string): boolean {
  if (nationality === countryCode || nationality === getPassportCountry(countryCode)) return true;
  return DEPENDENCIES_BY_STATE[nationality]?.includes(countryCode) ?? false;
}

/** The user's nationalities, main one first. With no passport entered, the home country stands in. */
export function listNationalities(trip: Trip, profile: Profile): string[] {
  if (trip.passports.length === 0) return [getEntryCountry(getHomeCountry(trip, profile))];
  return [...trip.passports]
    .sort((left, right) => Number(right.isPrimary) - Number(left.isPrimary))
    .map(({ nationality }) => nationality);
}

/** The saved embassy, or else the nearest full mission of the first nationality that has one. */
export function findPreferredEmbassy(
  trip: Trip,
  profile: Profile,
  location: EmergencyLocation,
): Embassy | undefined {
  const saved = findSavedEmbassy(trip, location.countryCode);
  if (saved) return describeSavedEmbassy(saved);
  const embassies = listForeignNationalities(trip, profile, location.countryCode).flatMap(
    (nationality) => listEmbassies(nationality, location),
  );
  return (
    embassies.find(({ isAbroad, hasLimitedServices }) => !isAbroad && !hasLimitedServices) ??
    embassies[0]
  );
}

/** The nationalities that can have an embassy in `countryCode`. */
export function listForeignNationalities(
  trip: Trip,
  profile: Profile,
  countryCode: string,
): string[] {
  return listNationalities(trip, profile).filter((code) => !isOwnCountry(code, countryCode));
}

/** Parts of the EU that have a country code of their own. */
const EU_REGIONS = ['AX', 'GF', 'GP', 'MF', 'MQ', 'RE', 'YT'];

/** The right to another member's consular help applies only outside the EU. */
export function hasEuProtection(nationality: string, countryCode: string): boolean {
  const isInsideEu = findCountry(countryCode)?.isEuMember || EU_REGIONS.includes(countryCode);
  return findCountry(nationality)?.isEuMember === true && !isInsideEu;
}
