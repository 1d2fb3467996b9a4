import { formatRelativeDay } from '../../model/dateFormat';
import type { SectionSummary } from '../../model/section';
import { compareStrings, formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { getTripPhase } from '../route/tripDates';
import { buildTimeline, type TimelineTask } from './timeline';

function listOpenTasks(trip: Trip, context: PlanContext): TimelineTask[] {
  return buildTimeline(trip, context).filter(({ done, isExpired }) => !done && !isExpired);
}

export function countOpenTasks(trip: Trip, context: PlanContext): number {
  return listOpenTasks(trip, context).length;
}

function createLateAlert(lateTasks: TimelineTask[]): SectionSummary['alert'] {
  const [firstTask] = lateTasks;
  return (
    firstTask && {
      status: 'warn',
      title: `${formatCount(lateTasks.length, 'task is', 'tasks are')} late`,
      reason: `Start with “${firstTask.title}”.`,
    }
  );
}

export function summarizeTimeline(trip: Trip, context: PlanContext): SectionSummary {
  const { today } = context;
  const timeline = buildTimeline(trip, context);
  const doneCount = timeline.filter(({ done }) => done).length;
  const openTasks = listOpenTasks(trip, context);
  const lateTasks = openTasks.filter(({ isLate }) => isLate);
  const [nextDate] = openTasks.map(({ date }) => date).sort(compareStrings);
  const progress = {
    figure: `${doneCount}/${timeline.length}`,
    caption: 'Tasks done',
  };

  if (doneCount === timeline.length) return { ...progress, status: 'pass', badge: 'All done' };
  if (getTripPhase(trip, today) === 'past')
    return { ...progress, status: 'neutral', badge: 'Trip ended' };
  if (!nextDate) return { ...progress, status: 'neutral', badge: 'Nothing left' };
  if (lateTasks.length > 0) {
    const alert = createLateAlert(lateTasks);
    return { ...progress, status: 'fail', badge: `${lateTasks.length} late`, alert };
  }
  if (nextDate <= today) return { ...progress, status: 'info', badge: 'Due today' };
  return { ...progress, status: 'neutral', badge: `Next ${formatRelativeDay(nextDate, today)}` };
}
