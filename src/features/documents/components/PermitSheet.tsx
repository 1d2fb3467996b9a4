import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { RadioChips, type Choice } from '../../../components/Chips';
import { CountryField } from '../../../components/fields/CountryField';
import { createDateRule } from '../../../components/fields/dateRule';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { RemoveButton } from '../../../components/RemoveButton';
import { Text } from '../../../components/Text';
import type { ItemSheetProps } from '../../../components/useListEditor';
import type { Permit } from '../../../model/passport';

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

export function PermitSheet({
  item,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps<Permit>): ReactElement {
  const form = useForm({
    initialValues: { ...item, expiryDate: item.expiryDate ?? '' },
    schema: permitFormSchema,
    onSubmit: (values) => onSave({ ...values, expiryDate: values.expiryDate || undefined }),
  });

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
      {onRemove && <RemoveButton label="Remove" onPress={onRemove} />}
    </FormSheet>
  );
}
