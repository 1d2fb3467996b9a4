import type { ReactElement } from 'react';
import { RadioChips, type Choice } from '../../../components/Chips';
import { AirportField } from '../../../components/fields/AirportField';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { FieldRow } from '../../../components/fields/FieldRow';
import { TextField } from '../../../components/fields/TextField';
import type { Form } from '../../../components/fields/useForm';
import type { TripFormValues } from '../tripFormValues';

const TRIP_TYPES: Choice<TripFormValues['type']>[] = [
  { value: 'return', label: 'Return' },
  { value: 'oneWay', label: 'One-way' },
];

export function RouteFields({ form }: { form: Form<TripFormValues> }): ReactElement {
  return (
    <>
      <RadioChips label="Trip type" choices={TRIP_TYPES} {...form.bind('type')} />
      <AirportField label="From" {...form.bind('originAirport')} />
      <AirportField label="To" {...form.bind('destAirport')} />
      <FieldRow>
        <DateTimeField mode="date" label="Departure date" {...form.bind('departDate')} />
        {form.values.type === 'return' ? (
          <DateTimeField
            mode="date"
            label="Return date"
            initialValue={form.values.departDate}
            {...form.bind('returnDate')}
          />
        ) : (
          <TextField
            label="Days to plan for"
            hint="Optional"
            inputMode="numeric"
            {...form.bind('plannedDays')}
          />
        )}
      </FieldRow>
    </>
  );
}
