import type { IsoDate } from '../model/dates';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { listQuarantinedRecords } from './quarantine';
import type { RecordRepository, StoredText } from './recordRepository';
import { getStorageKey, parseStorageKey, type RecordAddress } from './records';

/** Keeps each background batch of schema validation well under one frame's delay to a tap. */
const BATCH_TEXT_LENGTH = 12_000;
/** Lets the first screen render before background validation starts. */
const FIRST_BATCH_DELAY_MS = 300;

async function readStoredText(
  storage: KeyValueStorage,
  address: RecordAddress,
): Promise<StoredText> {
  // One unreadable key must not stop the others from loading.
  return { address, text: await storage.getItem(getStorageKey(address)).catch(() => undefined) };
}

/** Reads the date without parsing the record. A wrong guess only changes the order of loading. */
function isDeferred({ address, text }: StoredText, today: IsoDate): boolean {
  if (address.kind === 'chat') return true;
  const [, returnDate] = /"returnDate":"([\d-]{10})"/.exec(text ?? '') ?? [];
  return returnDate !== undefined && returnDate < today;
}

/** Left behind when the app stopped partway through deleting a trip. */
function isOrphanedChat({ kind, id }: RecordAddress, keys: readonly string[]): boolean {
  return kind === 'chat' && !keys.includes(getStorageKey({ kind: 'trip', id }));
}

function splitIntoBatches(storedTexts: readonly StoredText[]): StoredText[][] {
  const batches: StoredText[][] = [];
  let batchLength = Infinity;
  for (const storedText of storedTexts) {
    if (batchLength >= BATCH_TEXT_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1)?.push(storedText);
    batchLength += storedText.text?.length ?? 0;
  }
  return batches;
}

/** Validates current trips first, so that start-up time does not grow with the number of past ones. */
export async function loadRecords(
  repository: RecordRepository,
  storage: KeyValueStorage,
  today: IsoDate,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const addresses = keys.flatMap((key) => parseStorageKey(key) ?? []);
  const storedTexts = await Promise.all(
    addresses.map((address) => readStoredText(storage, address)),
  );
  const deferredTexts = new Set(storedTexts.filter((stored) => isDeferred(stored, today)));

  repository.state.setState({ unreadableRecords: listQuarantinedRecords(keys) });
  repository.adoptStoredTexts(storedTexts.filter((stored) => !deferredTexts.has(stored)));
  repository.state.setState({ loadStatus: 'partial' });

  for (const [index, batch] of splitIntoBatches([...deferredTexts]).entries()) {
    await new Promise((resolve) => setTimeout(resolve, index === 0 ? FIRST_BATCH_DELAY_MS : 0));
    // A record that was written or removed in the meantime is newer than the text read above.
    repository.adoptStoredTexts(batch.filter(({ address }) => !repository.isKnown(address)));
  }
  repository.state.setState({ loadStatus: 'complete' });

  for (const address of addresses.filter((candidate) => isOrphanedChat(candidate, keys))) {
    repository.applyEdit(address, () => undefined, undefined);
  }
}
