import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { usePalette } from '../../../theme/ThemeProvider';
import type { SelectFieldProps } from './types';

export function ChoicePicker<Value extends string>({
  label,
  choices,
  value,
  onChange,
  style,
}: SelectFieldProps<Value> & Pick<PickerProps, 'style'>): ReactElement {
  const palette = usePalette();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selected) => onChange(selected)}
      dropdownIconColor={palette.muted}
      itemStyle={{ color: palette.title }}
      style={[{ color: palette.title }, style]}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} {...choice} />
      ))}
    </Picker>
  );
}
