import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { PHONE_FIELD_PROPS, phoneInputSchema } from '../../../components/fields/phoneInput';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { RemoveButton } from '../../../components/RemoveButton';
import { Text } from '../../../components/Text';
import type { ItemSheetProps } from '../../../components/useListEditor';
import type { Contact } from '../../../model/emergency';

const contactFormSchema = object({
  name: string().trim().required('Enter a name.'),
  phone: phoneInputSchema.required('Enter a number to dial.'),
});

const SHEET_TEXTS = {
  person: {
    title: 'Emergency contact',
    nameLabel: 'Name and relationship',
    help: 'Kept for all your trips, and shown on your medical card.',
  },
  airline: {
    title: 'Airline hotline',
    nameLabel: 'Airline',
    help: 'Copy it from your booking or the airline’s own site. Search results can show fake numbers.',
  },
  card: {
    title: 'Card hotline',
    nameLabel: 'Bank or card name',
    help: 'The phone number on the back of the card, never the card number. Kept for all your trips.',
  },
};
export type ContactKind = keyof typeof SHEET_TEXTS;

export function ContactSheet({
  kind,
  item,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps<Contact> & { kind: ContactKind }): ReactElement {
  const { title, nameLabel, help } = SHEET_TEXTS[kind];
  const form = useForm({
    initialValues: item,
    schema: contactFormSchema,
    onSubmit: ({ id, name, phone }) => onSave({ id, name: name.trim(), phone: phone.trim() }),
  });
  return (
    <FormSheet title={title} form={form} submitLabel="Save number" onClose={onClose}>
      <Text>{help}</Text>
      <TextField label={nameLabel} autoCapitalize="words" {...form.bind('name')} />
      <TextField label="Phone" {...PHONE_FIELD_PROPS} {...form.bind('phone')} />
      {onRemove && <RemoveButton label="Remove number" onPress={onRemove} />}
    </FormSheet>
  );
}
