import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Status } from '../model/finding';
import { usePalette } from '../theme/ThemeProvider';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface RailItemProps extends PropsWithChildren {
  /** Without an icon the item only continues the dotted line. */
  icon?: IconName;
  status?: Status;
  /** A time or short date under the disc. */
  label?: string;
  isLast?: boolean;
}

/** One stop on a dotted vertical rail. Stack items with no gap between them. */
export function RailItem({ icon, status, label, isLast, children }: RailItemProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row gap-2">
      <View className="min-w-11 items-center gap-1">
        {icon && <IconDisc icon={icon} status={status} />}
        {label ? (
          <Text variant="badge" tone="navy">
            {label}
          </Text>
        ) : null}
        {!isLast && (
          <View aria-hidden className="w-1 flex-1">
            <Svg width={4} height="100%" style={{ position: 'absolute' }}>
              <Line
                x1={2}
                y1={4}
                x2={2}
                y2="100%"
                stroke={palette.track}
                strokeWidth={4}
                strokeDasharray="0.1 10"
                strokeLinecap="round"
              />
            </Svg>
          </View>
        )}
      </View>
      <View className="flex-1 gap-2 pb-3">{children}</View>
    </View>
  );
}
