import type { TaskDraft } from '../../model/task';
import { hasCheckedBags, type Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { countTripDays } from '../route/tripDates';
import { findAdapterNeed, listPowerChecks } from './power';
import { SEVERAL_DAYS } from './tripFacts';

/** Loads neither the catalogue nor the climate data, because it runs for every trip at start-up. */
export function listPackingTasks(trip: Trip, { profile }: PlanContext): TaskDraft[] {
  const tasks: Omit<TaskDraft, 'section'>[] = [];
  const adapterNeed = findAdapterNeed(listPowerChecks(trip, profile));
  const isLongerTrip = countTripDays(trip) >= SEVERAL_DAYS;
  if (adapterNeed) {
    tasks.push({
      id: 'packing:adapter',
      milestone: 'd7',
      title: 'Find or buy a plug adapter',
      reason: adapterNeed.reason,
      inputs: adapterNeed.countries,
    });
  }
  if (isLongerTrip) {
    tasks.push({
      id: 'packing:weather',
      milestone: 'd3',
      title: 'Check the forecast and your packing list',
      reason: 'There is still time to wash or buy what is missing.',
      inputs: '',
    });
  }
  tasks.push({
    id: 'packing:pack',
    milestone: 'd1',
    title: hasCheckedBags(trip) ? 'Pack and weigh your bags' : 'Pack and weigh your bag',
    reason: hasCheckedBags(trip)
      ? 'Extra weight costs most at the airport. Documents, medicines and batteries go in the cabin.'
      : 'Extra weight costs most at the gate. Keep liquids to 100 ml each.',
    inputs: '',
  });
  if (isLongerTrip && trip.type === 'return') {
    tasks.push({
      id: 'packing:repack',
      milestone: 'preReturn',
      title: 'Pack for the way home',
      reason: 'Untick your list and go through it again, so that nothing stays behind.',
      inputs: '',
    });
  }
  return tasks.map((task) => ({ ...task, section: 'Packing' }));
}
