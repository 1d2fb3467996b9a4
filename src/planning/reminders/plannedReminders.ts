import type { Instant } from '../../model/dates';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { getTripPhase } from '../route/tripDates';
import { MILESTONE_LABELS } from '../timeline/milestones';
import { buildTimeline } from '../timeline/timeline';
import { findReminderTime } from './reminderTime';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED_REMINDERS = 60;

export interface ReminderTarget {
  tripId: string;
  taskId: string;
}

export interface PlannedReminder extends ReminderTarget {
  fireAt: Instant;
  title: string;
  body: string;
}

function hasRemindersOn(trip: Trip): boolean {
  return trip.remindAll || trip.tasks.some(({ remind }) => remind);
}

/** The user can date a task after the trip's end, such as an expense claim. */
function mayHaveFutureTasks(trip: Trip, { today }: PlanContext): boolean {
  return (
    getTripPhase(trip, today) !== 'past' ||
    trip.tasks.some(({ dueDate }) => dueDate !== undefined && dueDate >= today)
  );
}

function listTripReminders(trip: Trip, context: PlanContext, now: Instant): PlannedReminder[] {
  return buildTimeline(trip, context).flatMap((task) => {
    const time = task.remind ? findReminderTime(trip, task, now) : undefined;
    if (!time) return [];
    // The reason is left out, because it can name a medicine and this text reaches the lock screen.
    const body = task.dueDate ? trip.name : `${trip.name} · ${MILESTONE_LABELS[task.milestone]}`;
    return { tripId: trip.id, taskId: task.id, fireAt: time.instant, title: task.title, body };
  });
}

/** The soonest reminders across all trips, in firing order. */
export function listPlannedReminders(context: PlanContext, now: Instant): PlannedReminder[] {
  return context.savedTrips
    .filter((trip) => hasRemindersOn(trip) && mayHaveFutureTasks(trip, context))
    .flatMap((trip) => listTripReminders(trip, context, now))
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
