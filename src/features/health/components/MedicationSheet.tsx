import type { ReactElement } from 'react';
import { number, object, string } from 'yup';
import { RowCard } from '../../../components/Card';
import { formatAmountInput, parseAmountInput } from '../../../components/fields/amountInput';
import { StepperRow } from '../../../components/fields/StepperRow';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { RemoveButton } from '../../../components/RemoveButton';
import { Tile } from '../../../components/Tile';
import type { ItemSheetProps } from '../../../components/useListEditor';
import type { Medication } from '../../../model/health';
import { formatCount, formatList } from '../../../model/text';
import {
  describeQuantityFormula,
  getMedicationQuantity,
} from '../../../planning/health/medicationQuantity';
import { matchSubstances } from '../../../reference/health/substances';
import type { TripScreenProps } from '../../../routes';

const DOSES_PER_DAY_RANGE = { min: 0.01, max: 100 };
const MAX_BUFFER_DAYS = 90;

function parseDosesPerDay(text: string = ''): number | undefined {
  const doses = Number(parseAmountInput(text));
  return doses >= DOSES_PER_DAY_RANGE.min && doses <= DOSES_PER_DAY_RANGE.max ? doses : undefined;
}

const medicationFormSchema = object({
  bufferDays: number(),
  name: string().trim().required('Enter the name on the packet.'),
  dosesPerDay: string().test(
    'doses',
    `Enter a number from ${DOSES_PER_DAY_RANGE.min} to ${DOSES_PER_DAY_RANGE.max}, such as 2 or 0.5.`,
    (text) => parseDosesPerDay(text) !== undefined,
  ),
});

function describeMatch(medicineName: string): string {
  const names = matchSubstances(medicineName).map(({ name }) => name);
  return names.length > 0
    ? `We check this as ${formatList(names)}.`
    : 'Include the active ingredient if you can: rules name ingredients.';
}

export function MedicationSheet({
  trip,
  item,
  onSave,
  onRemove,
  onClose,
}: TripScreenProps & ItemSheetProps<Medication>): ReactElement {
  const form = useForm({
    initialValues: { ...item, dosesPerDay: formatAmountInput(String(item.dosesPerDay)) },
    schema: medicationFormSchema,
    onSubmit: (values) =>
      onSave({
        ...values,
        name: values.name.trim(),
        dosesPerDay: parseDosesPerDay(values.dosesPerDay) ?? item.dosesPerDay,
      }),
  });
  const { name, bufferDays } = form.values;
  const dosage = {
    dosesPerDay: parseDosesPerDay(form.values.dosesPerDay) ?? 0,
    bufferDays: bufferDays || 0,
  };
  const quantity = getMedicationQuantity(trip, dosage);

  return (
    <FormSheet
      title={onRemove ? 'Edit medicine' : 'Add a medicine'}
      form={form}
      submitLabel="Save medicine"
      onClose={onClose}
    >
      <TextField
        label="Name and strength"
        hint={describeMatch(name)}
        autoCorrect={false}
        {...form.bind('name')}
      />
      <TextField
        label="Doses a day"
        hint="For every other day, enter 0.5."
        inputMode="decimal"
        {...form.bind('dosesPerDay')}
      />
      <RowCard>
        <StepperRow
          label="Spare days"
          hint="In case you are delayed"
          min={0}
          max={MAX_BUFFER_DAYS}
          inputUnit="days"
          isInForm
          {...form.bind('bufferDays')}
        />
        <SwitchRow
          label="Restricted medicine"
          hint="Turn on if you know that it is controlled"
          {...form.bind('restricted')}
        />
      </RowCard>
      {quantity ? (
        <Tile
          variant="navy"
          icon="medkit-outline"
          eyebrow="To pack"
          figure={formatCount(quantity, 'dose')}
          caption={describeQuantityFormula(trip, dosage)}
        />
      ) : null}
      {onRemove && <RemoveButton label="Remove medicine" onPress={onRemove} />}
    </FormSheet>
  );
}
