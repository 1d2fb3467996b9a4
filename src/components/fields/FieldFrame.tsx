import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { FieldBinding } from './useForm';

export interface FieldProps<Value = string> extends FieldBinding<Value> {
  label: string;
  hint?: string;
}

interface FieldFrameProps extends PropsWithChildren, Pick<FieldProps, 'hint' | 'error'> {
  isFocused?: boolean;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-fail';
  return isFocused ? 'border-navy' : 'border-field-edge';
}

/** The box of every field, with its error or hint underneath. */
export function FieldFrame({
  hint,
  error,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1">
      <View
        className={`min-h-field justify-center overflow-hidden rounded-card bg-card ${isFocused ? 'border-2' : 'border p-px'} ${getBorderClass(Boolean(error), isFocused)}`}
      >
        {children}
      </View>
      {error ? (
        <View role="alert" className="flex-row gap-1 px-1">
          <Icon name="alert-circle" size={16} color="fail" />
          <Text variant="caption" tone="fail" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Hidden from screen readers, because the control itself carries the label. */
export function FieldLabel({
  label,
  isRaised,
}: {
  label: string;
  isRaised: boolean;
}): ReactElement {
  return (
    <Text aria-hidden numberOfLines={1} variant={isRaised ? 'badge' : 'row'} tone="muted">
      {label}
    </Text>
  );
}
