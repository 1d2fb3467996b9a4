import type { Trip } from '../../model/trip';

/** Carries over what the user would otherwise enter again. Ticks, flights and bookings stay behind. */
export function copyReusableEntries(source: Trip, newTrip: Trip): Trip {
  const ownItems = source.packing.items.filter((item) => item.source === 'user');
  const ownTasks = source.tasks.filter((task) => task.source === 'user');
  return {
    ...newTrip,
    leadTimes: source.leadTimes,
    medications: source.medications,
    documents: { ...newTrip.documents, permits: source.documents.permits },
    packing: { ...newTrip.packing, items: ownItems.map((item) => ({ ...item, packed: false })) },
    tasks: ownTasks.map((task) => ({ ...task, done: false, dueDate: undefined })),
  };
}
