import { lazy, object, string, type Lazy, type StringSchema } from 'yup';
import { createDateRule } from '../../components/fields/dateRule';
import { phoneInputSchema } from '../../components/fields/phoneInput';
import type { Booking } from '../../model/booking';
import { isLocalDateTime, type Instant } from '../../model/dates';
import type { Trip } from '../../model/trip';
import { listInstants } from '../../reference/places/timeZones';
import { toBookingFields, toFormValues, type BookingFormValues } from './bookingFormValues';

/** Returns undefined while the date, the time or the zone is missing. */
function findInstants(local: string | undefined, zone: string): Instant[] | undefined {
  return local && zone && isLocalDateTime(local) ? listInstants(local, zone) : undefined;
}

function createTimeRule(local: string | undefined, zone: string): StringSchema {
  return string().test(
    'exists',
    'The clocks go forward that night and skip this time.',
    () => findInstants(local, zone)?.length !== 0,
  );
}

function isEndTimeInOrder({ start, end, zone, endZone }: Omit<Booking, 'id'>): boolean {
  const startInstant = findInstants(start, zone)?.at(0);
  const endInstant = findInstants(end, endZone ?? zone)?.at(-1);
  return startInstant === undefined || endInstant === undefined || endInstant >= startInstant;
}

/** Formik hands empty strings to the schema as undefined. */
function restoreEmptyStrings(values: Partial<BookingFormValues>): BookingFormValues {
  const definedEntries = Object.entries(values).filter(([, value]) => value !== undefined);
  return { ...toFormValues({}), ...Object.fromEntries(definedEntries) };
}

export function createBookingFormSchema(trip: Trip | undefined): Lazy<unknown> {
  return lazy((partialValues: Partial<BookingFormValues>) => {
    const values = restoreEmptyStrings(partialValues);
    const booking = toBookingFields(values, trip);
    const orderMessage =
      values.type === 'lodging'
        ? 'Check-out cannot be before check-in.'
        : 'The end cannot be before the start.';
    return object({
      title: string().trim().required('Give the booking a name.'),
      startDate: createDateRule().required('Choose the date.'),
      startTime: createTimeRule(booking.start, booking.zone),
      endDate: createDateRule()
        .test(
          'required',
          'Choose the day you check out.',
          (date) => Boolean(date) || values.type !== 'lodging' || values.endTime === '',
        )
        .test(
          'order',
          orderMessage,
          (date) => !date || date >= values.startDate || booking.endZone !== undefined,
        ),
      endTime: createTimeRule(booking.end, booking.endZone ?? booking.zone).test(
        'order',
        values.type === 'lodging'
          ? orderMessage
          : 'That is before the start. If it ends later, set the date.',
        () => isEndTimeInOrder(booking),
      ),
      zone: string().test('required', 'Choose the nearest city.', () => booking.zone !== ''),
      phone: phoneInputSchema,
    });
  });
}
