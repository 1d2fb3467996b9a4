import { createMemoryStorage } from '../../dev/memoryStorage';
import { createStorageEntries, type SeedData } from '../../dev/samples/storageEntries';
import { toDeviceDate } from '../../src/model/dates';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import { createAppStore } from '../../src/store/appStore';
import { TEST_TODAY } from './planContext';

export const TEST_NOW = toDeviceDate(TEST_TODAY).getTime();

export function createSeededStorage(seedData: SeedData = {}) {
  return createMemoryStorage(createStorageEntries(seedData));
}

/** Equivalent to one start of the app on `storage`. */
export async function startStore(
  storage: KeyValueStorage,
  onEditRefused = (_message: string) => {},
) {
  const store = createAppStore({ storage, clock: { now: () => TEST_NOW }, onEditRefused });
  await store.load();
  return store;
}

export function createPickedFile(text: string) {
  const bytes = new TextEncoder().encode(text);
  return { byteCount: bytes.length, readBytes: async () => bytes, discard: () => {} };
}
