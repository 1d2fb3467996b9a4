import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { openLink } from '../../../components/openLink';
import { STATUS_STYLES } from '../../../components/statusStyles';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../model/dateFormat';
import type { TaskDraft } from '../../../model/task';
import type { Trip } from '../../../model/trip';
import { isPassportTask } from '../../../planning/documents/tasks';
import type { Verdict } from '../../../planning/documents/verdict';
import { getMilestoneDates } from '../../../planning/timeline/milestones';
import { useToday } from '../../../store/planContext';

interface NextStepProps {
  trip: Trip;
  task: TaskDraft;
  isUrgent: boolean;
}

function NextStep({ trip, task, isUrgent }: NextStepProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { title, url, milestone, dueDate } = task;
  const date = dueDate ?? getMilestoneDates(trip)[milestone];
  return (
    <View className="gap-3 rounded-notice bg-card p-3">
      <View className="gap-0.5">
        <Text variant="eyebrow">
          {date > today && !isUrgent ? `Next · ${formatDate(date)}` : 'Do this now'}
        </Text>
        <Text variant="row">{title}</Text>
      </View>
      {url ? (
        <Button icon="open-outline" label="Open the official site" onPress={() => openLink(url)} />
      ) : null}
      {isPassportTask(task) && (
        <Button
          icon="create-outline"
          label={trip.passports.length > 0 ? 'Edit passport dates' : 'Add passport'}
          onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
        />
      )}
    </View>
  );
}

export function VerdictCard({ trip, verdict }: { trip: Trip; verdict: Verdict }): ReactElement {
  const { badge, sentence, nextTask } = verdict;
  const { fillClass, icon, tone } = STATUS_STYLES[badge.status];
  return (
    <View className={`gap-3 rounded-tile p-4 ${fillClass}`}>
      <View role="status" className="gap-1.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} color={tone} />
          <Text variant="label" tone={tone} className="shrink">
            {badge.label}
          </Text>
        </View>
        <Text variant="section">{sentence}</Text>
      </View>
      {nextTask && <NextStep trip={trip} task={nextTask} isUrgent={badge.status === 'fail'} />}
    </View>
  );
}
