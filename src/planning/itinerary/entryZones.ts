import type { Booking } from '../../model/booking';
import {
  addDays,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
} from '../../model/dates';
import type { Trip } from '../../model/trip';
import { findAirport } from '../../reference/places/airports';
import { isKnownZone } from '../../reference/places/timeZones';
import { sortLegs } from '../route/timedLegs';

const FALLBACK_ZONE = 'UTC';
/** A room is where the user is in the small hours after check-in, however late the flight lands. */
export const NIGHT_TIME = '04:00';
export const MIDDAY = '12:00';

/** A restored backup can name a zone that the bundled table lacks. */
function toKnownZone(zone: string): string {
  return isKnownZone(zone) ? zone : FALLBACK_ZONE;
}

export function getStartZone(booking: Booking): string {
  return toKnownZone(booking.zone);
}

export function getEndZone(booking: Booking): string {
  return toKnownZone(booking.endZone ?? booking.zone);
}

/** "New York time" for America/New_York. */
export function formatZone(zone: string): string {
  const place = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return zone.includes('/') ? `${place} time` : zone;
}

export function getAirportZone(iata: string): string {
  return findAirport(iata)?.tz ?? FALLBACK_ZONE;
}

function getZoneAt(trip: Trip, local: LocalDateTime): string {
  const flights = sortLegs(trip.legs);
  const lastLanded = flights.findLast(({ leg }) => leg.arrLocal <= local);
  const next = flights[lastLanded ? flights.indexOf(lastLanded) + 1 : 0];
  // On an open jaw the user has reached the next airport by the day of its flight.
  if (next?.from && getDatePart(next.leg.depLocal) === getDatePart(local)) return next.from.tz;
  if (lastLanded?.to) return lastLanded.to.tz;
  return getAirportZone(local < trip.departDate ? trip.originAirport : trip.destAirport);
}

/** The zone of the place where the trip's flights put the user when the booking starts. */
export function suggestBookingZone(
  trip: Trip,
  { type, start }: Pick<Booking, 'type' | 'start'>,
): string {
  const date = getDatePart(start);
  return getZoneAt(
    trip,
    type === 'lodging'
      ? joinDateTime(addDays(date, 1), NIGHT_TIME)
      : joinDateTime(date, getTimePart(start) || MIDDAY),
  );
}
