import type { ChatMessage } from '../../src/model/chat';
import { EMPTY_PROFILE, type Profile } from '../../src/model/profile';
import { DEFAULT_SETTINGS, type Settings } from '../../src/model/settings';
import type { Trip } from '../../src/model/trip';
import { encodeRecord } from '../../src/store/recordCodec';
import {
  getStorageKey,
  SINGLETON_ID,
  type RecordKind,
  type RecordValue,
} from '../../src/store/records';

export interface SeedData {
  trips?: Trip[];
  /** By trip id. */
  chats?: Record<string, ChatMessage[]>;
  settings?: Partial<Settings>;
  profile?: Partial<Profile>;
}

function createEntry(kind: RecordKind, id: string, value: RecordValue): [string, string] {
  return [getStorageKey({ kind, id }), encodeRecord(value)];
}

export function createStorageEntries({
  trips = [],
  chats = {},
  settings,
  profile,
}: SeedData): [key: string, text: string][] {
  return [
    ...trips.map((trip) => createEntry('trip', trip.id, trip)),
    ...Object.entries(chats).map(([tripId, messages]) => createEntry('chat', tripId, messages)),
    ...(settings
      ? [createEntry('settings', SINGLETON_ID, { ...DEFAULT_SETTINGS, ...settings })]
      : []),
    ...(profile ? [createEntry('profile', SINGLETON_ID, { ...EMPTY_PROFILE, ...profile })] : []),
  ];
}
