import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { areTaskPropsEqual, TaskStateRow } from '../../../components/TaskRow';
import { Text } from '../../../components/Text';
import { formatDayMonth } from '../../../model/dateFormat';
import { SECTION_TITLES } from '../../../model/section';
import type { AgendaTask } from '../../../planning/timeline/agenda';

interface AgendaRowProps {
  task: AgendaTask;
  isLast: boolean;
}

export const AgendaRow = memo(function AgendaRow({ task, isLast }: AgendaRowProps): ReactElement {
  const navigation = useNavigation();
  const { tripId, tripName, title, section = 'Timeline', isLate, date } = task;
  const tripLabel = isLate ? `${tripName} · due ${formatDayMonth(date)}` : tripName;
  return (
    <View
      className={`mx-gutter border-x border-b border-edge bg-card ${isLast ? 'rounded-b-card' : ''}`}
    >
      <TaskStateRow
        tripId={tripId}
        task={task}
        spokenDetail={tripLabel}
        offersUndo
        trailing={
          <IconButton
            icon="chevron-forward"
            color="muted"
            label={`${SECTION_TITLES[section]}: ${title}`}
            onPress={() => navigation.navigate(section, { tripId })}
          />
        }
      >
        <Text variant="badge" tone={isLate ? 'fail' : 'navy'}>
          {tripLabel}
        </Text>
      </TaskStateRow>
    </View>
  );
}, areTaskPropsEqual);
