import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { Text } from '../../../components/Text';
import { getTippingLabel, listTippingDetails } from '../../../planning/money/customs';
import { getCountryNameInSentence } from '../../../reference/places/countries';

export function TippingCard({ countryCode }: { countryCode: string }): ReactElement {
  return (
    <CollapsibleCard
      icon="restaurant-outline"
      title={`Tipping in ${getCountryNameInSentence(countryCode)}`}
      detail={getTippingLabel(countryCode)}
    >
      <View className="gap-1.5 p-4">
        {listTippingDetails(countryCode).map((detail) => (
          <Text key={detail}>{detail}</Text>
        ))}
        <Text variant="caption">General guidance. Customs vary, so check the bill or ask.</Text>
      </View>
    </CollapsibleCard>
  );
}
