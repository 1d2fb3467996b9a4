import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceCards, type CardChoice } from '../../../components/ChoiceCards';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { StepperRow } from '../../../components/fields/StepperRow';
import type { Form } from '../../../components/fields/useForm';
import { formatBagWeight, GRAMS_PER_KG } from '../../../model/units';
import { useUnits } from '../../../store/hooks';
import type { TripFormValues } from '../tripFormValues';

const LUGGAGE_PLANS: CardChoice<TripFormValues['luggagePlan']>[] = [
  {
    value: 'carryOnOnly',
    icon: 'bag-handle-outline',
    label: 'Carry-on only',
    description: 'Nothing in the hold',
  },
  {
    value: 'mixed',
    icon: 'albums-outline',
    label: 'Carry-on and checked',
    description: 'A cabin bag and a suitcase',
  },
  {
    value: 'checked',
    icon: 'briefcase-outline',
    label: 'Checked bag',
    description: 'Only essentials on board',
  },
];

export function LuggageCard({ form }: { form: Form<TripFormValues> }): ReactElement {
  const units = useUnits();
  const { luggagePlan } = form.values;
  return (
    <CollapsibleCard
      icon="briefcase-outline"
      title="Luggage"
      detail={LUGGAGE_PLANS.find(({ value }) => value === luggagePlan)?.label}
    >
      <View className="p-4">
        <ChoiceCards label="Luggage plan" choices={LUGGAGE_PLANS} {...form.bind('luggagePlan')} />
      </View>
      {luggagePlan !== 'carryOnOnly' && (
        <StepperRow
          label="Checked allowance"
          hint="From your ticket"
          min={5}
          max={96}
          formatValue={(kg) => formatBagWeight(kg * GRAMS_PER_KG, units)}
          {...form.bind('allowanceKg')}
        />
      )}
    </CollapsibleCard>
  );
}
