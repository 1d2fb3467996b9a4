import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { openLink } from '../../../components/openLink';
import { TaskRow } from '../../../components/TaskRow';
import { TickGroup } from '../../../components/TickGroup';
import type { TaskDraft } from '../../../model/task';
import type { Trip } from '../../../model/trip';
import { getTaskState } from '../../../planning/timeline/taskState';

interface DocumentTasksProps {
  trip: Trip;
  title: string;
  tasks: readonly TaskDraft[];
}

function TaskLink({ task: { title, url } }: { task: TaskDraft }): ReactElement | null {
  if (!url) return null;
  return (
    <IconButton
      icon="open-outline"
      color="primary"
      label={`Official site: ${title}`}
      onPress={() => openLink(url)}
    />
  );
}

export function DocumentTasks({ trip, title, tasks }: DocumentTasksProps): ReactElement | null {
  if (tasks.length === 0) return null;
  const doneTasks = tasks.filter((task) => getTaskState(trip, task).done);
  return (
    <TickGroup title={title} doneCount={doneTasks.length} totalCount={tasks.length}>
      {tasks.map((task) => (
        <TaskRow
          key={task.id}
          trip={trip}
          task={task}
          trailing={task.url ? <TaskLink task={task} /> : undefined}
        />
      ))}
    </TickGroup>
  );
}
