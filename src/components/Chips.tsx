import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toggleItem } from '../model/collections';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button' | 'link';
  isSelected?: boolean;
}

export function Chip({ label, onPress, role = 'button', isSelected }: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="max-w-full justify-center py-1"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-tile border px-4 py-2 ${isSelected ? 'border-info bg-info-fill' : 'border-track bg-card'}`}
      >
        {isSelected && <Icon name="checkmark" size={16} color="info" />}
        <Text variant="label" tone={isSelected ? 'info' : 'body'} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value extends string, Selection> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Selection;
  onChange: (value: Selection) => void;
}

export function RadioChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChipGroupProps<Value, Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role="radio"
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

export function CheckboxChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChipGroupProps<Value, Value[]>): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role="checkbox"
          label={choice.label}
          isSelected={value.includes(choice.value)}
          onPress={() => onChange(toggleItem(value, choice.value))}
        />
      ))}
    </View>
  );
}
