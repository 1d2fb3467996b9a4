import type { KeyValueStorage } from '../src/services/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createMemoryStorage(
  initialEntries: Iterable<[string, string]> = [],
): MemoryStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getFreeLength: () => Infinity,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}
