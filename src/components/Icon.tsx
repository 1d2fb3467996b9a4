import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { usePalette } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative. The control or text beside an icon carries its meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'muted',
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
});
