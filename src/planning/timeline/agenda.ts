import { groupBy } from '../../model/collections';
import { addDays, type IsoDate } from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import { compareStrings } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { getTripPhase } from '../route/tripDates';
import { buildTimeline, type TimelineTask } from './timeline';

const DAYS_PER_WEEK = 7;

export interface AgendaTask extends TimelineTask {
  tripId: string;
  tripName: string;
}

interface Agenda {
  lateTasks: AgendaTask[];
  /** Seven days from today and the first later day that has an open task. Includes done tasks. */
  tasksByDate: Map<IsoDate, AgendaTask[]>;
  openThisWeekCount: number;
}

export const listCurrentTrips = memoizeByIdentity(({ savedTrips, today }: PlanContext): Trip[] =>
  savedTrips.filter((trip) => getTripPhase(trip, today) !== 'past'),
);

/**
 * Starts the day before departure. A flight after midnight means leaving home on that day, and a
 * flight east across the date line lands on it.
 */
export function listActiveTrips(context: PlanContext): Trip[] {
  const tomorrow = addDays(context.today, 1);
  return listCurrentTrips(context).filter(({ departDate }) => departDate <= tomorrow);
}

/** What is late and what comes next, across all trips that have not ended. */
export const buildAgenda = memoizeByIdentity((context: PlanContext): Agenda => {
  const { today } = context;
  const nextWeekStart = addDays(today, DAYS_PER_WEEK);
  const tasks = listCurrentTrips(context)
    .flatMap((trip) =>
      buildTimeline(trip, context).map((task) => ({
        ...task,
        tripId: trip.id,
        tripName: trip.name,
      })),
    )
    .filter(({ isExpired }) => !isExpired)
    .sort((left, right) => compareStrings(left.date, right.date));
  const comingTasks = tasks.filter(({ date, done, isLate }) => date >= today || !(done || isLate));
  const weekTasks = comingTasks.filter(({ date }) => date < nextWeekStart);
  const nextDate = comingTasks.find(({ date, done }) => date >= nextWeekStart && !done)?.date;
  const nextDateTasks = comingTasks.filter(({ date }) => date === nextDate);
  return {
    lateTasks: tasks.filter(({ isLate }) => isLate),
    tasksByDate: groupBy([...weekTasks, ...nextDateTasks], ({ date }) =>
      date < today ? today : date,
    ),
    openThisWeekCount: weekTasks.filter(({ done }) => !done).length,
  };
});
