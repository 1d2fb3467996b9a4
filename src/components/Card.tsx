import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/tokens';

export const CARD_CLASSES = 'rounded-card border border-edge bg-card';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View className={`gap-3 p-4 ${CARD_CLASSES} ${className}`} style={SHADOWS.card} {...props} />
  );
}

/** A card of full-width rows with a hairline between them. */
export function RowCard({ children }: PropsWithChildren): ReactElement {
  return (
    <View className={CARD_CLASSES} style={SHADOWS.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-edge' : ''}>{row}</View>
      ))}
    </View>
  );
}
