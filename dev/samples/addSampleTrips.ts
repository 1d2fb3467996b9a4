import { toIsoDate } from '../../src/model/dates';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import { buildSampleTrips } from './sampleTrips';
import { createStorageEntries } from './storageEntries';

async function writeMissingSamples(storage: KeyValueStorage): Promise<void> {
  const existingKeys = await storage.getAllKeys();
  for (const [key, text] of createStorageEntries({
    trips: buildSampleTrips(toIsoDate(new Date())),
  })) {
    if (!existingKeys.includes(key)) await storage.setItem(key, text);
  }
}

/** Wraps `storage` so that the sample trips are in it by the time the app lists its keys. */
export function addSampleTrips(storage: KeyValueStorage): KeyValueStorage {
  const samplesWritten = writeMissingSamples(storage);
  return { ...storage, getAllKeys: () => samplesWritten.then(() => storage.getAllKeys()) };
}
