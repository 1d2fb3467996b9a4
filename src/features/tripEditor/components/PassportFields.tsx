import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CountryField } from '../../../components/fields/CountryField';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { FieldRow } from '../../../components/fields/FieldRow';
import type { Form } from '../../../components/fields/useForm';
import { SectionHeading } from '../../../components/SectionHeading';
import { addMonths } from '../../../model/dates';
import {
  isDomesticRoute,
  isPassportStarted,
  type PassportSlot,
  type TripFormValues,
} from '../tripFormValues';

const TYPICAL_VALIDITY_MONTHS = 120;

const LABELS = {
  first: { nationality: 'Nationality', issueDate: 'Date of issue', expiryDate: 'Date of expiry' },
  second: {
    nationality: 'Your second nationality',
    issueDate: 'Second issue date',
    expiryDate: 'Second expiry date',
  },
};

interface PassportFieldsProps {
  form: Form<TripFormValues>;
}

function SlotFields({ form, slot }: PassportFieldsProps & { slot: PassportSlot }): ReactElement {
  const labels = LABELS[slot];
  const issueDate = form.bind(`${slot}IssueDate`);
  return (
    <>
      <CountryField label={labels.nationality} {...form.bind(`${slot}Nationality`)} />
      <FieldRow>
        <DateTimeField mode="date" startsWithYear label={labels.issueDate} {...issueDate} />
        <DateTimeField
          mode="date"
          startsWithYear
          label={labels.expiryDate}
          initialValue={issueDate.value && addMonths(issueDate.value, TYPICAL_VALIDITY_MONTHS)}
          {...form.bind(`${slot}ExpiryDate`)}
        />
      </FieldRow>
    </>
  );
}

export function PassportFields({ form }: PassportFieldsProps): ReactElement {
  const [hasSecondPassport, setHasSecondPassport] = useState(form.values.secondNationality !== '');
  const isDomestic = isDomesticRoute(form.values);

  function clearSlot(slot: PassportSlot): void {
    form.setValues({
      [`${slot}Nationality`]: '',
      [`${slot}IssueDate`]: '',
      [`${slot}ExpiryDate`]: '',
    });
    setHasSecondPassport(false);
  }

  return (
    <>
      <SectionHeading
        title="Passport"
        hint={
          isDomestic
            ? 'Optional: a domestic trip needs no passport.'
            : 'Only the country and dates. Runup never asks for the number.'
        }
      />
      <SlotFields form={form} slot="first" />
      {hasSecondPassport && <SlotFields form={form} slot="second" />}
      {hasSecondPassport && (
        <Button
          variant="dangerText"
          icon="close"
          label="Remove second nationality"
          onPress={() => clearSlot('second')}
        />
      )}
      {!hasSecondPassport && !isDomestic && (
        <Button
          variant="text"
          icon="add"
          label="Add your second nationality"
          onPress={() => setHasSecondPassport(true)}
        />
      )}
      {!hasSecondPassport && isDomestic && isPassportStarted(form.values, 'first') && (
        <Button
          variant="text"
          icon="close"
          label="Leave the passport out"
          onPress={() => clearSlot('first')}
        />
      )}
    </>
  );
}
