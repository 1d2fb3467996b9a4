import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatWeekdayDate } from '../../../model/dateFormat';
import type { DepartureSchedule } from '../../../planning/departureDay/schedule';
import { SHADOWS } from '../../../theme/tokens';

export function LeaveHomeTile({ schedule }: { schedule: DepartureSchedule }): ReactElement {
  const { leaveHome, flightDate, flightLabel } = schedule;
  const dayNote = leaveHome.date === flightDate ? '' : ', the day before you fly';
  const dateLabel = `${formatWeekdayDate(leaveHome.date)}${dayNote}`;
  return (
    <View
      accessible
      role="group"
      aria-label={[leaveHome.title, leaveHome.time, dateLabel, flightLabel].join(', ')}
      className="gap-1 rounded-tile bg-navy p-5"
      style={SHADOWS.card}
    >
      <View className="absolute right-4 top-5 opacity-[0.12]">
        <Icon name="alarm-outline" size={64} color="on-navy" />
      </View>
      <Text variant="eyebrow" tone="on-navy">
        {leaveHome.title}
      </Text>
      <Text variant="code" tone="on-navy" aria-live="polite">
        {leaveHome.time}
      </Text>
      <Text variant="label" tone="on-navy">
        {dateLabel}
      </Text>
      <Text variant="caption" tone="on-navy">
        {flightLabel}
      </Text>
    </View>
  );
}
