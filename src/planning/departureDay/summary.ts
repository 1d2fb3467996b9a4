import { formatWeekdayDate } from '../../model/dateFormat';
import { DIRECTION_LABELS } from '../../model/leadTimes';
import type { SectionSummary } from '../../model/section';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { checkAirportArrival } from './findings';
import { buildDepartureSchedule, getCurrentDirection } from './schedule';

export function summarizeDepartureDay(trip: Trip, { today }: PlanContext): SectionSummary {
  const direction = getCurrentDirection(trip, today);
  const schedule = buildDepartureSchedule(trip, direction);
  if (!schedule)
    return {
      figure: '–',
      caption: 'When to leave for the airport',
      status: 'neutral',
      badge: 'Needs a flight',
    };
  const { title, date, time } = schedule.leaveHome;
  const alert = checkAirportArrival(trip, schedule.times);
  return {
    figure: time,
    caption: `${title}, ${formatWeekdayDate(date)}`,
    status: alert?.status ?? 'neutral',
    badge: alert ? 'Arrive earlier' : DIRECTION_LABELS[direction],
    alert,
  };
}
