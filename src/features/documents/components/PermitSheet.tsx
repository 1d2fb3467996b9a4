import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { Button } from '../../../components/Button';
import { RadioChips, type Choice } from '../../../components/Chips';
import { showToast } from '../../../components/feedback/feedbackStore';
import { CountryField } from '../../../components/fields/CountryField';
import { createDateRule } from '../../../components/fields/dateRule';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { Text } from '../../../components/Text';
import type { Permit } from '../../../model/passport';
import type { Trip } from '../../../model/trip';
import { describePermit, removePermit, savePermit } from '../../../planning/documents/permits';
import { useUpdateTrip } from '../../../store/hooks';

const KIND_CHOICES: Choice<Permit['kind']>[] = [
  { value: 'visa', label: 'Visa' },
  { value: 'residence', label: 'Residence permit' },
];

const permitFormSchema = object({
  kind: string(),
  countryCode: string().required('Choose the country that issued it.'),
  expiryDate: createDateRule({ min: 2000, max: 2099 }).when('kind', {
    is: 'visa',
    then: (rule) => rule.required('Enter the day that the visa runs out.'),
  }),
});

interface PermitSheetProps {
  trip: Trip;
  permit: Permit;
  onClose: () => void;
}

export function PermitSheet({ trip, permit, onClose }: PermitSheetProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const isSaved = trip.documents.permits.some(({ id }) => id === permit.id);
  const form = useForm({
    initialValues: { ...permit, expiryDate: permit.expiryDate ?? '' },
    schema: permitFormSchema,
    onSubmit(values) {
      const edited = { ...values, expiryDate: values.expiryDate || undefined };
      if (updateTrip((current) => savePermit(current, edited))) onClose();
    },
  });

  function handleRemove(): void {
    updateTrip((current) => removePermit(current, permit.id));
    onClose();
    showToast({
      message: `Removed your ${describePermit(permit)}`,
      action: {
        label: 'Undo',
        onPress: () => updateTrip((current) => savePermit(current, permit)),
      },
    });
  }

  return (
    <FormSheet title="Visa or permit" form={form} onClose={onClose}>
      <RadioChips label="Kind" choices={KIND_CHOICES} {...form.bind('kind')} />
      <CountryField label="Issued by" {...form.bind('countryCode')} />
      <DateTimeField
        mode="date"
        label="Valid until"
        startsWithYear
        isClearable
        {...form.bind('expiryDate')}
      />
      <Text variant="caption">
        Leave the date empty for permanent residence. Runup never asks for the number.
      </Text>
      {isSaved && (
        <Button variant="dangerText" icon="trash-outline" label="Remove" onPress={handleRemove} />
      )}
    </FormSheet>
  );
}
