import type { ReactElement } from 'react';
import type { TaskDraft } from '../model/task';
import type { Trip } from '../model/trip';
import { getTaskState } from '../planning/timeline/taskState';
import { CollapsibleCard } from './CollapsibleCard';
import { IconButton } from './IconButton';
import { openLink } from './openLink';
import { TaskRow } from './TaskRow';

interface TaskGroupProps {
  title: string;
  trip: Trip;
  tasks: readonly TaskDraft[];
}

function renderLinkButton({ title, url }: TaskDraft): ReactElement | undefined {
  if (!url) return undefined;
  return (
    <IconButton
      icon="open-outline"
      color="primary"
      label={`Official site: ${title}`}
      onPress={() => openLink(url)}
    />
  );
}

/** A finished group starts collapsed. */
export function TaskGroup({ title, trip, tasks }: TaskGroupProps): ReactElement | null {
  if (tasks.length === 0) return null;
  const doneCount = tasks.filter((task) => getTaskState(trip, task).done).length;
  return (
    <CollapsibleCard
      title={title}
      badge={{ status: 'neutral', label: `${doneCount}/${tasks.length}` }}
      isInitiallyExpanded={doneCount < tasks.length}
    >
      {tasks.map((task) => (
        <TaskRow key={task.id} trip={trip} task={task} trailing={renderLinkButton(task)} />
      ))}
    </CollapsibleCard>
  );
}
