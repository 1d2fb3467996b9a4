import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { FactRow } from '../../../components/FactRow';
import { Text } from '../../../components/Text';
import { CreditLink } from '../../../components/TextLink';
import { listEverydayAmounts } from '../../../planning/money/everydayAmounts';
import { describeRateSource, formatRate } from '../../../planning/money/rateFormat';
import { convertAmount, type ActiveRate } from '../../../planning/money/rates';
import { formatMoney } from '../../../reference/money/currencies';
import type { CurrencyPair } from '../useRateFetch';

export function RateCard({
  pair: { home, local },
  rate,
}: {
  pair: CurrencyPair;
  rate: ActiveRate;
}): ReactElement {
  const fetchedRate = rate.source === 'fetched' ? rate : undefined;
  const credit = fetchedRate?.credit;
  return (
    <RowCard>
      <View className="px-4 py-3">
        <Text variant="heading" tone="navy">
          {formatRate(rate)}
        </Text>
        <Text variant="caption" tone={fetchedRate?.isSample ? 'warn' : 'muted'}>
          {describeRateSource(rate)}
        </Text>
        {fetchedRate && <Text variant="caption">Banks and exchange desks will give you less.</Text>}
        {credit && <CreditLink {...credit} />}
      </View>
      <View className="gap-1.5 px-4 py-3">
        <Text variant="eyebrow">Everyday amounts</Text>
        {listEverydayAmounts(rate, home).map((amount) => (
          <FactRow
            key={amount}
            label={formatMoney(amount, local)}
            value={formatMoney(convertAmount(amount, local, rate), home)}
          />
        ))}
      </View>
    </RowCard>
  );
}
