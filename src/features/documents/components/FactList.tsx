import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FactRow } from '../../../components/FactRow';
import type { Fact } from '../../../planning/documents/findingParts';

export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <View className="gap-2 rounded-notice bg-page p-3">
      {facts.map(({ label, value }) => (
        <FactRow key={label} label={label} value={value} />
      ))}
    </View>
  );
}
