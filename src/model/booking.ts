import { object, type InferType } from 'yup';
import { isIsoDate, isLocalDateTime } from './dates';
import { createEnumField, textField } from './schemaFields';

export const BOOKING_TYPES = ['lodging', 'transfer', 'activity'] as const;

/** A booking keeps only its date when no time is known. */
const dateWithOptionalTimeField = textField.test({
  name: 'date-with-optional-time',
  message: '${path} must be YYYY-MM-DD or YYYY-MM-DDTHH:mm',
  skipAbsent: true,
  test: (value) => isIsoDate(value) || isLocalDateTime(value),
});

/** Flights are not stored as bookings: the itinerary derives them from the trip's legs. */
export const bookingSchema = object({
  id: textField,
  type: createEnumField(BOOKING_TYPES),
  title: textField,
  start: dateWithOptionalTimeField,
  end: dateWithOptionalTimeField.optional(),
  /** IANA time zone of `start` and `end`. */
  zone: textField,
  /** Overrides `zone` for `end`, on a transfer that arrives in another time zone. */
  endZone: textField.optional(),
  address: textField.optional(),
  phone: textField.optional(),
  confirmation: textField.optional(),
  notes: textField.optional(),
});
export type Booking = InferType<typeof bookingSchema>;
export type BookingType = Booking['type'];

export const BOOKING_TYPE_LABELS: Record<BookingType, string> = {
  lodging: 'Lodging',
  transfer: 'Transfer',
  activity: 'Activity',
};
