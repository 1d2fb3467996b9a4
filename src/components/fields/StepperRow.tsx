import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, TextInput, useWindowDimensions, View } from 'react-native';
import { SIZES } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { FieldProps } from './FieldFrame';

const UNIT_HEIGHT = 14;

interface StepperRowProps extends FieldProps<number> {
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  /** Lets a whole number be typed as well, with this unit under it. Replaces `formatValue`. */
  inputUnit?: string;
  /** Reports invalid text as NaN, which fails the form's number rule and so stops the submit. */
  isInForm?: boolean;
}

interface Draft {
  text: string;
  /** Restored while `text` is invalid, so that typing "9999" does not leave 99 behind. */
  originalValue: number;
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
  inputUnit,
  isInForm,
}: StepperRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [draft, setDraft] = useState<Draft>();

  function isValidText(text: string): boolean {
    return /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
  }

  function handleChangeText(text: string): void {
    const originalValue = draft?.originalValue ?? value;
    setDraft({ text, originalValue });
    if (isValidText(text)) onChange(Number(text));
    else onChange(isInForm ? NaN : originalValue);
  }

  function stepValue(difference: number): void {
    const steppedValue = Math.min(max, Math.max(min, (value || 0) + difference));
    setDraft(undefined);
    onChange(steppedValue);
    AccessibilityInfo.announceForAccessibility(formatValue(steppedValue));
  }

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
          onPress={() => stepValue(-step)}
        />
        {inputUnit === undefined ? (
          <Text variant="label" tone="navy" aria-live="polite" className="min-w-12 text-center">
            {formatValue(value)}
          </Text>
        ) : (
          <View>
            <TextInput
              aria-label={`${label}, ${inputUnit}`}
              value={draft?.text ?? String(value)}
              onChangeText={handleChangeText}
              onBlur={() => setDraft(Number.isNaN(value) ? draft : undefined)}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              className="min-h-target rounded-badge border border-field-edge bg-card px-0 pt-0 font-semibold text-[16px] text-navy"
              style={{
                width: SIZES.target * fontScale,
                paddingBottom: UNIT_HEIGHT * fontScale,
                textAlign: 'center',
              }}
            />
            <View aria-hidden pointerEvents="none" className="absolute inset-x-0 bottom-1">
              <Text variant="badge" tone="muted" className="text-center">
                {inputUnit}
              </Text>
            </View>
          </View>
        )}
        <IconButton
          icon="add"
          color="primary"
          label={`Increase ${label}`}
          isDisabled={value >= max}
          onPress={() => stepValue(step)}
        />
      </View>
      {draft && !isValidText(draft.text) && (
        <Text role="alert" variant="caption" tone="fail" className="w-full">
          Enter a whole number from {min} to {max}.
        </Text>
      )}
    </View>
  );
}
