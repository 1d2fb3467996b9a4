import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Fact } from '../../../planning/documents/findingParts';

export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <View className="gap-2 rounded-notice bg-page p-3">
      {facts.map(({ label, value }) => (
        <View key={label} accessible className="flex-row justify-between gap-3">
          <Text className="shrink">{label}</Text>
          <Text variant="label" tone="navy" className="max-w-[60%] text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
