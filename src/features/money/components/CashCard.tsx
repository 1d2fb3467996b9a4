import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { Trip } from '../../../model/trip';
import { describeCashPlan } from '../../../planning/money/cashPlan';
import {
  getBudgetCurrency,
  listForeignCountries,
  listForeignCurrencies,
} from '../../../planning/money/currencies';
import { describePayment } from '../../../planning/money/customs';
import { getCountryNameInSentence } from '../../../reference/places/countries';
import { usePlanContext } from '../../../store/planContext';
import { useUpdateMoneyPlan } from '../useUpdateMoneyPlan';
import { LiveAmountField } from './LiveAmountField';

export function CashCard({ trip }: { trip: Trip }): ReactElement {
  const { profile } = usePlanContext();
  const updatePlan = useUpdateMoneyPlan(trip.id);
  const budgetCurrency = getBudgetCurrency(trip, profile);
  const cashPlan = describeCashPlan(trip, profile);
  return (
    <CollapsibleCard
      icon="cash-outline"
      title="Cash plan"
      detail={cashPlan?.total ?? 'Decide how much to carry'}
    >
      <View className="gap-2 p-4">
        <LiveAmountField
          label={`Cash for the trip in ${budgetCurrency}`}
          currencyCode={budgetCurrency}
          value={trip.money.cashAmount}
          onChange={(cashAmount) => updatePlan(() => ({ cashAmount, budgetCurrency }))}
        />
        {cashPlan && (
          <Text variant="label" tone="navy">
            {cashPlan.perDay}
          </Text>
        )}
      </View>
      {listForeignCountries(trip, profile).map((code) => (
        <ListRow
          key={code}
          title={`As a rule, in ${getCountryNameInSentence(code)}`}
          detail={describePayment(code)}
        />
      ))}
      {listForeignCurrencies(trip, profile).length > 0 && (
        <ListRow
          title="Pay in the local currency"
          detail="When a till or cash machine offers to charge you in your own, its rate is usually worse."
        />
      )}
    </CollapsibleCard>
  );
}
