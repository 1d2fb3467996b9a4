import { LIMITS } from '../model/limits';
import { encodeRecord } from './recordCodec';
import type { RecordKind, RecordValues } from './records';

type CountedList = [items: readonly unknown[], limit: number, description: string];

const COUNTED_LISTS: { [Kind in RecordKind]: (value: RecordValues[Kind]) => CountedList[] } = {
  trip: (trip) => [
    [trip.legs, LIMITS.legCount, 'flights in a trip'],
    [trip.options, LIMITS.optionCount, 'options in a trip'],
    ...trip.options.map(({ legs }): CountedList => [legs, LIMITS.legCount, 'flights in an option']),
    [trip.bookings, LIMITS.bookingCount, 'bookings in a trip'],
    [trip.packing.items, LIMITS.packingItemCount, 'packing items in a trip'],
    [trip.tasks, LIMITS.taskCount, 'tasks in a trip'],
    [trip.medications, LIMITS.medicationCount, 'medicines in a trip'],
    [trip.emergency.airlineHotlines, LIMITS.contactCount, 'airline hotlines in a trip'],
  ],
  chat: (messages) => [[messages, LIMITS.chatMessageCount, 'messages in a chat']],
  profile: (profile) => [
    [profile.emergencyContacts, LIMITS.contactCount, 'contacts'],
    [profile.cardHotlines, LIMITS.contactCount, 'card hotlines'],
  ],
  settings: () => [],
};

/** Returns the message for the user when `value` is over a limit. */
export function findExceededLimit<Kind extends RecordKind>(
  kind: Kind,
  value: RecordValues[Kind],
): string | undefined {
  for (const [items, limit, description] of COUNTED_LISTS[kind](value)) {
    if (items.length > limit)
      return `Runup keeps up to ${limit} ${description}. Remove some first.`;
  }
  if (encodeRecord(value).length > LIMITS.recordLength)
    return `This ${kind} has no room for more text. Remove some first.`;
  return undefined;
}
