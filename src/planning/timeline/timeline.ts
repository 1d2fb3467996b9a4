import { addDays, type IsoDate } from '../../model/dates';
import { MILESTONES, type Milestone, type Task, type TaskDraft } from '../../model/task';
import { compareStrings } from '../../model/text';
import type { Trip } from '../../model/trip';
import { memoizePlan, type PlanContext } from '../context';
import { getTripPhase } from '../route/tripDates';
import { getEquivalentContext, listGeneratedTasks } from './generatedTasks';
import {
  findMilestoneForDate,
  getMilestoneDates,
  isBeforeDeparture,
  listMilestones,
} from './milestones';
import { findStoredTask, getTaskState, type TaskState } from './taskState';

export interface TimelineTask extends TaskDraft, TaskState {
  source: Task['source'];
  /** `dueDate` when the task has one, otherwise the date of its milestone. */
  date: IsoDate;
  /** Too late to do: preparation after departure day, or any task after the trip. */
  isExpired: boolean;
  /** Open, overdue and not expired. */
  isLate: boolean;
  /** The task's own switch or, until that is set, the trip's. */
  remind: boolean;
}

/** The trip's dates or type may have changed since the task was saved. */
function getUserTaskMilestone(trip: Trip, { dueDate, milestone }: Task): Milestone {
  if (dueDate) return findMilestoneForDate(trip, dueDate);
  return listMilestones(trip).includes(milestone) ? milestone : 'arrival';
}

function listUserTasks(trip: Trip): Task[] {
  return trip.tasks
    .filter(({ source }) => source === 'user')
    .map((task) => ({ ...task, milestone: getUserTaskMilestone(trip, task) }));
}

/** An after-landing task gets one more day, because the landing may be at night or a day later. */
function isOverdue({ milestone, dueDate }: TaskDraft, date: IsoDate, today: IsoDate): boolean {
  const deadline = milestone === 'arrival' && !dueDate ? addDays(date, 1) : date;
  return deadline < today;
}

function compareTasks(left: TimelineTask, right: TimelineTask): number {
  return (
    MILESTONES.indexOf(left.milestone) - MILESTONES.indexOf(right.milestone) ||
    compareStrings(left.date, right.date)
  );
}

const resolveTasks = memoizePlan((trip, context): TimelineTask[] => {
  const milestoneDates = getMilestoneDates(trip);
  const hasEnded = getTripPhase(trip, context.today) === 'past';
  const hasDeparted = context.today > trip.departDate;
  return [...listGeneratedTasks(trip, context), ...listUserTasks(trip)]
    .map((draft): TimelineTask => {
      const state = getTaskState(trip, draft);
      const { source = 'auto', remind = trip.remindAll } = findStoredTask(trip, draft.id) ?? {};
      const date = draft.dueDate ?? milestoneDates[draft.milestone];
      const isExpired = hasEnded || (hasDeparted && isBeforeDeparture(draft.milestone));
      return {
        ...draft,
        ...state,
        date,
        isExpired,
        isLate: !state.done && !isExpired && isOverdue(draft, date, context.today),
        source,
        remind,
      };
    })
    .sort(compareTasks);
});

/** Every task of the trip, generated and the user's own, sorted by milestone and then by date. */
export function buildTimeline(trip: Trip, context: PlanContext): TimelineTask[] {
  return resolveTasks(trip, getEquivalentContext(context));
}

/** Ticked tasks that the timeline lacks, usually because an edit made their rule inapplicable. */
export function listUnlistedDoneTasks(trip: Trip, context: PlanContext): Task[] {
  const listedIds = new Set(buildTimeline(trip, context).map(({ id }) => id));
  return trip.tasks.filter(({ id, done }) => done && !listedIds.has(id));
}
