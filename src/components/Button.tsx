import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { usePalette } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary', tone: 'on-primary' },
  tonal: { classes: 'bg-info-fill', tone: 'info' },
  outline: { classes: 'border border-track bg-card', tone: 'body' },
  text: { classes: '', tone: 'primary' },
  danger: { classes: 'bg-danger', tone: 'on-danger' },
  dangerText: { classes: '', tone: 'fail' },
} satisfies Record<string, { classes: string; tone: TextTone }>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For a screen's one pinned main action. */
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Tells apart buttons that show the same label. Must contain `label`. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isBusy,
  isDisabled,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { classes, tone } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-full px-5 ${isLarge ? 'py-[18px]' : 'py-2'} ${isDisabled ? 'opacity-40' : ''} ${classes}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-label="Working" size={18} color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} color={tone} />
      )}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
