import { MINUTES_PER_HOUR, MS_PER_MINUTE, type Instant } from '../../model/dates';
import type { Direction } from '../../model/leadTimes';
import type { Trip } from '../../model/trip';
import { getDepartureZone } from '../itinerary/entryZones';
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
  const { checkInOpensHrs, arriveBeforeMin, homeToAirportMin } = trip.leadTimes[direction];
  const airportArrival = subtractMinutes(flight.departure, arriveBeforeMin);
  return {
    flight,
    zone: getDepartureZone(flight),
    checkInOpens: subtractMinutes(flight.departure, checkInOpensHrs * MINUTES_PER_HOUR),
    leaveHome: subtractMinutes(airportArrival, homeToAirportMin),
    airportArrival,
    bagDrop: subtractMinutes(flight.departure, BAG_DROP_MINUTES),
    gateClose: subtractMinutes(flight.departure, GATE_CLOSE_MINUTES),
  };
}
