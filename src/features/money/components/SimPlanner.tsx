import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioChips, type Choice } from '../../../components/Chips';
import { ChoiceCards, type CardChoice } from '../../../components/ChoiceCards';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import type { IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { TaskGroup } from '../../../components/TaskGroup';
import { Text } from '../../../components/Text';
import type { DataUse, MoneyPlan, SimOption } from '../../../model/moneyPlan';
import { formatCount } from '../../../model/text';
import type { Trip } from '../../../model/trip';
import { planSim, SIM_LABELS, SIM_OPTIONS, type SimPlan } from '../../../planning/money/simPlan';
import { listSimTasks } from '../../../planning/money/tasks';
import { isTripLengthAssumed } from '../../../planning/route/tripDates';
import { formatMoney } from '../../../reference/money/currencies';
import { usePlanContext } from '../../../store/planContext';
import { useUpdateMoneyPlan } from '../useUpdateMoneyPlan';
import { LiveAmountField } from './LiveAmountField';

const OPTION_CONTENT: Record<
  SimOption,
  { icon: IconName; description: string; priceLabel: string }
> = {
  roaming: {
    icon: 'cellular-outline',
    description: 'Your own plan',
    priceLabel: 'Roaming, per day',
  },
  eSIM: {
    icon: 'qr-code-outline',
    description: 'Installed before you fly',
    priceLabel: 'eSIM, whole trip',
  },
  localSIM: {
    icon: 'hardware-chip-outline',
    description: 'Bought when you land',
    priceLabel: 'Local SIM, per country',
  },
};

const DATA_USE_CHOICES: Choice<DataUse>[] = [
  { value: 'light', label: 'Light' },
  { value: 'regular', label: 'Regular' },
  { value: 'heavy', label: 'Heavy' },
];

const DATA_USE_HINTS: Record<DataUse, string> = {
  light: 'Maps and messages.',
  regular: 'Maps, messages, browsing and social media.',
  heavy: 'Video, calls and sharing with a laptop.',
};

function listSimChoices({
  costs,
  currency,
  recommendation,
}: SimPlan): CardChoice<MoneyPlan['simChoice']>[] {
  const optionChoices = SIM_OPTIONS.map((option): CardChoice<SimOption> => {
    const { icon, description } = OPTION_CONTENT[option];
    const cost = costs[option];
    return {
      value: option,
      label: SIM_LABELS[option],
      icon,
      description: cost ? `${formatMoney(cost, currency)} in all` : description,
      badge: option === recommendation.option ? { status: 'info', label: 'Suggested' } : undefined,
    };
  });
  return [...optionChoices, { value: 'undecided', label: 'Decide later', icon: 'time-outline' }];
}

export function SimPlanner({ trip }: { trip: Trip }): ReactElement | null {
  const context = usePlanContext();
  const updatePlan = useUpdateMoneyPlan(trip.id);
  const simPlan = planSim(trip, context);
  if (!simPlan) return null;
  const { currency, dataGb, dayCount, recommendation } = simPlan;
  const { dataUse, simChoice, simPrices } = trip.money;
  const length = `${isTripLengthAssumed(trip) ? 'an assumed ' : ''}${formatCount(dayCount, 'day')}`;

  function setPrice(option: SimOption, price: string): void {
    updatePlan((plan) => ({
      budgetCurrency: currency,
      simPrices: { ...plan.simPrices, [option]: price },
    }));
  }

  return (
    <>
      <SectionHeading title="Mobile data" hint="Your choice adds its steps to the timeline." />
      <CollapsibleCard
        icon="options-outline"
        title="Data use and prices"
        detail={`About ${dataGb} GB for ${length}`}
      >
        <View className="px-4 py-3">
          <RadioChips
            label="Data use"
            choices={DATA_USE_CHOICES}
            value={dataUse}
            onChange={(value) => updatePlan(() => ({ dataUse: value }))}
          />
          <Text variant="caption">{DATA_USE_HINTS[dataUse]}</Text>
        </View>
        <View className="gap-3 p-4">
          <Text>Enter two or more prices in {currency} to compare them.</Text>
          {SIM_OPTIONS.map((option) => (
            <LiveAmountField
              key={option}
              label={OPTION_CONTENT[option].priceLabel}
              currencyCode={currency}
              value={simPrices[option]}
              onChange={(price) => setPrice(option, price)}
            />
          ))}
        </View>
      </CollapsibleCard>
      <Notice
        status="info"
        icon="bulb-outline"
        title={`Our suggestion: ${SIM_LABELS[recommendation.option]}`}
        reason={recommendation.reason}
      />
      <ChoiceCards
        label="Mobile data"
        choices={listSimChoices(simPlan)}
        value={simChoice}
        onChange={(value) => updatePlan(() => ({ simChoice: value }))}
      />
      {simChoice !== 'undecided' && (
        <TaskGroup
          key={simChoice}
          title={`${SIM_LABELS[simChoice]} steps`}
          trip={trip}
          tasks={listSimTasks(trip, context)}
        />
      )}
    </>
  );
}
