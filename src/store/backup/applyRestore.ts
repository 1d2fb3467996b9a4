import { sumBy } from '../../model/collections';
import { LIMITS } from '../../model/limits';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { applyEntries, type AppState } from '../appState';
import type { AppStore } from '../appStore';
import { encodeRecord } from '../recordCodec';
import { findExceededLimit } from '../recordLimits';
import {
  getStorageKey,
  SINGLETON_ID,
  type RecordAddress,
  type RecordKind,
  type RecordValue,
} from '../records';
import { BackupError } from './backupFile';
import type { RestorePlan } from './restorePlan';

interface RecordWrite {
  address: RecordAddress;
  value: RecordValue;
}

function createWrites(kind: RecordKind, id: string, value: RecordValue | undefined): RecordWrite[] {
  return value ? [{ address: { kind, id }, value }] : [];
}

export function listWrites({ changes }: RestorePlan): RecordWrite[] {
  return [
    ...changes.trips.flatMap((trip) => createWrites('trip', trip.id, trip)),
    ...changes.chats.flatMap(({ trip, chat }) => createWrites('chat', trip.id, chat)),
    ...createWrites('profile', SINGLETON_ID, changes.profile),
    ...createWrites('settings', SINGLETON_ID, changes.settings),
  ];
}

function assertWritable(
  { tables, unreadableRecords }: AppState,
  writes: readonly RecordWrite[],
): void {
  if (Object.keys(applyEntries(tables, writes).trip).length > LIMITS.tripCount) {
    throw new BackupError(
      `This would bring you over the ${LIMITS.tripCount} trips that Runup keeps. Delete old trips first.`,
    );
  }
  for (const { address, value } of writes) {
    const exceededLimit = findExceededLimit(address.kind, value);
    if (exceededLimit) throw new BackupError(exceededLimit);
    if (
      unreadableRecords.some(
        ({ key, cause }) => cause === 'newerVersion' && key === getStorageKey(address),
      )
    ) {
      throw new BackupError(
        'This would replace data saved by a newer version of Runup. Update the app first.',
      );
    }
  }
}

async function assertFreeSpace(
  storage: KeyValueStorage,
  writes: readonly RecordWrite[],
): Promise<void> {
  const storedLengths = new Map<string, number>();
  for (const key of await storage.getAllKeys()) {
    const text = await storage.getItem(key).catch(() => null);
    storedLengths.set(key, key.length + (text?.length ?? 0));
  }
  const addedLength = sumBy(writes, ({ address, value }) => {
    const key = getStorageKey(address);
    return Math.max(0, key.length + encodeRecord(value).length - (storedLengths.get(key) ?? 0));
  });
  const usedLength = sumBy([...storedLengths.values()], (length) => length);
  if (addedLength > storage.getFreeLength(usedLength)) {
    throw new BackupError(
      'There is not enough room on this device for this backup. Free some space or delete old trips first.',
    );
  }
}

/** Writes nothing unless everything fits. Resolves to false when a write then fails. */
export async function applyRestore(
  store: AppStore,
  storage: KeyValueStorage,
  plan: RestorePlan,
): Promise<boolean> {
  const writes = listWrites(plan);
  assertWritable(store.state.getState(), writes);
  await assertFreeSpace(storage, writes);

  const { trips, chats, profile, settings } = plan.changes;
  for (const trip of trips) store.putTrip(trip);
  for (const { trip, chat } of chats) store.updateChat(trip.id, () => chat);
  if (profile) store.updateProfile(() => profile);
  if (settings) store.updateSettings(settings);
  return store.flush();
}
