import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/keyValueStorage';
import {
  applyEntries,
  INITIAL_STATE,
  type AppState,
  type RecordEntry,
  type SaveFailure,
} from './appState';
import { quarantineText } from './quarantine';
import { decodeEnvelope, encodeRecord, parseEnvelope, type UnreadableCause } from './recordCodec';
import { getStorageKey, KEY_PREFIX, type RecordAddress, type RecordValue } from './records';

/** Must be pure: it is replayed when another instance of the app changed the record first. */
export type RecordEdit<Value = RecordValue> = (current: Value | undefined) => Value | undefined;

export interface StoredText {
  address: RecordAddress;
  /** Null for an absent key, and undefined when the read failed. */
  text: string | null | undefined;
}

class NewerVersionError extends Error {}

function classifyWriteError(error: unknown): SaveFailure {
  if (error instanceof NewerVersionError) return 'newerVersion';
  return /quota|full|space/i.test(String(error)) ? 'storageFull' : 'writeFailed';
}

/**
 * Keeps the in-memory state and storage in step. An edit changes the state at once and stays
 * pending until a write that includes it succeeds.
 */
export class RecordRepository {
  readonly state: StoreApi<AppState> = createStore(() => INITIAL_STATE);
  private readonly pendingEdits = new Map<
    string,
    { address: RecordAddress; edits: RecordEdit[] }
  >();
  /** The text that this instance last read from or wrote to each key. */
  private readonly knownTexts = new Map<string, StoredText['text']>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Puts stored values into the state, with pending edits replayed on top of them. */
  adoptStoredTexts(storedTexts: readonly StoredText[]): void {
    const entries: RecordEntry[] = [];
    for (const { address, text } of storedTexts) {
      const key = getStorageKey(address);
      this.knownTexts.set(key, text);
      const decoded =
        text === null ? undefined : decodeEnvelope(address.kind, parseEnvelope(text ?? ''));
      this.setUnreadableCause(address, decoded?.cause);
      if (decoded?.cause) continue;
      const edits = this.pendingEdits.get(key)?.edits ?? [];
      entries.push({ address, value: edits.reduce((value, edit) => edit(value), decoded?.value) });
    }
    this.state.setState(({ tables }) => ({ tables: applyEntries(tables, entries) }));
  }

  isKnown(address: RecordAddress): boolean {
    return this.knownTexts.has(getStorageKey(address));
  }

  /** `value` is the result of `edit` on the current state. */
  applyEdit(address: RecordAddress, edit: RecordEdit, value: RecordValue | undefined): void {
    const key = getStorageKey(address);
    const pending = this.pendingEdits.get(key) ?? { address, edits: [] };
    pending.edits.push(edit);
    this.pendingEdits.set(key, pending);
    this.state.setState(({ tables }) => ({ tables: applyEntries(tables, [{ address, value }]) }));
    void this.flush();
  }

  /** Writes every pending edit. Resolves to false when any write fails; never rejects. */
  flush(): Promise<boolean> {
    return this.enqueue(async () => {
      let saveFailure: SaveFailure | undefined;
      for (const { address, edits } of [...this.pendingEdits.values()]) {
        try {
          await this.writeRecord(address, edits);
        } catch (error) {
          saveFailure = classifyWriteError(error);
        }
      }
      if (saveFailure !== this.state.getState().saveFailure) this.state.setState({ saveFailure });
      return saveFailure === undefined;
    });
  }

  reload(address: RecordAddress): Promise<unknown> {
    return this.enqueue(() => this.readLatestText(address));
  }

  removeUnreadableRecord(key: string): Promise<void> {
    return this.enqueue(async () => {
      await this.storage.removeItem(key);
      this.knownTexts.set(key, null);
      this.state.setState(({ unreadableRecords }) => ({
        unreadableRecords: unreadableRecords.filter((record) => record.key !== key),
      }));
    });
  }

  removeAllRecords(): Promise<void> {
    return this.enqueue(async () => {
      const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      for (const key of keys) {
        await this.storage.removeItem(key);
        this.knownTexts.set(key, null);
      }
      this.pendingEdits.clear();
      this.state.setState({ ...INITIAL_STATE, loadStatus: 'complete' });
    });
  }

  /** Runs storage operations one at a time, in the order of the calls. */
  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(operation);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private async readLatestText(address: RecordAddress): Promise<string | null> {
    const key = getStorageKey(address);
    const text = await this.storage.getItem(key);
    const knownText = this.knownTexts.has(key) ? this.knownTexts.get(key) : null;
    if (text !== knownText) this.adoptStoredTexts([{ address, text }]);
    return text;
  }

  private async writeRecord(address: RecordAddress, edits: RecordEdit[]): Promise<void> {
    const key = getStorageKey(address);
    const storedText = await this.readLatestText(address);
    const cause = this.getUnreadableCause(address);
    if (cause === 'newerVersion') throw new NewerVersionError(`${key} has a newer format version`);
    if (cause === 'corrupt' && storedText !== null) {
      const copy = await quarantineText(this.storage, address, storedText);
      this.setUnreadableCause(address, undefined);
      this.state.setState(({ unreadableRecords }) => ({
        unreadableRecords: [...unreadableRecords, copy],
      }));
    }

    const writtenEditCount = edits.length;
    const value = this.state.getState().tables[address.kind][address.id];
    const text = value === undefined ? null : encodeRecord(value);
    await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
    this.knownTexts.set(key, text);
    edits.splice(0, writtenEditCount);
    if (edits.length === 0) this.pendingEdits.delete(key);
  }

  private getUnreadableCause(address: RecordAddress): UnreadableCause | undefined {
    const key = getStorageKey(address);
    return this.state.getState().unreadableRecords.find((record) => record.key === key)?.cause;
  }

  private setUnreadableCause(address: RecordAddress, cause: UnreadableCause | undefined): void {
    if (cause === this.getUnreadableCause(address)) return;
    const key = getStorageKey(address);
    const others = this.state.getState().unreadableRecords.filter((record) => record.key !== key);
    this.state.setState({
      unreadableRecords: cause ? [...others, { key, kind: address.kind, cause }] : others,
    });
  }
}
