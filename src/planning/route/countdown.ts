import { formatRelativeDay } from '../../model/dateFormat';
import { countDaysInclusive, type IsoDate } from '../../model/dates';
import { capitalizeFirst } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getTripPhase } from './tripDates';

/** "In 12 days", "Tomorrow", "Today", "Day 3" or "Ended" */
export function formatCountdown(trip: Trip, today: IsoDate): string {
  if (today <= trip.departDate) return capitalizeFirst(formatRelativeDay(trip.departDate, today));
  return getTripPhase(trip, today) === 'past'
    ? 'Ended'
    : `Day ${countDaysInclusive(trip.departDate, today)}`;
}
