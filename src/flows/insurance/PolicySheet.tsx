import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { showToast } from '../../components/feedback/feedbackStore';
import { PHONE_FIELD_PROPS, phoneInputSchema } from '../../components/fields/phoneInput';
import { TextField } from '../../components/fields/TextField';
import { useForm } from '../../components/fields/useForm';
import { FormSheet } from '../../components/layout/FormSheet';
import { RemoveButton } from '../../components/RemoveButton';
import { EMPTY_INSURANCE, type Insurance } from '../../model/health';
import type { Trip } from '../../model/trip';
import { useUpdateTrip } from '../../store/hooks';

const policyFormSchema = object({
  insurer: string().trim().required('Enter the name of your insurer.'),
  assistancePhone: phoneInputSchema,
});

interface PolicySheetProps {
  trip: Trip;
  onClose: () => void;
}

export function PolicySheet({ trip, onClose }: PolicySheetProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const saveInsurance = (insurance: Insurance): boolean =>
    updateTrip((current) => ({ ...current, insurance }));
  const form = useForm({
    initialValues: trip.insurance,
    schema: policyFormSchema,
    onSubmit({ insurer, policyRef, assistancePhone, coverage }) {
      const isSaved = saveInsurance({
        insurer: insurer.trim(),
        policyRef: policyRef.trim(),
        assistancePhone: assistancePhone.trim(),
        coverage,
      });
      if (isSaved) onClose();
    },
  });

  function removePolicy(): void {
    saveInsurance(EMPTY_INSURANCE);
    onClose();
    showToast({
      message: 'Policy removed.',
      action: { label: 'Undo', onPress: () => saveInsurance(trip.insurance) },
    });
  }

  return (
    <FormSheet title="Insurance policy" form={form} submitLabel="Save policy" onClose={onClose}>
      <TextField label="Insurer" autoCapitalize="words" {...form.bind('insurer')} />
      <TextField
        label="Policy number"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('policyRef')}
      />
      <TextField label="Assistance line" {...PHONE_FIELD_PROPS} {...form.bind('assistancePhone')} />
      {trip.insurance.insurer !== '' && (
        <RemoveButton label="Remove policy" onPress={removePolicy} />
      )}
    </FormSheet>
  );
}
