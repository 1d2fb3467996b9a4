import type { ReactElement } from 'react';
import { RadioChips } from '../../components/Chips';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FieldRow } from '../../components/fields/FieldRow';
import { PHONE_FIELD_PROPS } from '../../components/fields/phoneInput';
import { TextField } from '../../components/fields/TextField';
import { useForm } from '../../components/fields/useForm';
import { FormSheet } from '../../components/layout/FormSheet';
import { RemoveButton } from '../../components/RemoveButton';
import {
  BOOKING_TYPE_LABELS,
  BOOKING_TYPES,
  type Booking,
  type BookingType,
} from '../../model/booking';
import type { Trip } from '../../model/trip';
import { createId } from '../../services/ids';
import { createBookingFormSchema } from './bookingFormSchema';
import { resolveZone, toBookingFields, toFormValues } from './bookingFormValues';
import { ZoneField } from './ZoneField';

const TYPE_CHOICES = BOOKING_TYPES.map((value) => ({ value, label: BOOKING_TYPE_LABELS[value] }));

const FIELD_TEXTS: Record<BookingType, { example: string; start: string; end: string }> = {
  lodging: { example: 'Hotel, flat or a friend’s place', start: 'Check-in', end: 'Check-out' },
  transfer: { example: 'Train, taxi, ferry or hire car', start: 'Start', end: 'End' },
  activity: { example: 'Tour, table, show or meeting', start: 'Start', end: 'End' },
};

interface BookingSheetProps {
  /** Keeps its `id` when it has one, and gets a new one otherwise. */
  initialValues?: Partial<Booking>;
  /** Only read, to suggest the time zone and where the date pickers open. */
  trip?: Trip;
  /** The caller stores the booking and unmounts the sheet. */
  onSave: (booking: Booking) => void;
  onClose: () => void;
  /** Shows a delete button. */
  onRemove?: () => void;
}

export function BookingSheet({
  initialValues = {},
  trip,
  onSave,
  onClose,
  onRemove,
}: BookingSheetProps): ReactElement {
  const form = useForm({
    initialValues: toFormValues(initialValues),
    schema: createBookingFormSchema(trip),
    onSubmit: (values) =>
      onSave({ id: initialValues.id ?? createId(), ...toBookingFields(values, trip) }),
  });
  const { type, startDate, startTime, endTime, endZone } = form.values;
  const texts = FIELD_TEXTS[type];
  const zone = resolveZone(form.values, trip);

  return (
    <FormSheet
      title={initialValues.title === undefined ? 'Add a booking' : 'Edit booking'}
      form={form}
      submitLabel="Save booking"
      onClose={onClose}
    >
      <RadioChips label="Kind of booking" choices={TYPE_CHOICES} {...form.bind('type')} />
      <TextField label="Name" placeholder={texts.example} {...form.bind('title')} />
      <FieldRow>
        <DateTimeField
          mode="date"
          label={`${texts.start} date`}
          initialValue={trip?.departDate}
          {...form.bind('startDate')}
        />
        <DateTimeField
          mode="time"
          label={`${texts.start} time`}
          isClearable
          {...form.bind('startTime')}
        />
      </FieldRow>
      <FieldRow>
        <DateTimeField
          mode="date"
          label={`${texts.end} date`}
          initialValue={startDate || trip?.departDate}
          isClearable
          {...form.bind('endDate')}
        />
        <DateTimeField
          mode="time"
          label={`${texts.end} time`}
          initialValue={startTime}
          isClearable
          {...form.bind('endTime')}
        />
      </FieldRow>
      <ZoneField
        label="Time zone"
        hint="Times are optional. Enter them as they read on the booking."
        trip={trip}
        {...form.bind('zone')}
        value={zone}
      />
      {type === 'transfer' && endTime !== '' && (
        <ZoneField
          label="Time zone on arrival"
          trip={trip}
          {...form.bind('endZone')}
          value={endZone || zone}
        />
      )}
      <TextField label="Address" multiline autoComplete="off" {...form.bind('address')} />
      <TextField label="Phone" {...PHONE_FIELD_PROPS} {...form.bind('phone')} />
      <TextField
        label="Confirmation number"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('confirmation')}
      />
      <TextField label="Notes" multiline {...form.bind('notes')} />
      {onRemove && <RemoveButton label="Delete booking" onPress={onRemove} />}
    </FormSheet>
  );
}
