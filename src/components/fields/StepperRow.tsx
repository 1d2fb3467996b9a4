import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { FieldProps } from './FieldFrame';

interface StepperRowProps extends FieldProps<number> {
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function StepperRow({
  label,
  hint,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4 py-3">
      <View className="grow basis-28">
        <Text variant="row">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View className="flex-row items-center rounded-full bg-page">
        <IconButton
          icon="remove"
          color="primary"
          label={`Decrease ${label}`}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="label" tone="navy" aria-live="polite" className="min-w-12 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          color="primary"
          label={`Increase ${label}`}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
