import type { ReactElement } from 'react';
import { object } from 'yup';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { Text } from '../../../components/Text';
import { useAppStore, useProfile } from '../../../store/hooks';

const BLOOD_GROUP_CHOICES = [
  { value: '', label: 'Not known' },
  ...['O', 'A', 'B', 'AB']
    .flatMap((group) => [`${group} positive`, `${group} negative`])
    .map((value) => ({ value, label: value })),
];

export function MedicalCardSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { updateProfile } = useAppStore();
  const form = useForm({
    initialValues: useProfile().medicalCard,
    schema: object(),
    onSubmit({ allergies, conditions, bloodGroup }) {
      const medicalCard = {
        allergies: allergies.trim(),
        conditions: conditions.trim(),
        bloodGroup,
      };
      if (updateProfile((current) => ({ ...current, medicalCard }))) onClose();
    },
  });
  return (
    <FormSheet title="Medical details" form={form} submitLabel="Save card" onClose={onClose}>
      <Text>
        Kept on this device for all your trips. Medicines come from Insurance & health, and your
        name from Settings.
      </Text>
      <TextField
        label="Allergies"
        placeholder="Medicines, foods or stings"
        multiline
        {...form.bind('allergies')}
      />
      <TextField
        label="Conditions"
        placeholder="Anything a doctor should know"
        multiline
        {...form.bind('conditions')}
      />
      <SelectField label="Blood group" choices={BLOOD_GROUP_CHOICES} {...form.bind('bloodGroup')} />
    </FormSheet>
  );
}
