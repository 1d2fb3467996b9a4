import { groupBy, removeDuplicates } from '../../model/collections';
import { countDaysInclusive, type IsoDate } from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import { compareStrings } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getCountryName, getCountryNameInSentence } from '../../reference/places/countries';
import { getEntryArea, getEntryCountry, type EntryArea } from '../../reference/places/entryAreas';
import { listLandsideStops } from '../flights/landsideStops';
import { getOriginCountry, isDomesticTrip, listStays, type Stay } from '../route/stays';
import { getTripEndDate } from '../route/tripDates';

export interface Visit {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** An entry area that the trip enters, however many times. */
export interface Border {
  area: EntryArea;
  /** The country that controls entry. In Schengen, the first one that the user stays in. */
  countryCode: string;
  countryCodes: string[];
  name: string;
  nameInSentence: string;
  /** In order and without overlaps. The last one of a one-way trip runs for the planned days. */
  visits: Visit[];
  arrivalDate: IsoDate;
  lastArrivalDate: IsoDate;
  /** The last day on which the user is known to be there. It ignores a one-way trip's planned days. */
  exitDate: IsoDate;
  /** The longest visit, counting both end days. */
  stayDays: number;
  /** True where a one-way trip ends. */
  isOpenEnded: boolean;
  /** Set on an open jaw between two areas. The crossing day is unknown, so `stayDays` is a maximum. */
  openJawEnd?: 'arrival' | 'departure';
  /** Set when the area is entered only to change planes. */
  connectionReason?: string;
}

interface Presence extends Pick<Border, 'countryCode' | 'openJawEnd' | 'connectionReason'> {
  startDate: IsoDate;
  endDate: IsoDate | undefined;
}

function findOpenJawEnd(stay: Stay, index: number, stays: Stay[]): Border['openJawEnd'] {
  const sharesDates = (other: Stay | undefined): boolean =>
    other?.startDate === stay.startDate &&
    other.endDate === stay.endDate &&
    getEntryArea(other.airport.countryCode) !== getEntryArea(stay.airport.countryCode);
  if (sharesDates(stays[index + 1])) return 'arrival';
  return sharesDates(stays[index - 1]) ? 'departure' : undefined;
}

/** The destination comes first. Coming back to the origin is checked separately. */
function listPresences(trip: Trip): Presence[] {
  const origin = getEntryCountry(getOriginCountry(trip));
  const destination = getEntryCountry(trip.destCountry);
  const stays = listStays(trip).map((stay, index, allStays) => ({
    ...stay,
    countryCode: getEntryCountry(stay.airport.countryCode),
    openJawEnd: findOpenJawEnd(stay, index, allStays),
  }));
  const stops = listLandsideStops(trip).map(({ airport, date, reason }) => ({
    countryCode: getEntryCountry(airport.countryCode),
    startDate: date,
    endDate: date,
    connectionReason: reason,
  }));
  return [
    ...stays.filter(({ countryCode }) => countryCode === destination),
    ...stays.filter(({ countryCode }) => countryCode !== destination && countryCode !== origin),
    ...stops.filter(({ countryCode }) => getEntryArea(countryCode) !== getEntryArea(origin)),
  ];
}

function getLatestDate(dates: IsoDate[]): IsoDate {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}

/** Joins ranges that touch, such as two cities with a domestic flight between them. */
function mergeVisits(ranges: Visit[]): Visit[] {
  const visits: Visit[] = [];
  ranges.sort((left, right) => compareStrings(left.startDate, right.startDate));
  for (const range of ranges) {
    const previous = visits.at(-1);
    if (!previous || range.startDate > previous.endDate) visits.push(range);
    else previous.endDate = getLatestDate([previous.endDate, range.endDate]);
  }
  return visits;
}

function createBorder(trip: Trip, main: Presence, presences: Presence[]): Border {
  const { countryCode, connectionReason } = main;
  const countryCodes = removeDuplicates(presences.map((presence) => presence.countryCode));
  const plannedEnd = trip.plannedDays ? getTripEndDate(trip) : trip.departDate;
  const visits = mergeVisits(
    presences.map(({ startDate, endDate = plannedEnd }) => ({
      startDate,
      endDate: getLatestDate([startDate, endDate]),
    })),
  );
  const isOneCountry = countryCodes.length === 1;
  return {
    area: getEntryArea(countryCode),
    countryCode,
    countryCodes,
    name: isOneCountry ? getCountryName(countryCode) : 'Schengen area',
    nameInSentence: isOneCountry ? getCountryNameInSentence(countryCode) : 'the Schengen area',
    visits,
    arrivalDate: (visits[0] ?? main).startDate,
    lastArrivalDate: (visits.at(-1) ?? main).startDate,
    exitDate: getLatestDate(presences.map(({ startDate, endDate }) => endDate ?? startDate)),
    stayDays: Math.max(
      ...visits.map((visit) => countDaysInclusive(visit.startDate, visit.endDate)),
    ),
    isOpenEnded: presences.some(({ endDate }) => endDate === undefined),
    openJawEnd: presences.find(({ openJawEnd }) => openJawEnd)?.openJawEnd,
    connectionReason,
  };
}

/** The destination's border first. Empty for a domestic trip. */
export const listBorders = memoizeByIdentity((trip: Trip): Border[] => {
  if (isDomesticTrip(trip)) return [];
  const groups = groupBy(listPresences(trip), ({ countryCode }) => getEntryArea(countryCode));
  return [...groups.values()].flatMap((presences) =>
    presences[0] ? createBorder(trip, presences[0], presences) : [],
  );
});
