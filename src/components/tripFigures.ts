import { countDaysBetween } from '../model/dates';
import type { Trip } from '../model/trip';
import type { PlanContext } from '../planning/context';
import { formatCountdown } from '../planning/route/countdown';
import { countTripDays, getTripPhase, isTripLengthAssumed } from '../planning/route/tripDates';
import { countOpenTasks } from '../planning/timeline/summary';
import type { HeaderFigure } from './layout/HeroHeader';

function createCountFigure(count: number, singular: string, plural: string): HeaderFigure {
  return { value: String(count), label: count === 1 ? singular : plural };
}

/** The three figures of a trip in a hero header. */
export function listTripFigures(trip: Trip, context: PlanContext): HeaderFigure[] {
  const daysToGo = countDaysBetween(context.today, trip.departDate);
  const length = isTripLengthAssumed(trip)
    ? []
    : [createCountFigure(countTripDays(trip), 'day long', 'days long')];
  if (getTripPhase(trip, context.today) === 'past') return length;
  return [
    daysToGo > 0
      ? createCountFigure(daysToGo, 'day to go', 'days to go')
      : {
          value: formatCountdown(trip, context.today),
          label: daysToGo === 0 ? 'you fly' : 'of your trip',
        },
    ...length,
    createCountFigure(countOpenTasks(trip, context), 'open task', 'open tasks'),
  ];
}
