import { addDays, getDatePart, type IsoDate } from '../../model/dates';
import type { Leg } from '../../model/leg';
import type { Trip } from '../../model/trip';
import { getCityName } from '../../reference/places/airports';
import { findFlightAirline, formatFlightNumber } from '../flights/flightNumber';
import { listJourneys, type Journey } from '../route/journeys';

/** The legs that start a new ticket in the middle of a journey. */
export function listTicketChanges(trip: Trip): Leg[] {
  return listJourneys(trip).flatMap(({ legs }) =>
    legs.flatMap(({ leg }, index) =>
      index > 0 && leg.bookingGroup !== legs[index - 1]?.leg.bookingGroup ? leg : [],
    ),
  );
}

function listLegs(journey: Journey | undefined): Leg[] {
  return journey?.legs.map(({ leg }) => leg) ?? [];
}

/** Like `listUpcomingLegs`, but a flight missed last night still counts after midnight. */
export function listMissableLegs(trip: Trip, today: IsoDate): Leg[] {
  const fliesToday = trip.legs.some(({ depLocal }) => getDatePart(depLocal) === today);
  return listUpcomingLegs(trip, fliesToday ? today : addDays(today, -1));
}

/** The legs of the journey that is under way or comes next, or else of the last one. */
export function listUpcomingLegs(trip: Trip, today: IsoDate): Leg[] {
  const journeys = listJourneys(trip);
  const upcoming = journeys.find(({ last }) => getDatePart(last.leg.depLocal) >= today);
  return listLegs(upcoming ?? journeys.at(-1));
}

/** The legs of the latest journey that has started, or else of the first one. */
export function listRecentLegs(trip: Trip, today: IsoDate): Leg[] {
  const journeys = listJourneys(trip);
  const started = journeys.filter(({ first }) => getDatePart(first.leg.depLocal) <= today);
  return listLegs(started.at(-1) ?? journeys[0]);
}

/** "British Airways BA 5 to Tokyo (booking X7K2PQ)" */
export function describeLeg({ flightNo, toAirport, confirmation }: Leg): string {
  const parts = [
    findFlightAirline(flightNo)?.name,
    formatFlightNumber(flightNo) || 'the flight',
    `to ${getCityName(toAirport)}`,
    confirmation && `(booking ${confirmation})`,
  ];
  return parts.filter(Boolean).join(' ');
}
