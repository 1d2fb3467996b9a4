import { formatRelativeDay } from '../../model/dateFormat';
import type { IsoDate } from '../../model/dates';
import type { SectionSummary } from '../../model/section';
import { compareStrings, formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { getTripPhase } from '../route/tripDates';
import { isBeforeDeparture } from './milestones';
import { buildTimeline, type TimelineTask } from './timeline';

function listOpenTasks(trip: Trip, context: PlanContext): TimelineTask[] {
  return buildTimeline(trip, context).filter(({ done }) => !done);
}

export function countOpenTasks(trip: Trip, context: PlanContext): number {
  return listOpenTasks(trip, context).length;
}

/** After departure day, preparation that was never ticked no longer raises an alert. */
function createLateAlert(
  trip: Trip,
  lateTasks: TimelineTask[],
  today: IsoDate,
): SectionSummary['alert'] {
  const firstTask = lateTasks.find(
    ({ milestone }) => today <= trip.departDate || !isBeforeDeparture(milestone),
  );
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
  const totalCount = buildTimeline(trip, context).length;
  const openTasks = listOpenTasks(trip, context);
  const lateTasks = openTasks.filter(({ isLate }) => isLate);
  const [nextDate] = openTasks.map(({ date }) => date).sort(compareStrings);
  const progress = {
    figure: `${totalCount - openTasks.length}/${totalCount}`,
    caption: 'Tasks done',
  };

  if (!nextDate) return { ...progress, status: 'pass', badge: 'All done' };
  if (getTripPhase(trip, today) === 'past')
    return { ...progress, status: 'neutral', badge: 'Trip ended' };
  if (lateTasks.length > 0) {
    const alert = createLateAlert(trip, lateTasks, today);
    return { ...progress, status: 'fail', badge: `${lateTasks.length} late`, alert };
  }
  if (nextDate <= today) return { ...progress, status: 'info', badge: 'Due today' };
  return { ...progress, status: 'neutral', badge: `Next ${formatRelativeDay(nextDate, today)}` };
}
