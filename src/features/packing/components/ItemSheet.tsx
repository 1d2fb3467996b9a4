import type { PropsWithChildren, ReactElement } from 'react';
import { number, object, string } from 'yup';
import { RowCard } from '../../../components/Card';
import { RadioChips } from '../../../components/Chips';
import { SelectField } from '../../../components/fields/SelectField';
import { StepperRow } from '../../../components/fields/StepperRow';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { BAG_LABELS, BAGS, CATEGORY_LABELS, PACKING_CATEGORIES } from '../../../model/packing';
import { joinSentences } from '../../../model/text';
import { ITEM_WEIGHT_UNITS } from '../../../model/units';
import type { ItemDetails } from '../../../planning/packing/itemEdits';
import type { PackingEntry } from '../../../planning/packing/packingList';
import { useUnits } from '../../../store/hooks';
import { createWeightRule, formatWeightInput, readWeightInput } from '../weightInput';

const MAX_QUANTITY = 999;
const MAX_ITEM_WEIGHT_G = 50_000;
const BAG_CHOICES = BAGS.map((value) => ({ value, label: BAG_LABELS[value] }));
const CATEGORY_CHOICES = PACKING_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));
const WEARABLE_CATEGORIES = ['clothing', 'shoes', 'accessories'];

interface ItemSheetProps extends PropsWithChildren {
  title: string;
  item: ItemDetails & Partial<PackingEntry>;
  hasCheckedBag: boolean;
  /** Returns false when the edit was refused, which keeps the sheet open. */
  onSave: (details: ItemDetails) => boolean;
  onClose: () => void;
}

/** The form for a new or an existing item. `children` follow its fields. */
export function ItemSheet({
  title,
  item,
  hasCheckedBag,
  onSave,
  onClose,
  children,
}: ItemSheetProps): ReactElement {
  const unit = ITEM_WEIGHT_UNITS[useUnits()];
  const { name, category, bag, qty, unitWeightG, isWorn = false, reason, note, placement } = item;
  const form = useForm({
    initialValues: {
      name,
      category,
      bag,
      qty,
      isWorn,
      weight: unitWeightG > 0 ? formatWeightInput(unitWeightG, unit) : '',
    },
    schema: object({
      qty: number(),
      name: string().trim().required('Enter a name for the item.'),
      weight: createWeightRule(unit, 0, MAX_ITEM_WEIGHT_G),
    }),
    onSubmit({ weight, ...values }) {
      const details = {
        ...values,
        name: values.name.trim(),
        unitWeightG: readWeightInput(weight, unit, unitWeightG),
      };
      if (onSave(details)) onClose();
    },
  });
  const isWearable =
    isWorn || form.values.isWorn || WEARABLE_CATEGORIES.includes(form.values.category);

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      {reason && (
        <Notice
          status="info"
          title="Why it is on your list"
          reason={joinSentences([reason, note])}
        />
      )}
      {item.source !== 'auto' && <TextField label="Item name" {...form.bind('name')} />}
      {!item.isMedication && (
        <RowCard>
          <StepperRow
            label="Quantity"
            inputUnit="in all"
            min={1}
            max={MAX_QUANTITY}
            isInForm
            {...form.bind('qty')}
          />
          {isWearable && (
            <SwitchRow
              label="Wear on the flight"
              hint="Takes one out of the bag’s weight"
              {...form.bind('isWorn')}
            />
          )}
        </RowCard>
      )}
      <TextField
        label={`Weight each (${unit.symbol})`}
        inputMode="decimal"
        {...form.bind('weight')}
      />
      <SelectField label="Category" choices={CATEGORY_CHOICES} {...form.bind('category')} />
      {hasCheckedBag &&
        (placement === 'cabinOnly' ? (
          <Text variant="caption">This always goes in your carry-on.</Text>
        ) : (
          <RadioChips label="Bag" choices={BAG_CHOICES} {...form.bind('bag')} />
        ))}
      {children}
    </FormSheet>
  );
}
