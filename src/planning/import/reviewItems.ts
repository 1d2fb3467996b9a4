import type { Booking } from '../../model/booking';
import {
  getDatePart,
  getTimePart,
  joinDateTime,
  type ClockTime,
  type IsoDate,
} from '../../model/dates';
import type { Leg } from '../../model/leg';
import type { Trip } from '../../model/trip';
import { findAirport } from '../../reference/places/airports';
import { createBookingGroup } from '../flights/legEdits';
import { describeSkippedTime } from '../flights/legTimes';
import { areCompatible, areTitlesCompatible } from './mergeReservations';
import {
  isFlight,
  omitUndefined,
  type FlightReservation,
  type LodgingReservation,
  type Reservation,
} from './reservation';

export type TripEntries = Pick<Trip, 'legs' | 'bookings'>;

/** `id` is that of the saved leg or booking when the item updates one. */
interface ItemIdentity {
  id: string;
  isUpdate: boolean;
}

/** An unknown value is an empty string, and a date without a time has no "T" part. */
interface FlightItem extends ItemIdentity {
  leg: Leg;
  boardingTime?: ClockTime;
  /** A stated arrival time whose date is unknown. The form offers it on the departure date. */
  formDefaults?: Pick<Leg, 'arrLocal'>;
}

/** `booking.zone` stays empty until the booking is added to a trip, whose flights suggest it. */
interface LodgingItem extends ItemIdentity {
  booking: Booking;
}

export type ReviewItem = FlightItem | LodgingItem;

type Matcher<Found, Saved> = (found: Found, saved: Saved) => boolean;

function isSameReference(left: string | undefined, right: string | undefined): boolean {
  return left !== undefined && left.toUpperCase() === right?.toUpperCase();
}

function hasSameRoute(flight: FlightReservation, leg: Leg): boolean {
  return flight.fromAirport === leg.fromAirport && flight.toAirport === leg.toAirport;
}

const LEG_MATCHERS: Matcher<FlightReservation, Leg>[] = [
  (flight, leg) => hasSameRoute(flight, leg) && flight.depDate === getDatePart(leg.depLocal),
  (flight, leg) =>
    flight.flightNo === leg.flightNo &&
    areCompatible(flight.depDate, getDatePart(leg.depLocal)) &&
    areCompatible(flight.fromAirport, leg.fromAirport),
  // The flight was moved to another day.
  (flight, leg) =>
    hasSameRoute(flight, leg) && isSameReference(flight.confirmation, leg.confirmation),
];

const BOOKING_MATCHERS: Matcher<LodgingReservation, Booking>[] = [
  (lodging, booking) =>
    lodging.checkInDate === getDatePart(booking.start) &&
    areTitlesCompatible(lodging.title, booking.title),
  (lodging, booking) =>
    isSameReference(lodging.confirmation, booking.confirmation) &&
    (lodging.checkInDate === getDatePart(booking.start) ||
      areTitlesCompatible(lodging.title, booking.title)),
];

/** Applies the matchers in order of certainty, and matches each saved entry at most once. */
function matchSavedEntries<Found, Saved>(
  foundEntries: Found[],
  savedEntries: Saved[],
  matchers: Matcher<Found, Saved>[],
): Map<Found, Saved> {
  const matches = new Map<Found, Saved>();
  const unmatched = new Set(savedEntries);
  for (const isMatch of matchers) {
    for (const found of foundEntries.filter((entry) => !matches.has(entry))) {
      const saved = [...unmatched].find((entry) => isMatch(found, entry));
      if (saved === undefined) continue;
      matches.set(found, saved);
      unmatched.delete(saved);
    }
  }
  return matches;
}

/** Keeps the saved value where the source gives no date, or the same date without a time. */
function mergeDateTime(
  date: IsoDate | undefined,
  time: ClockTime | undefined,
  saved: string = '',
): string {
  if (!date) return saved;
  if (time) return joinDateTime(date, time);
  return getDatePart(saved) === date ? saved : date;
}

function removeSkippedTime(local: string, iata: string): string {
  const airport = findAirport(iata);
  return airport && getTimePart(local) && describeSkippedTime(local, airport)
    ? getDatePart(local)
    : local;
}

function buildLeg(
  flight: FlightReservation,
  saved: Leg | undefined,
): Omit<Leg, 'id' | 'bookingGroup'> {
  // The saved times and terminals belong to the old flight once its day or number changes.
  const isSameFlight =
    saved !== undefined &&
    areCompatible(flight.depDate, getDatePart(saved.depLocal)) &&
    areCompatible(flight.flightNo, saved.flightNo || undefined);
  const kept = isSameFlight ? saved : undefined;
  const isRetimed = !areCompatible(flight.depTime, getTimePart(kept?.depLocal ?? ''));
  const fromAirport = flight.fromAirport ?? saved?.fromAirport ?? '';
  const toAirport = flight.toAirport ?? saved?.toAirport ?? '';
  return {
    flightNo: flight.flightNo ?? kept?.flightNo ?? '',
    fromAirport,
    toAirport,
    depLocal: removeSkippedTime(
      mergeDateTime(flight.depDate, flight.depTime, kept?.depLocal),
      fromAirport,
    ),
    arrLocal: removeSkippedTime(
      mergeDateTime(flight.arrDate, flight.arrTime, isRetimed ? '' : kept?.arrLocal),
      toAirport,
    ),
    depTerminal: flight.depTerminal ?? kept?.depTerminal,
    arrTerminal: flight.arrTerminal ?? kept?.arrTerminal,
    bagsThrough: saved?.bagsThrough ?? true,
    confirmation: flight.confirmation ?? saved?.confirmation,
  };
}

function buildFlightItems(
  flights: FlightReservation[],
  savedLegs: Leg[],
  createId: () => string,
): FlightItem[] {
  const matches = matchSavedEntries(flights, savedLegs, LEG_MATCHERS);
  // One reference is one ticket. Flights that one source lists without a reference share a ticket.
  const getTicketKey = ({ confirmation = '' }: { confirmation?: string }): string =>
    confirmation.toUpperCase();
  const groupsByTicket = new Map(
    savedLegs.filter((leg) => leg.confirmation).map((leg) => [getTicketKey(leg), leg.bookingGroup]),
  );
  for (const [flight, { bookingGroup }] of matches) {
    const isOtherTicket =
      flight.confirmation && [...groupsByTicket.values()].includes(bookingGroup);
    if (!isOtherTicket && !groupsByTicket.has(getTicketKey(flight)))
      groupsByTicket.set(getTicketKey(flight), bookingGroup);
  }

  return flights.map((flight) => {
    const { depDate, arrDate, arrTime } = flight;
    const saved = matches.get(flight);
    const usedGroups = [...savedLegs.map((leg) => leg.bookingGroup), ...groupsByTicket.values()];
    const ticketGroup = groupsByTicket.get(getTicketKey(flight)) ?? createBookingGroup(usedGroups);
    groupsByTicket.set(getTicketKey(flight), ticketGroup);
    const keepsTicket =
      saved && (!flight.confirmation || isSameReference(flight.confirmation, saved.confirmation));
    const id = saved?.id ?? createId();
    return {
      id,
      isUpdate: saved !== undefined,
      leg: {
        id,
        ...buildLeg(flight, saved),
        bookingGroup: keepsTicket ? saved.bookingGroup : ticketGroup,
      },
      boardingTime: flight.boardingTime,
      formDefaults:
        depDate && arrTime && !arrDate ? { arrLocal: joinDateTime(depDate, arrTime) } : undefined,
    };
  });
}

function buildLodgingItems(
  lodgings: LodgingReservation[],
  savedBookings: Booking[],
  createId: () => string,
): LodgingItem[] {
  const savedLodgings = savedBookings.filter(({ type }) => type === 'lodging');
  const matches = matchSavedEntries(lodgings, savedLodgings, BOOKING_MATCHERS);
  return lodgings.map((lodging) => {
    const { title, address, phone, confirmation } = lodging;
    const saved = matches.get(lodging);
    const booking: Booking = {
      ...(saved ?? { id: createId(), type: 'lodging', title: '', zone: '' }),
      ...omitUndefined<Partial<Booking>>({ title, address, phone, confirmation }),
      start: mergeDateTime(lodging.checkInDate, lodging.checkInTime, saved?.start),
      end: mergeDateTime(lodging.checkOutDate, lodging.checkOutTime, saved?.end) || undefined,
    };
    return { id: booking.id, isUpdate: saved !== undefined, booking };
  });
}

/** What saving would store: each reservation laid over the saved entry that it repeats, if any. */
export function buildReviewItems(
  reservations: Reservation[],
  saved: TripEntries,
  createId: () => string,
): ReviewItem[] {
  const lodgings = reservations.filter((reservation) => reservation.type === 'lodging');
  return [
    ...buildFlightItems(reservations.filter(isFlight), saved.legs, createId),
    ...buildLodgingItems(lodgings, saved.bookings, createId),
  ];
}

/** The fields that the user must supply before `item` can be saved, in the user's words. */
export function listMissingFields(item: ReviewItem): string[] {
  const values =
    'leg' in item
      ? {
          'departure airport': item.leg.fromAirport,
          'arrival airport': item.leg.toAirport,
          'departure date': getDatePart(item.leg.depLocal),
          'departure time': getTimePart(item.leg.depLocal),
          [item.formDefaults ? 'arrival date' : 'arrival time']: getTimePart(item.leg.arrLocal),
        }
      : { name: item.booking.title, 'check-in date': item.booking.start };
  return Object.entries(values).flatMap(([label, value]) => (value ? [] : label));
}

export function listCompleteEntries(items: ReviewItem[]): TripEntries {
  const completeItems = items.filter((item) => listMissingFields(item).length === 0);
  return {
    legs: completeItems.flatMap((item) => ('leg' in item ? item.leg : [])),
    bookings: completeItems.flatMap((item) => ('booking' in item ? item.booking : [])),
  };
}
