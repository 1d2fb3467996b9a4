import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';

interface DetailRowProps {
  icon: IconName;
  value: string;
  /** What a tap does, in one word: "Call". */
  actionLabel: string;
  onPress: () => void;
}

export function DetailRow({ icon, value, actionLabel, onPress }: DetailRowProps): ReactElement {
  return (
    <Touchable
      label={`${actionLabel}, ${value}`}
      onPress={() => onPress()}
      className="flex-row items-center gap-2 px-3.5 py-2"
    >
      <Icon name={icon} size={18} />
      <View className="flex-1">
        <Text>{value}</Text>
      </View>
      <Text variant="badge" tone="primary">
        {actionLabel}
      </Text>
    </Touchable>
  );
}
