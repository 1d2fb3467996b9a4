import type { Trip } from '../../model/trip';
import { findHomeboundJourney, listJourneys, type Journey } from '../route/journeys';
import { getOriginCountry } from '../route/stays';

export interface RouteStop {
  countryCode: string;
  isLayover: boolean;
}

function listJourneyStops({ legs }: Journey): RouteStop[] {
  const airports = legs.flatMap(({ from, to }) => [from, to]);
  return airports.flatMap((airport, index) =>
    airport
      ? { countryCode: airport.countryCode, isLayover: index > 0 && index < airports.length - 1 }
      : [],
  );
}

/** Consecutive stops in one country become one, which is a layover only if all of them are. */
function mergeStops(stops: RouteStop[]): RouteStop[] {
  const merged: RouteStop[] = [];
  for (const stop of stops) {
    const previous = merged.at(-1);
    if (previous?.countryCode === stop.countryCode) previous.isLayover &&= stop.isLayover;
    else merged.push({ ...stop });
  }
  return merged;
}

/** One stop per country reached, in order, from the origin to the arrival back home. */
export function listRouteStops(trip: Trip): RouteStop[] {
  const origin = { countryCode: getOriginCountry(trip), isLayover: false };
  const homebound = findHomeboundJourney(trip);
  const stops = [
    origin,
    ...listJourneys(trip)
      .filter((journey) => journey !== homebound)
      .flatMap(listJourneyStops),
  ];
  if (!stops.some(({ countryCode, isLayover }) => countryCode === trip.destCountry && !isLayover))
    stops.push({ countryCode: trip.destCountry, isLayover: false });
  if (homebound) stops.push(...listJourneyStops(homebound));
  else if (trip.type === 'return') stops.push(origin);
  return mergeStops(stops);
}
