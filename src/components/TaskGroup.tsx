import type { ReactElement } from 'react';
import type { TaskDraft } from '../model/task';
import type { Trip } from '../model/trip';
import { getTaskState } from '../planning/timeline/taskState';
import { TaskRow } from './TaskRow';
import { TickGroup } from './TickGroup';

interface TaskGroupProps {
  title: string;
  trip: Trip;
  tasks: readonly TaskDraft[];
}

export function TaskGroup({ title, trip, tasks }: TaskGroupProps): ReactElement {
  const doneCount = tasks.filter((task) => getTaskState(trip, task).done).length;
  return (
    <TickGroup title={title} doneCount={doneCount} totalCount={tasks.length}>
      {tasks.map((task) => (
        <TaskRow key={task.id} trip={trip} task={task} />
      ))}
    </TickGroup>
  );
}
