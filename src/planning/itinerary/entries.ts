import type { Booking } from '../../model/booking';
import {
  getDatePart,
  getTimePart,
  joinDateTime,
  type ClockTime,
  type Instant,
  type IsoDate,
} from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import type { Trip } from '../../model/trip';
import { getCityName } from '../../reference/places/airports';
import { toInstant } from '../../reference/places/timeZones';
import { findHomeboundJourney, listJourneys } from '../route/journeys';
import { sortLegs, type TimedLeg } from '../route/timedLegs';
import { getDepartureZone, getStartZone, MIDDAY } from './entryZones';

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

function createFlightEntry(flight: TimedLeg): FlightEntry {
  const { id, fromAirport, toAirport, depLocal } = flight.leg;
  return {
    kind: 'flight',
    id: `flight:${id}`,
    title: `${getCityName(fromAirport)} to ${getCityName(toAirport)}`,
    date: getDatePart(depLocal),
    time: getTimePart(depLocal),
    zone: getDepartureZone(flight),
    instant: flight.departure,
    flight,
  };
}

/**
 * A room is ready "from" its check-in time and kept "until" its check-out time, so neither is an
 * appointment. Like untimed entries, they move to after the day's landing or before its take-off.
 */
function clampToFlights(trip: Trip, entry: BookingEntry): Instant {
  const { kind, date, zone, instant } = entry;
  const journeys = listJourneys(trip);
  const homebound = findHomeboundJourney(trip);
  const landing = journeys.find(
    (journey) =>
      journey !== homebound &&
      journey.last.to?.tz === zone &&
      getDatePart(journey.last.leg.arrLocal) === date,
  );
  if (landing && kind !== 'checkOut') return Math.max(instant, landing.last.arrival);
  const takeOff = journeys.find(
    ({ first }) => first.from?.tz === zone && getDatePart(first.leg.depLocal) === date,
  );
  return takeOff && kind !== 'checkIn' ? Math.min(instant, takeOff.first.departure) : instant;
}

function isAppointment({ type, start, end }: Booking): boolean {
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
  return isAppointment(booking) ? entry : { ...entry, instant: clampToFlights(trip, entry) };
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
