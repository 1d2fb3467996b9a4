import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Status } from '../model/finding';
import { Icon } from './Icon';
import { STATUS_STYLES } from './statusStyles';
import { Text } from './Text';

interface StatusBadgeProps {
  status: Status;
  label?: string;
}

export function StatusBadge({
  status,
  label = STATUS_STYLES[status].label,
}: StatusBadgeProps): ReactElement {
  const { icon, tone, fillClass } = STATUS_STYLES[status];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-badge px-2 py-1 ${fillClass}`}
    >
      {status !== 'neutral' && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
