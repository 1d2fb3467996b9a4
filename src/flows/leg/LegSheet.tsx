import { useState, type ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { RadioChips } from '../../components/Chips';
import { requestConfirmation } from '../../components/feedback/feedbackStore';
import { AirportField } from '../../components/fields/AirportField';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FieldRow } from '../../components/fields/FieldRow';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { TextField } from '../../components/fields/TextField';
import { useForm, type FieldBinding } from '../../components/fields/useForm';
import { FormSheet } from '../../components/layout/FormSheet';
import { RemoveButton } from '../../components/RemoveButton';
import { SectionHeading } from '../../components/SectionHeading';
import { isIsoDate } from '../../model/dates';
import type { Leg } from '../../model/leg';
import { formatFlightNumber, parseFlightNumber } from '../../planning/flights/flightNumber';
import { findDurationProblem } from '../../planning/flights/legTimes';
import { findAirline } from '../../reference/flights/airlines';
import { createId } from '../../services/ids';
import { DurationNotice } from './DurationNotice';
import { legFormSchema } from './legFormSchema';
import {
  changeBookingGroup,
  listBookingChoices,
  shiftArrivalDate,
  toLegFields,
  toLegFormValues,
  type LegFormValues,
} from './legFormValues';
import { TerminalField } from './TerminalField';

interface LegSheetProps {
  /** `depLocal` and `arrLocal` may be a date without a time. Without an `id`, saving creates one. */
  initialValues: Partial<Leg>;
  title?: string;
  /** The legs whose bookings this one can join. */
  otherLegs?: readonly Partial<Leg>[];
  /** False hides the bags switch. */
  hasCheckedBags?: boolean;
  /** `onClose` follows, unless this returns false. */
  onSave: (leg: Leg) => boolean | void;
  /** Shows a remove button. */
  onRemove?: () => void;
  onClose: () => void;
}

function describeFlightNumber(text: string): string | undefined {
  const parsed = parseFlightNumber(text);
  if (!parsed) return undefined;
  const airlineName = findAirline(parsed.airlineCode)?.name ?? 'Airline not in our data';
  return `${airlineName} · ${formatFlightNumber(text)}`;
}

async function confirmDuration(leg: Leg): Promise<boolean> {
  const problem = findDurationProblem(leg);
  if (!problem) return true;
  return requestConfirmation({
    title: problem.title,
    message: problem.reason,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Check times',
    icon: 'time-outline',
  });
}

/** The form for one leg. It does not write to the store; `useLegEditor` does that for a trip. */
export function LegSheet({
  initialValues,
  title = initialValues.id ? 'Edit flight' : 'Add a flight',
  otherLegs = [],
  hasCheckedBags = true,
  onSave,
  onRemove,
  onClose,
}: LegSheetProps): ReactElement {
  const [initialFormValues] = useState(() => toLegFormValues(initialValues));
  const [isArrivalDateSet, setIsArrivalDateSet] = useState(false);

  async function saveLeg(values: LegFormValues): Promise<void> {
    const leg = { id: initialValues.id ?? createId(), ...toLegFields(values) };
    if ((await confirmDuration(leg)) && onSave(leg) !== false) onClose();
  }

  const form = useForm({
    initialValues: initialFormValues,
    schema: legFormSchema,
    onSubmit: saveLeg,
  });
  const { values } = form;

  /** Clears a terminal that was stored for the previous airport, but not one that was just typed. */
  function bindAirport(
    name: 'fromAirport' | 'toAirport',
    terminalName: 'depTerminal' | 'arrTerminal',
  ): FieldBinding<string> {
    const hasStoredTerminal =
      values[name] !== '' && values[terminalName] === initialFormValues[terminalName];
    return {
      ...form.bind(name),
      onChange: (code) =>
        form.setValues({
          [name]: code,
          [terminalName]: hasStoredTerminal && code !== values[name] ? '' : values[terminalName],
        }),
    };
  }

  function setDepartureDate(depDate: string): void {
    if (isArrivalDateSet || !isIsoDate(depDate)) form.setValues({ depDate });
    else form.setValues({ depDate, arrDate: shiftArrivalDate(initialFormValues, depDate) });
  }

  function setArrivalDate(arrDate: string): void {
    setIsArrivalDateSet(true);
    form.setValues({ arrDate });
  }

  return (
    <FormSheet title={title} form={form} submitLabel="Save flight" onClose={onClose}>
      <TextField
        label="Flight number"
        placeholder="Optional, such as BA 5"
        hint={describeFlightNumber(values.flightNo)}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('flightNo')}
      />
      <AirportField allowsUnknownCode label="From" {...bindAirport('fromAirport', 'depTerminal')} />
      <AirportField allowsUnknownCode label="To" {...bindAirport('toAirport', 'arrTerminal')} />
      <SectionHeading title="Times" hint="Local at each airport, as on your ticket." />
      <FieldRow>
        <DateTimeField
          mode="date"
          label="Departure date"
          {...form.bind('depDate')}
          onChange={setDepartureDate}
        />
        <DateTimeField mode="time" label="Departure time" {...form.bind('depTime')} />
      </FieldRow>
      <FieldRow>
        <DateTimeField
          mode="date"
          label="Arrival date"
          {...form.bind('arrDate')}
          onChange={setArrivalDate}
        />
        <DateTimeField
          mode="time"
          label="Arrival time"
          initialValue={values.depTime}
          {...form.bind('arrTime')}
        />
      </FieldRow>
      <DurationNotice leg={toLegFields(values)} onChangeArrivalDate={setArrivalDate} />
      <SectionHeading title="Booking and terminals" hint="These sharpen the connection check." />
      {otherLegs.length > 0 && (
        <RadioChips
          label="Booking"
          choices={listBookingChoices(initialFormValues.bookingGroup, otherLegs)}
          value={values.bookingGroup}
          onChange={(group) => form.setValues(changeBookingGroup(values, group, otherLegs))}
        />
      )}
      {hasCheckedBags && (
        <RowCard>
          <SwitchRow
            label="Bags checked through"
            hint="Turn off if you collect them after this flight and check them in for the next."
            {...form.bind('bagsThrough')}
          />
        </RowCard>
      )}
      <TerminalField
        label="Departure terminal"
        airport={values.fromAirport}
        {...form.bind('depTerminal')}
      />
      <TerminalField
        label="Arrival terminal"
        airport={values.toAirport}
        {...form.bind('arrTerminal')}
      />
      <TextField
        label="Confirmation number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('confirmation')}
      />
      {onRemove && <RemoveButton label="Remove flight" onPress={onRemove} />}
    </FormSheet>
  );
}
