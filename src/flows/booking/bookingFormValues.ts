import type { Booking, BookingType } from '../../model/booking';
import { getDatePart, getTimePart, isIsoDate, joinDateTime } from '../../model/dates';
import type { Trip } from '../../model/trip';
import { getAirportZone, suggestBookingZone } from '../../planning/itinerary/entryZones';
import { isKnownZone } from '../../reference/places/timeZones';

export interface BookingFormValues {
  type: BookingType;
  title: string;
  startDate: string;
  startTime: string;
  endDate: string;
  endTime: string;
  /** Empty until the user chooses one. The trip suggests the zone until then. */
  zone: string;
  /** Empty when it equals `zone`. */
  endZone: string;
  address: string;
  phone: string;
  confirmation: string;
  notes: string;
}

export function toFormValues(booking: Partial<Booking>): BookingFormValues {
  const { start = '', end = '', zone = '', endZone = '' } = booking;
  return {
    type: booking.type ?? 'lodging',
    title: booking.title ?? '',
    startDate: getDatePart(start),
    startTime: getTimePart(start),
    endDate: getDatePart(end),
    endTime: getTimePart(end),
    zone: isKnownZone(zone) ? zone : '',
    endZone: isKnownZone(endZone) ? endZone : '',
    address: booking.address ?? '',
    phone: booking.phone ?? '',
    confirmation: booking.confirmation ?? '',
    notes: booking.notes ?? '',
  };
}

function joinOptionalTime(date: string, time: string): string {
  return time ? joinDateTime(date, time) : date;
}

/** Returns an empty string when no zone is chosen and there is no trip to suggest one. */
export function resolveZone(values: BookingFormValues, trip: Trip | undefined): string {
  const { zone, type, startDate, startTime } = values;
  if (zone || !trip) return zone;
  if (!isIsoDate(startDate)) return getAirportZone(trip.destAirport);
  return suggestBookingZone(trip, { type, start: joinOptionalTime(startDate, startTime) });
}

/** An end time with no end date falls on the start date. */
export function toBookingFields(
  values: BookingFormValues,
  trip: Trip | undefined,
): Omit<Booking, 'id'> {
  const { type, startDate, startTime, endDate, endTime, endZone } = values;
  const zone = resolveZone(values, trip);
  const changesZone = type === 'transfer' && endTime !== '' && endZone !== '' && endZone !== zone;
  return {
    type,
    title: values.title.trim(),
    start: joinOptionalTime(startDate, startTime),
    end: endDate || endTime ? joinOptionalTime(endDate || startDate, endTime) : undefined,
    zone,
    endZone: changesZone ? endZone : undefined,
    address: values.address.trim() || undefined,
    phone: values.phone.trim() || undefined,
    confirmation: values.confirmation.trim() || undefined,
    notes: values.notes.trim() || undefined,
  };
}
