import { removeDuplicates } from '../../model/collections';
import { getDatePart, type IsoDate } from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import type { Profile } from '../../model/profile';
import type { Trip } from '../../model/trip';
import { findAirport, type Airport } from '../../reference/places/airports';
import { getEntryCountry } from '../../reference/places/entryAreas';
import {
  findHomeboundJourney,
  findOutboundJourney,
  isSameCity,
  listJourneys,
  type Journey,
} from './journeys';

export interface Stay {
  airport: Airport;
  /**
   * The widest possible range. On an open jaw the day of the overland crossing is unknown, so both
   * ends carry the whole gap between the flights.
   */
  startDate: IsoDate;
  /** Undefined for the last stay of a one-way trip. */
  endDate: IsoDate | undefined;
}

function listStaysBetween(trip: Trip, arriving?: Journey, leaving?: Journey): Stay[] {
  const startDate = arriving ? getDatePart(arriving.last.leg.arrLocal) : trip.departDate;
  const leavingDate = leaving ? getDatePart(leaving.first.leg.depLocal) : trip.returnDate;
  // The legs can disagree with the trip's dates until the user updates one or the other.
  const endDate = leavingDate !== undefined && leavingDate < startDate ? startDate : leavingDate;
  const arrivalAirport = arriving?.last.to;
  const departureAirport = leaving?.first.from;
  const isOpenJaw = !isSameCity(arrivalAirport?.iata ?? '', departureAirport?.iata ?? '');
  return [arrivalAirport, isOpenJaw ? departureAirport : undefined]
    .filter((airport) => airport !== undefined)
    .map((airport) => ({ airport, startDate, endDate }));
}

/** Where the user stays, in order. Always includes the destination, with or without flights. */
export const listStays = memoizeByIdentity((trip: Trip): Stay[] => {
  const journeys = listJourneys(trip);
  const homebound = findHomeboundJourney(trip);
  const stays =
    homebound && journeys.length === 1
      ? listStaysBetween(trip, undefined, homebound)
      : journeys.flatMap((journey, index) =>
          journey === homebound ? [] : listStaysBetween(trip, journey, journeys[index + 1]),
        );
  const destination = findAirport(trip.destAirport);
  if (!destination || stays.some(({ airport }) => isSameCity(airport.iata, destination.iata)))
    return stays;
  const stay = { airport: destination, startDate: trip.departDate, endDate: trip.returnDate };
  // A destination that no flight reaches comes after the place where the way out ends.
  const index = findOutboundJourney(trip) ? 1 : 0;
  return [...stays.slice(0, index), stay, ...stays.slice(index)];
});

export function getOriginCountry(trip: Trip): string {
  return findAirport(trip.originAirport)?.countryCode ?? '';
}

export function getHomeCountry(trip: Trip, profile: Profile): string {
  return profile.homeCountry ?? getOriginCountry(trip);
}

export const listStayCountries = memoizeByIdentity((trip: Trip): string[] =>
  removeDuplicates([
    ...listStays(trip).map(({ airport }) => airport.countryCode),
    trip.destCountry,
  ]),
);

/** Countries that the flights touch but that are neither the origin nor a stay. */
export const listTransitCountries = memoizeByIdentity((trip: Trip): string[] => {
  const visitedCountries = [getOriginCountry(trip), ...listStayCountries(trip)];
  const airports = listJourneys(trip).flatMap(({ legs }) =>
    legs.flatMap(({ from, to }) => [from, to]),
  );
  return removeDuplicates(airports.flatMap((airport) => airport?.countryCode ?? [])).filter(
    (code) => !visitedCountries.includes(code),
  );
});

/** True when no stay and no connection crosses a border. */
export const isDomesticTrip = memoizeByIdentity((trip: Trip): boolean => {
  const origin = getEntryCountry(getOriginCountry(trip));
  return [...listStayCountries(trip), ...listTransitCountries(trip)].every(
    (code) => getEntryCountry(code) === origin,
  );
});
