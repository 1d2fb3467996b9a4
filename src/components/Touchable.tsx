import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends PressableProps {
  /** What a screen reader announces. */
  label: string;
}

/** The base of every control: labelled, at least 48 dp each way, and dimmed while pressed. */
export function Touchable({
  label,
  role = 'button',
  className = '',
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      role={role}
      className={`min-h-target min-w-target active:opacity-60 ${className}`}
      {...props}
    />
  );
}
