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
  if (draft.inputs === '' || stored.inputs === draft.inputs) return { done: true };
  const previousInputs = stored.inputs && ` You ticked it for: ${stored.inputs}.`;
  return { done: false, reopenedReason: `Reopened because the trip changed.${previousInputs}` };
}

/** Copies field by field, because `draft` may carry derived fields that must not be stored. */
function createStoredTask(draft: TaskDraft): Task {
  const { id, milestone, title, reason, inputs, dueDate, section, url } = draft;
  return {
    id,
    milestone,
    title,
    reason,
    inputs,
    dueDate,
    section,
    url,
    source: 'auto',
    done: false,
  };
}

function hasUserState({ source, done, remind }: Task): boolean {
  return source === 'user' || done || remind !== undefined;
}

export function saveTask(trip: Trip, task: Task): Trip {
  return { ...trip, tasks: upsertById(trip.tasks, task).filter(hasUserState) };
}

/** Stores the whole task, so that a tick outlives the rule that generated it. */
export function setTaskDone(trip: Trip, draft: TaskDraft, done: boolean): Trip {
  const stored = findStoredTask(trip, draft.id);
  const task = stored?.source === 'user' ? stored : createStoredTask(draft);
  return saveTask(trip, { ...task, remind: stored?.remind, done });
}

/** Keeps the stored inputs, so that a reopened task stays reopened. */
export function setTaskReminder(trip: Trip, draft: TaskDraft, remind: boolean): Trip {
  return saveTask(trip, { ...(findStoredTask(trip, draft.id) ?? createStoredTask(draft)), remind });
}

/** Also clears each task's own switch, so that every task follows the trip's. */
export function setTripReminders(trip: Trip, remindAll: boolean): Trip {
  const tasks = trip.tasks.map((task) => ({ ...task, remind: undefined })).filter(hasUserState);
  return { ...trip, remindAll, tasks };
}
