import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, FieldLabel, type FieldProps } from './FieldFrame';

interface PressableFieldProps extends Pick<FieldProps, 'label' | 'hint' | 'error'> {
  displayValue: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or a system dialog. */
export function PressableField({
  label,
  hint,
  error,
  displayValue,
  icon,
  onPress,
  onClear,
}: PressableFieldProps): ReactElement {
  const hasValue = displayValue !== '';
  const isClearable = hasValue && onClear !== undefined;
  return (
    <FieldFrame hint={hint} error={error}>
      <View className="grow flex-row items-center">
        <Touchable
          label={hasValue ? `${label}, ${displayValue}` : label}
          accessibilityHint={error ?? hint}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          className="flex-1 flex-row items-center gap-1 self-stretch py-2 pl-4 pr-3"
        >
          <View className="flex-1 gap-0.5">
            <FieldLabel label={label} isRaised={hasValue} />
            {hasValue && <Text variant="row">{displayValue}</Text>}
          </View>
          {!isClearable && <Icon name={icon} size={18} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={`Clear ${label}`}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}
