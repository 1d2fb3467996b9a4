import type { ReactElement } from 'react';
import { View } from 'react-native';

const FILL_CLASSES = { primary: 'bg-primary', warn: 'bg-warn', fail: 'bg-fail' };

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  tone?: keyof typeof FILL_CLASSES;
}

export function ProgressBar({
  label,
  value,
  max,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-[7px] overflow-hidden rounded-full bg-track"
    >
      <View
        className={`h-full rounded-full ${FILL_CLASSES[tone]}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
