import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { ReminderSwitch } from '../../../flows/reminders/ReminderSwitch';
import type { Trip } from '../../../model/trip';
import { REMINDER_CLOCK_TIME } from '../../../planning/reminders/reminderTime';
import { countOpenTasks, summarizeTimeline } from '../../../planning/timeline/summary';
import { buildTimeline } from '../../../planning/timeline/timeline';
import { usePlanContext } from '../../../store/planContext';

interface ProgressCardProps {
  trip: Trip;
  onChangeRemindAll: (isOn: boolean) => void;
}

export function ProgressCard({ trip, onChangeRemindAll }: ProgressCardProps): ReactElement {
  const context = usePlanContext();
  const { status, badge } = summarizeTimeline(trip, context);
  const totalCount = buildTimeline(trip, context).length;
  const doneCount = totalCount - countOpenTasks(trip, context);
  return (
    <View className="pb-5">
      <RowCard>
        <View className="gap-3 p-4">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="heading" tone="navy">
              {doneCount} of {totalCount} done
            </Text>
            <StatusBadge status={status} label={badge} />
          </View>
          <ProgressBar label="Tasks done" value={doneCount} max={totalCount} />
        </View>
        <ReminderSwitch
          label="Remind me of every task"
          hint={`At ${REMINDER_CLOCK_TIME} local time. Or tap the bell on single tasks.`}
          value={trip.remindAll}
          onChange={onChangeRemindAll}
        />
      </RowCard>
    </View>
  );
}
