import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '../../../components/Button';
import { CountryField } from '../../../components/fields/CountryField';
import { CurrencyField } from '../../../components/fields/CurrencyField';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { useAppStore, useProfile } from '../../../store/hooks';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name, homeCountry = '', homeCurrency = '' } = useProfile();
  const { updateProfile } = useAppStore();
  const form = useForm({
    initialValues: { name, homeCountry, homeCurrency },
    schema: object(),
    onSubmit(values) {
      const isSaved = updateProfile((profile) => ({
        ...profile,
        name: values.name.trim(),
        homeCountry: values.homeCountry || undefined,
        homeCurrency: values.homeCurrency || undefined,
      }));
      if (isSaved) onClose();
    },
  });
  const hasHome = form.values.homeCountry !== '' || form.values.homeCurrency !== '';
  return (
    <FormSheet title="About you" form={form} onClose={onClose}>
      <TextField
        label="Your name"
        hint="Shown on your medical card and the PDF. Never sent with a question."
        autoCapitalize="words"
        {...form.bind('name')}
      />
      <CountryField
        label="Home country"
        hint="For plugs and roaming. Left empty, it is where each trip starts."
        {...form.bind('homeCountry')}
      />
      <CurrencyField
        label="Home currency"
        hint="Left empty, it follows your home country."
        {...form.bind('homeCurrency')}
      />
      {hasHome && (
        <Button
          variant="text"
          label="Clear home country and currency"
          onPress={() => form.setValues({ homeCountry: '', homeCurrency: '' })}
        />
      )}
    </FormSheet>
  );
}
