import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { openLink } from '../../../components/openLink';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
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
        {credit && (
          <Touchable
            role="link"
            label={credit.label}
            onPress={() => openLink(credit.url)}
            className="-mb-3 flex-row items-center gap-1 self-start"
          >
            <Text variant="caption" tone="primary" className="shrink">
              {credit.label}
            </Text>
            <Icon name="open-outline" size={14} color="primary" />
          </Touchable>
        )}
      </View>
      <View className="gap-1.5 px-4 py-3">
        <Text variant="eyebrow">Everyday amounts</Text>
        {listEverydayAmounts(rate, home).map((amount) => (
          <View key={amount} accessible className="flex-row flex-wrap justify-between gap-x-3">
            <Text>{formatMoney(amount, local)}</Text>
            <Text variant="label" tone="navy">
              {formatMoney(convertAmount(amount, local, rate), home)}
            </Text>
          </View>
        ))}
      </View>
    </RowCard>
  );
}
