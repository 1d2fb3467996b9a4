import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { isTight, type Estimate, type EstimatePart } from '../../../planning/flights/estimate';

/** Keeps the estimate's parts legible beside a long layover, whose bar is then drawn broken. */
const MAX_LAYOVER_TO_ESTIMATE_RATIO = 3;

export const PART_FILL_CLASSES: Record<EstimatePart['kind'], string> = {
  base: 'bg-field-edge',
  separateTickets: 'bg-primary',
  // A connection has one of these two at most, so they share a colour.
  terminalChange: 'bg-sky/40',
  airportChange: 'bg-sky/40',
  bagsNotThrough: 'bg-navy',
};

interface LayoverBarsProps {
  minutes: number;
  estimate: Estimate;
}

/** Hidden from screen readers, because the blocks below give the same figures. */
export function LayoverBars({ minutes, estimate }: LayoverBarsProps): ReactElement {
  const drawnMinutes = Math.min(minutes, estimate.totalMinutes * MAX_LAYOVER_TO_ESTIMATE_RATIO);
  const scaleMinutes = Math.max(drawnMinutes, estimate.totalMinutes);
  const layoverFill = isTight(estimate) ? 'bg-warn' : 'bg-navy';
  const barClasses = 'h-3 flex-row gap-0.5 overflow-hidden rounded-full';
  return (
    <View aria-hidden className="gap-1">
      <Text variant="caption">Time you have</Text>
      <View className={barClasses} style={{ width: `${(drawnMinutes / scaleMinutes) * 100}%` }}>
        <View className={`flex-1 ${layoverFill}`} />
        {drawnMinutes < minutes && (
          <>
            <View className={`w-1 ${layoverFill}`} />
            <View className={`w-5 ${layoverFill}`} />
          </>
        )}
      </View>
      <View
        className={barClasses}
        style={{ width: `${(estimate.totalMinutes / scaleMinutes) * 100}%` }}
      >
        {estimate.parts.map((part) => (
          <View
            key={part.kind}
            className={PART_FILL_CLASSES[part.kind]}
            style={{ flex: part.minutes }}
          />
        ))}
      </View>
      <Text variant="caption">Time we think you need</Text>
    </View>
  );
}
