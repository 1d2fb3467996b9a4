import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Status } from '../model/finding';
import { joinPhrases } from '../model/text';
import { SHADOWS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { StatusBadge } from './StatusBadge';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

const VARIANTS: Record<'plain' | 'navy', { classes: string; tone?: TextTone }> = {
  plain: { classes: 'border-edge bg-card' },
  navy: { classes: 'border-navy bg-navy', tone: 'on-navy' },
};

/** The longest figure that fits half of a 320 dp screen at numeral size. */
const MAX_NUMERAL_LENGTH = 7;

interface TileProps {
  eyebrow: string;
  figure: string;
  caption?: string;
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  badge?: { status: Status; label: string };
  onPress?: () => void;
}

export function Tile({
  eyebrow,
  figure,
  caption,
  icon,
  variant = 'plain',
  badge,
  onPress,
}: TileProps): ReactElement {
  const { classes, tone } = VARIANTS[variant];
  const className = `grow gap-1 rounded-tile border p-3.5 ${classes}`;
  const content = (
    <>
      <View className="absolute right-3 top-9 opacity-[0.12]">
        <Icon name={icon} size={34} color={tone ?? 'navy'} />
      </View>
      <Text variant="eyebrow" tone={tone}>
        {eyebrow}
      </Text>
      <View className="min-h-8 justify-center">
        <Text
          variant={figure.length > MAX_NUMERAL_LENGTH ? 'heading' : 'numeral'}
          tone={tone ?? 'navy'}
        >
          {figure}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" tone={tone}>
          {caption}
        </Text>
      ) : null}
      {badge && (
        <View className="grow justify-end pt-1.5">
          <StatusBadge {...badge} />
        </View>
      )}
    </>
  );
  if (!onPress)
    return (
      <View className={className} style={SHADOWS.card}>
        {content}
      </View>
    );
  const label = joinPhrases([eyebrow, figure, caption, badge?.label]);
  return (
    <Touchable label={label} onPress={() => onPress()} className={className} style={SHADOWS.card}>
      {content}
    </Touchable>
  );
}
