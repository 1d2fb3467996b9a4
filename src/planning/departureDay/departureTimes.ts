import { MINUTES_PER_HOUR, MS_PER_MINUTE, type Instant } from '../../model/dates';
import type { Direction } from '../../model/leadTimes';
import type { Trip } from '../../model/trip';
import { toInstant } from '../../reference/places/timeZones';
import { getAirportZone } from '../itinerary/entryZones';
import { findHomeboundJourney, findOutboundJourney } from '../route/journeys';
import type { TimedLeg } from '../route/timedLegs';

/** Typical deadlines before departure. Each airline sets its own. */
export const BAG_DROP_MINUTES = 60;
export const GATE_CLOSE_MINUTES = 20;

export interface DepartureTimes {
  /** The first leg of the journey. */
  flight: TimedLeg;
  /** The departure airport's IANA time zone, in which every instant here is shown. */
  zone: string;
  departure: Instant;
  checkInOpens: Instant;
  leaveHome: Instant;
  airportArrival: Instant;
  bagDrop: Instant;
  gateClose: Instant;
}

function subtractMinutes(instant: Instant, minuteCount: number): Instant {
  return instant - minuteCount * MS_PER_MINUTE;
}

/** Returns undefined while the trip has no flight in that direction. */
export function getDepartureTimes(trip: Trip, direction: Direction): DepartureTimes | undefined {
  const journey = direction === 'outbound' ? findOutboundJourney(trip) : findHomeboundJourney(trip);
  if (!journey) return undefined;
  const flight = journey.first;
  // An airport that the data lacks is taken to share the zone of that end of the trip.
  const zone =
    flight.from?.tz ??
    getAirportZone(direction === 'outbound' ? trip.originAirport : trip.destAirport);
  const departure = toInstant(flight.leg.depLocal, zone);
  const { checkInOpensHrs, arriveBeforeMin, homeToAirportMin } = trip.leadTimes[direction];
  const airportArrival = subtractMinutes(departure, arriveBeforeMin);
  return {
    flight,
    zone,
    departure,
    checkInOpens: subtractMinutes(departure, checkInOpensHrs * MINUTES_PER_HOUR),
    leaveHome: subtractMinutes(airportArrival, homeToAirportMin),
    airportArrival,
    bagDrop: subtractMinutes(departure, BAG_DROP_MINUTES),
    gateClose: subtractMinutes(departure, GATE_CLOSE_MINUTES),
  };
}
