import type { IsoDate } from '../../model/dates';
import type { Trip } from '../../model/trip';
import type { Airport } from '../../reference/places/airports';
import { memoizePlan } from '../context';
import { listJourneys } from '../route/journeys';
import { listStayCountries, listStays, listTransitCountries, type Stay } from '../route/stays';

export interface EmergencyLocation {
  countryCode: string;
  isLayover: boolean;
  /** The point from which distances to embassies are measured. */
  airport: Airport | undefined;
}

/** On a day of travel both stays are current, and the one being left comes first. */
function isCurrentStay({ startDate, endDate }: Stay, today: IsoDate): boolean {
  return startDate <= today && (endDate === undefined || today <= endDate);
}

function listFlightAirports(trip: Trip): (Airport | undefined)[] {
  return listJourneys(trip).flatMap(({ legs }) => legs.flatMap(({ from, to }) => [from, to]));
}

/** One location per country: where the user is today, then the other stays, then the layovers. */
export const listEmergencyLocations = memoizePlan(
  (trip, { today }): [EmergencyLocation, ...EmergencyLocation[]] => {
    const stays = listStays(trip);
    const currentAirport = (stays.find((stay) => isCurrentStay(stay, today)) ?? stays[0])?.airport;
    const currentCountry = currentAirport?.countryCode ?? trip.destCountry;
    const airports = [
      currentAirport,
      ...stays.map(({ airport }) => airport),
      ...listFlightAirports(trip),
    ];
    const layoverCountries = listTransitCountries(trip);
    const toLocation = (countryCode: string): EmergencyLocation => ({
      countryCode,
      isLayover: layoverCountries.includes(countryCode),
      airport: airports.find((airport) => airport?.countryCode === countryCode),
    });
    const otherCountries = [...listStayCountries(trip), ...layoverCountries].filter(
      (countryCode) => countryCode !== currentCountry,
    );
    return [toLocation(currentCountry), ...otherCountries.map(toLocation)];
  },
);
