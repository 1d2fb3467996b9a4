import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { CurrencyField } from '../../../components/fields/CurrencyField';
import { useAppStore } from '../../../store/hooks';
import type { CurrencyPair } from '../useRateFetch';

interface CurrencyPairCardProps {
  pair: CurrencyPair;
  onChangeLocal: (currency: string) => void;
}

export function CurrencyPairCard({
  pair: { home, local },
  onChangeLocal,
}: CurrencyPairCardProps): ReactElement {
  const { updateProfile } = useAppStore();
  return (
    <CollapsibleCard
      icon="swap-horizontal"
      title={local ? 'Change currencies' : 'Convert another currency'}
      detail={local ? `${local} and ${home}` : 'This trip needs no exchange'}
    >
      <View className="gap-3 p-4">
        <CurrencyField
          label="Currency to convert"
          value={local}
          onChange={onChangeLocal}
          error={local === home ? 'Choose a currency other than your home one.' : undefined}
        />
        <CurrencyField
          label="Home currency"
          hint="Used for all your trips."
          value={home}
          onChange={(homeCurrency) => updateProfile((profile) => ({ ...profile, homeCurrency }))}
        />
      </View>
    </CollapsibleCard>
  );
}
