import { groupBy } from '../../model/collections';
import { findMostSevere, type Finding } from '../../model/finding';
import { MILESTONES, type TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import { memoizePlan } from '../context';
import { getTaskState } from '../timeline/taskState';
import { planDocuments } from './documentPlan';

/** Earliest first. Findings can share a task id, and the most severe one then words the task. */
export function collectTasks(findings: readonly Finding[]): TaskDraft[] {
  return [...groupBy(findings, ({ task }) => task?.id).values()]
    .flatMap((group) => findMostSevere(group)?.task ?? [])
    .sort(
      (left, right) => MILESTONES.indexOf(left.milestone) - MILESTONES.indexOf(right.milestone),
    );
}

export function isTaskDone(trip: Trip, { task }: Finding): boolean {
  return task !== undefined && getTaskState(trip, task).done;
}

/** True for a task that ends with new passport details in the trip editor. */
export function isPassportTask({ id }: TaskDraft): boolean {
  return id.startsWith('documents:passport:');
}

export const listDocumentTasks = memoizePlan((trip, context): TaskDraft[] =>
  collectTasks(planDocuments(trip, context).findings),
);
