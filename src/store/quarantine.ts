import type { KeyValueStorage } from '../services/keyValueStorage';
import type { UnreadableRecord } from './appState';
import { KEY_PREFIX, parseStorageKey, type RecordAddress } from './records';

const QUARANTINE_PREFIX = `${KEY_PREFIX}quarantine:`;

/** Copies corrupt text to a new key, so that its own key can be written without losing it. */
export async function quarantineText(
  storage: KeyValueStorage,
  { kind, id }: RecordAddress,
  text: string,
): Promise<UnreadableRecord> {
  const usedKeys = await storage.getAllKeys();
  const baseKey = `${QUARANTINE_PREFIX}${kind}:${id}`;
  let copyNumber = 1;
  while (usedKeys.includes(`${baseKey}:${copyNumber}`)) copyNumber += 1;
  const key = `${baseKey}:${copyNumber}`;
  await storage.setItem(key, text);
  return { key, kind, cause: 'corrupt' };
}

export function listQuarantinedRecords(keys: readonly string[]): UnreadableRecord[] {
  return keys
    .filter((key) => key.startsWith(QUARANTINE_PREFIX))
    .flatMap((key) => {
      const address = parseStorageKey(key.replace(QUARANTINE_PREFIX, KEY_PREFIX));
      return address ? [{ key, kind: address.kind, cause: 'corrupt' }] : [];
    });
}
