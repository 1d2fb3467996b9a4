import type { ReactElement } from 'react';
import { shallow } from 'zustand/shallow';
import type { TaskDraft } from '../model/task';
import type { Trip } from '../model/trip';
import { getTaskState, setTaskDone, type TaskState } from '../planning/timeline/taskState';
import { useUpdateTrip } from '../store/hooks';
import { CheckboxRow, type CheckboxRowProps } from './CheckboxRow';
import { showToast } from './feedback/feedbackStore';

type RowContent = Pick<CheckboxRowProps, 'detail' | 'spokenDetail' | 'trailing' | 'children'>;

interface TaskStateRowProps extends RowContent {
  tripId: string;
  task: TaskDraft & TaskState;
  /** For a list from which a tick can remove the row. */
  offersUndo?: boolean;
}

/** A `memo` comparator for list rows. Each edit rebuilds the task objects, so identity differs. */
export function areTaskPropsEqual<Props extends { task: TaskDraft }>(
  previous: Props,
  next: Props,
): boolean {
  return shallow(previous.task, next.task) && shallow({ ...previous, task: next.task }, next);
}

/** Takes no `Trip`, so that a memoized list row is not re-rendered by a tick on another row. */
export function TaskStateRow({
  tripId,
  task,
  detail = task.reason,
  spokenDetail,
  offersUndo,
  trailing,
  children,
}: TaskStateRowProps): ReactElement {
  const updateTrip = useUpdateTrip(tripId);

  function handleChange(done: boolean): void {
    const isSaved = updateTrip((trip) => setTaskDone(trip, task, done));
    if (isSaved && done && offersUndo)
      showToast({
        message: `Done: ${task.title}`,
        action: { label: 'Undo', onPress: () => handleChange(false) },
      });
  }

  return (
    <CheckboxRow
      title={task.title}
      detail={detail}
      warning={task.reopenedReason}
      spokenDetail={spokenDetail}
      isChecked={task.done}
      onChange={handleChange}
      trailing={trailing}
    >
      {children}
    </CheckboxRow>
  );
}

interface TaskRowProps extends RowContent {
  trip: Trip;
  task: TaskDraft;
}

/** The one control that ticks a task, on whichever screen it appears. */
export function TaskRow({ trip, task, ...content }: TaskRowProps): ReactElement {
  const { done, reopenedReason } = getTaskState(trip, task);
  return <TaskStateRow {...content} tripId={trip.id} task={{ ...task, done, reopenedReason }} />;
}
