import { upsertById } from '../../model/collections';
import { memoizeByIdentity } from '../../model/memoize';
import type { Task, TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';

export interface TaskState {
  done: boolean;
  /** Set when the task was ticked for inputs that have since changed. */
  reopenedReason?: string;
}

const indexTasks = memoizeByIdentity(
  (tasks: Task[]) => new Map(tasks.map((task) => [task.id, task])),
);

export function findStoredTask(trip: Trip, taskId: string): Task | undefined {
  return indexTasks(trip.tasks).get(taskId);
}

export function getTaskState(trip: Trip, draft: TaskDraft): TaskState {
  const stored = findStoredTask(trip, draft.id);
  if (!stored?.done) return { done: false };
  if (stored.inputs === draft.inputs) return { done: true };
  return {
    done: false,
    reopenedReason: `Reopened because the trip changed. You ticked it for: ${stored.inputs}.`,
  };
}

/** Stores the whole task, so that a tick outlives the rule that generated it. */
export function setTaskDone(trip: Trip, draft: TaskDraft, done: boolean): Trip {
  const { id, milestone, title, reason, inputs, dueDate, section, url } = draft;
  const { source = 'auto', remind } = findStoredTask(trip, id) ?? {};
  const task: Task = {
    id,
    milestone,
    title,
    reason,
    inputs,
    dueDate,
    section,
    url,
    source,
    remind,
    done,
  };
  return { ...trip, tasks: upsertById(trip.tasks, task) };
}
