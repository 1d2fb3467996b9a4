import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface FactRowProps {
  label: string;
  value: string;
  /** The background class of a legend dot before the label. */
  swatchClass?: string;
}

export function FactRow({ label, value, swatchClass }: FactRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2">
      {swatchClass && <View className={`h-2.5 w-2.5 rounded-full ${swatchClass}`} />}
      <Text className="shrink grow">{label}</Text>
      <Text variant="label" tone="navy" className="max-w-[62%] text-right">
        {value}
      </Text>
    </View>
  );
}
