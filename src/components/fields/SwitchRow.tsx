import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Text } from '../Text';
import type { FieldProps } from './FieldFrame';

/** The whole row toggles. Screen readers and keyboards reach the switch itself. */
export function SwitchRow({ label, hint, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <View className="flex-row items-center pr-4">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="absolute inset-0 active:bg-edge/50"
      />
      <View pointerEvents="none" className="min-h-14 flex-1 justify-center px-4 py-3">
        <Text variant="row">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {/* The native Switch ignores `aria-label`. */}
      <Switch
        accessibilityLabel={label}

        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}
