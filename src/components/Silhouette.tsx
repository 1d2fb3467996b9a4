import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { findSilhouettePath, SILHOUETTE_GRID_SIZE } from '../reference/places/silhouettes';
import { usePalette } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';
import { Icon } from './Icon';

const VIEW_BOX = `-1 -1 ${SILHOUETTE_GRID_SIZE + 2} ${SILHOUETTE_GRID_SIZE + 2}`;

interface SilhouetteProps {
  countryCode: string;
  size: number;
  color?: ColorName;
}

export function Silhouette({ countryCode, size, color = 'sky' }: SilhouetteProps): ReactElement {
  const fill = usePalette()[color];
  const path = findSilhouettePath(countryCode);
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {path ? (
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Path d={path} fill={fill} stroke={fill} strokeWidth={1} strokeLinejoin="round" />
        </Svg>
      ) : (
        <Icon name="earth" size={size * 0.8} color={color} />
      )}
    </View>
  );
}
