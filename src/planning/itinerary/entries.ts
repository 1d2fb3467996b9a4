import type { Booking } from '../../model/booking';
import {
  addDays,
  getDatePart,
  getTimePart,
  joinDateTime,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  type ClockTime,
  type Instant,
  type IsoDate,
} from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import type { Trip } from '../../model/trip';
import { getCityName } from '../../reference/places/airports';
import { toInstant } from '../../reference/places/timeZones';
import { findHomeboundJourney, listJourneys, type Journey } from '../route/journeys';
import { sortLegs, type TimedLeg } from '../route/timedLegs';
import { getAirportZone, getStartZone, MIDDAY, NIGHT_TIME } from './entryZones';

interface EntryContent {
  /** Unique within the trip, and unchanged by an edit. */
  id: string;
  /** "London to Tokyo", or the booking's title. */
  title: string;
  /** The local date and time in `zone`. `time` is undefined when none was entered. */
  date: IsoDate;
  time: ClockTime | undefined;
  zone: string;
  /** The sort key. It is an estimate for an untimed entry, a check-in and a check-out. */
  instant: Instant;
}

export interface FlightEntry extends EntryContent {
  kind: 'flight';
  flight: TimedLeg;
}

export interface BookingEntry extends EntryContent {
  kind: 'checkIn' | 'checkOut' | 'transfer' | 'activity';
  booking: Booking;
}

export type ItineraryEntry = FlightEntry | BookingEntry;
export type EntryKind = ItineraryEntry['kind'];

export const ENTRY_KIND_LABELS: Record<EntryKind, string> = {
  flight: 'Flight',
  checkIn: 'Check in',
  checkOut: 'Check out',
  transfer: 'Transfer',
  activity: 'Activity',
};

/** Where an untimed entry sorts within its day. */
const DEFAULT_TIMES: Record<BookingEntry['kind'], ClockTime> = {
  checkOut: '00:00',
  transfer: MIDDAY,
  activity: MIDDAY,
  checkIn: '23:59',
};

const TIE_BREAK_ORDER: EntryKind[] = ['checkOut', 'transfer', 'checkIn', 'activity', 'flight'];

const AIRPORT_TRANSFER_WINDOW_MS = 5 * MINUTES_PER_HOUR * MS_PER_MINUTE;

const listTransferStarts = memoizeByIdentity((bookings: Booking[]): Instant[] =>
  bookings
    .filter((booking) => booking.type === 'transfer' && hasFixedTime(booking))
    .map((booking) => toInstant(booking.start, getStartZone(booking))),
);

function createFlightEntry(flight: TimedLeg): FlightEntry {
  const { id, fromAirport, toAirport, depLocal } = flight.leg;
  return {
    kind: 'flight',
    id: `flight:${id}`,
    title: `${getCityName(fromAirport)} to ${getCityName(toAirport)}`,
    date: getDatePart(depLocal),
    time: getTimePart(depLocal),
    zone: getAirportZone(fromAirport),
    instant: flight.departure,
    flight,
  };
}

function listNearbyTransferStarts(trip: Trip, instant: Instant): Instant[] {
  return listTransferStarts(trip.bookings).filter(
    (start) => Math.abs(start - instant) <= AIRPORT_TRANSFER_WINDOW_MS,
  );
}

function findLanding(trip: Trip, { kind, booking, date, zone }: BookingEntry): Instant | undefined {
  const nextDate = addDays(date, 1);
  const endsNextDay = getDatePart(booking.end ?? '') === nextDate;
  const landsThatDay = ({ first, last }: Journey): boolean => {
    // Tonight's room also follows a landing in the small hours, unless it is at the origin.
    const coversNight = kind === 'checkIn' && !(endsNextDay && first.from?.tz === zone);
    const dayEnd = joinDateTime(nextDate, coversNight ? NIGHT_TIME : '00:00');
    return last.to?.tz === zone && last.leg.arrLocal > date && last.leg.arrLocal < dayEnd;
  };
  const homebound = findHomeboundJourney(trip);
  const journeys = listJourneys(trip).filter((journey) => journey !== homebound);
  return journeys.find(landsThatDay)?.last.arrival;
}

function findTakeOff(trip: Trip, { date, zone }: BookingEntry): Instant | undefined {
  return listJourneys(trip)
    .map(({ first }) => first)
    .find(({ from, leg }) => from?.tz === zone && getDatePart(leg.depLocal) === date)?.departure;
}

/** Moves an entry to after its day's landing or before its take-off, airport transfers included. */
function clampToFlights(trip: Trip, entry: BookingEntry): Instant {
  const { kind, instant } = entry;
  const landing = kind === 'checkOut' ? undefined : findLanding(trip, entry);
  if (landing) return Math.max(instant, landing, ...listNearbyTransferStarts(trip, landing));
  const takeOff = kind === 'checkIn' ? undefined : findTakeOff(trip, entry);
  if (takeOff) return Math.min(instant, takeOff, ...listNearbyTransferStarts(trip, takeOff));
  return instant;
}

/** An overnight room is ready "from" check-in and kept "until" check-out, so neither is fixed. */
function hasFixedTime({ type, start, end }: Booking): boolean {
  if (type !== 'lodging') return getTimePart(start) !== '';
  const isDayRoom = end !== undefined && getDatePart(end) === getDatePart(start);
  return isDayRoom;
}

function createBookingEntry(
  trip: Trip,
  booking: Booking,
  kind: BookingEntry['kind'],
  dateWithOptionalTime: string,
): BookingEntry {
  const date = getDatePart(dateWithOptionalTime);
  const time = getTimePart(dateWithOptionalTime) || undefined;
  const zone = getStartZone(booking);
  const instant = toInstant(joinDateTime(date, time ?? DEFAULT_TIMES[kind]), zone);
  const { id, title } = booking;
  const entry = { kind, id: `${kind}:${id}`, title, date, time, zone, instant, booking };
  return hasFixedTime(booking) ? entry : { ...entry, instant: clampToFlights(trip, entry) };
}

function listBookingEntries(trip: Trip, booking: Booking): BookingEntry[] {
  const { type, start, end } = booking;
  if (type !== 'lodging') return [createBookingEntry(trip, booking, type, start)];
  const checkIn = createBookingEntry(trip, booking, 'checkIn', start);
  if (!end) return [checkIn];
  const checkOut = createBookingEntry(trip, booking, 'checkOut', end);
  return [checkIn, { ...checkOut, instant: Math.max(checkOut.instant, checkIn.instant + 1) }];
}

/** Flights and bookings in the order they happen. A lodging gives a check-in and a check-out. */
export const listItineraryEntries = memoizeByIdentity((trip: Trip): ItineraryEntry[] =>
  [
    ...sortLegs(trip.legs).map(createFlightEntry),
    ...trip.bookings.flatMap((booking) => listBookingEntries(trip, booking)),
  ].sort(
    (left, right) =>
      left.instant - right.instant ||
      TIE_BREAK_ORDER.indexOf(left.kind) - TIE_BREAK_ORDER.indexOf(right.kind),
  ),
);

export function findNextEntry(trip: Trip, now: Instant): ItineraryEntry | undefined {
  return listItineraryEntries(trip).find(({ instant }) => instant >= now);
}
