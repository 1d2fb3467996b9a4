import type { ReactElement } from 'react';
import { WEB_CONTROL_CLASSES, WebControlFrame } from '../WebControlFrame';
import type { DateTimeFieldProps } from './types';

export function DateTimeField({
  mode,
  label,
  value,
  onChange,
  hint,
  error,
}: DateTimeFieldProps): ReactElement {
  return (
    <WebControlFrame label={label} hint={hint} error={error}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        // Without a maximum, browsers accept six-digit years.
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        className={WEB_CONTROL_CLASSES}
      />
    </WebControlFrame>
  );
}
