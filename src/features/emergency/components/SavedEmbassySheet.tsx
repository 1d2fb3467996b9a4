import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { PHONE_FIELD_PROPS, phoneInputSchema } from '../../../components/fields/phoneInput';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { RemoveButton } from '../../../components/RemoveButton';
import { Text } from '../../../components/Text';
import type { ItemSheetProps } from '../../../components/useListEditor';
import type { SavedEmbassy } from '../../../model/emergency';

const embassyFormSchema = object({
  name: string().trim().required('Enter the embassy’s name.'),
  address: string().trim(),
  phone: phoneInputSchema.when('address', ([address], schema) =>
    address ? schema : schema.required('Enter a phone number or an address.'),
  ),
});

export function SavedEmbassySheet({
  item,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps<SavedEmbassy>): ReactElement {
  const form = useForm({
    initialValues: item,
    schema: embassyFormSchema,
    onSubmit: ({ name, phone, address }) =>
      onSave({ ...item, name: name.trim(), phone: phone.trim(), address: address.trim() }),
  });
  return (
    <FormSheet title="Confirmed embassy" form={form} submitLabel="Save embassy" onClose={onClose}>
      <Text>
        Check these against the embassy’s own website. They will replace ours on this trip.
      </Text>
      <TextField label="Name" autoCapitalize="words" {...form.bind('name')} />
      <TextField label="Phone" {...PHONE_FIELD_PROPS} {...form.bind('phone')} />
      <TextField label="Address" multiline autoComplete="off" {...form.bind('address')} />
      {onRemove && <RemoveButton label="Remove saved details" onPress={onRemove} />}
    </FormSheet>
  );
}
