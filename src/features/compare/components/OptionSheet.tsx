import { useState, type ReactElement } from 'react';
import { object, string } from 'yup';
import { RowCard } from '../../../components/Card';
import { showToast } from '../../../components/feedback/feedbackStore';
import { AmountField } from '../../../components/fields/AmountField';
import {
  amountInputSchema,
  formatAmountInput,
  parseAmountInput,
} from '../../../components/fields/amountInput';
import { CurrencyField } from '../../../components/fields/CurrencyField';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { RemoveButton } from '../../../components/RemoveButton';
import { removeById, upsertById } from '../../../model/collections';
import type { Option } from '../../../model/leg';
import type { Trip } from '../../../model/trip';
import { isChosen, markChosen } from '../../../planning/compare/choice';
import { getHomeCurrency } from '../../../planning/money/rates';
import { createId } from '../../../services/ids';
import { useProfile, useUpdateTrip } from '../../../store/hooks';

const MAX_LABEL_LENGTH = 40;

const optionFormSchema = object({
  label: string().trim().required('Give the option a name.'),
  price: amountInputSchema,
});

interface OptionFormValues {
  label: string;
  price: string;
  currency: string;
  copiesFlights: boolean;
}

function suggestLabel(options: readonly Option[], number: number = options.length + 1): string {
  const label = `Option ${number}`;
  return options.some((option) => option.label === label)
    ? suggestLabel(options, number + 1)
    : label;
}

interface OptionSheetProps {
  trip: Trip;
  /** Undefined for a new option. */
  option: Option | undefined;
  onClose: () => void;
}

export function OptionSheet({ trip, option, onClose }: OptionSheetProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const profile = useProfile();
  const canCopyFlights = !option && trip.legs.length > 0;
  const [initialValues] = useState<OptionFormValues>(() => ({
    label: option?.label ?? suggestLabel(trip.options),
    price: formatAmountInput(option?.price ?? ''),
    currency: (option ?? trip.options.at(-1))?.currency ?? getHomeCurrency(trip, profile),
    copiesFlights: canCopyFlights && trip.options.length === 0,
  }));

  function updateOptions(update: (options: Option[]) => Option[]): boolean {
    return updateTrip((current) => ({ ...current, options: update(current.options) }));
  }

  function saveOption({ label, price, currency, copiesFlights }: OptionFormValues): void {
    const saved: Option = {
      ...(option ?? { id: createId(), chosen: false, legs: copiesFlights ? trip.legs : [] }),
      label: label.trim(),
      price: parseAmountInput(price) ?? '',
      currency,
    };
    const becomesChosen = copiesFlights && !trip.options.some((other) => isChosen(trip, other));
    const isSaved = updateOptions((current) => {
      const options = upsertById(current, saved);
      return becomesChosen ? markChosen(options, saved.id) : options;
    });
    if (isSaved) onClose();
  }

  function removeOption(removed: Option): void {
    updateOptions((options) => removeById(options, removed.id));
    onClose();
    showToast({
      message: 'Option removed.',
      action: {
        label: 'Undo',
        onPress: () => updateOptions((options) => upsertById(options, removed)),
      },
    });
  }

  const form = useForm({ initialValues, schema: optionFormSchema, onSubmit: saveOption });

  return (
    <FormSheet
      title={option ? 'Edit option' : 'New option'}
      form={form}
      submitLabel="Save option"
      onClose={onClose}
    >
      <TextField label="Name" maxLength={MAX_LABEL_LENGTH} {...form.bind('label')} />
      <AmountField
        label="Total price"
        hint="With bags and seats, so that the options compare fairly."
        currencyCode={form.values.currency}
        {...form.bind('price')}
      />
      <CurrencyField label="Currency" {...form.bind('currency')} />
      {canCopyFlights && (
        <RowCard>
          <SwitchRow
            label="Start from the current flights"
            hint="Changes to the copy leave the trip as it is."
            {...form.bind('copiesFlights')}
          />
        </RowCard>
      )}
      {option && <RemoveButton label="Remove option" onPress={() => removeOption(option)} />}
    </FormSheet>
  );
}
