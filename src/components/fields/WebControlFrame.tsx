import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { FieldFrame, FieldLabel, type FieldProps } from './FieldFrame';

export const WEB_CONTROL_CLASSES =
  'h-[60px] w-full min-w-0 bg-card pl-4 pr-2.5 pt-[18px] font-medium text-row text-title outline-none';

/** The frame around a browser's own `<input>` or `<select>`. */
export function WebControlFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<Pick<FieldProps, 'label' | 'hint' | 'error'>>): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame hint={hint} error={error} isFocused={isFocused}>
      <View onFocus={() => setIsFocused(true)} onBlur={() => setIsFocused(false)}>
        {children}
      </View>
      <View pointerEvents="none" className="absolute left-4 top-[9px]">
        <FieldLabel label={label} isRaised />
      </View>
    </FieldFrame>
  );
}
