import type { ReactElement } from 'react';
import type { TaskDraft } from '../model/task';
import type { Trip } from '../model/trip';
import { getTaskState, setTaskDone } from '../planning/timeline/taskState';
import { useUpdateTrip } from '../store/hooks';
import { Text } from './Text';
import { TickRow, type TickRowProps } from './TickRow';

interface TaskRowProps extends Pick<TickRowProps, 'detail' | 'trailing' | 'children'> {
  trip: Trip;
  task: TaskDraft;
}

/** The one control that ticks a task, on whichever screen it appears. */
export function TaskRow({
  trip,
  task,
  detail = task.reason,
  trailing,
  children,
}: TaskRowProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const { done, reopenedReason } = getTaskState(trip, task);
  return (
    <TickRow
      title={task.title}
      detail={detail}
      isChecked={done}
      onChange={(isChecked) => updateTrip((current) => setTaskDone(current, task, isChecked))}
      trailing={trailing}
    >
      {reopenedReason && (
        <Text variant="caption" tone="warn">
          {reopenedReason}
        </Text>
      )}
      {children}
    </TickRow>
  );
}
