import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Status } from '../model/finding';
import { Icon, type IconName } from './Icon';
import { STATUS_STYLES } from './statusStyles';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  status?: Status;
}

export function IconDisc({ icon, size = 36, status = 'info' }: IconDiscProps): ReactElement {
  const { fillClass, tone } = STATUS_STYLES[status];
  return (
    <View
      className={`items-center justify-center rounded-full ${fillClass}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
