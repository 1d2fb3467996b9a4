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

interface PendingWrite {
  address: RecordAddress;
  edits: RecordEdit[];
  /** A write that has not reported success. It may have reached storage all the same. */
  unconfirmedWrite?: { text: string | null; editCount: number };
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
  private readonly pendingWrites = new Map<string, PendingWrite>();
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
      const edits = this.pendingWrites.get(key)?.edits ?? [];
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
    const pending = this.pendingWrites.get(key) ?? { address, edits: [] };
    pending.edits.push(edit);
    this.pendingWrites.set(key, pending);
    this.state.setState(({ tables }) => ({ tables: applyEntries(tables, [{ address, value }]) }));
    void this.flush();
  }

  /** Writes every pending edit. Resolves to false when any write fails; never rejects. */
  flush(): Promise<boolean> {
    return this.enqueue(async () => {
      let saveFailure: SaveFailure | undefined;
      for (const pending of [...this.pendingWrites.values()]) {
        try {
          await this.writeRecord(pending);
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
      this.pendingWrites.clear();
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
    if (text === knownText) return text;

    const pending = this.pendingWrites.get(key);
    if (pending?.unconfirmedWrite?.text === text)
      pending.edits.splice(0, pending.unconfirmedWrite.editCount);
    this.adoptStoredTexts([{ address, text }]);
    return text;
  }

  private async writeRecord(pending: PendingWrite): Promise<void> {
    const { address, edits } = pending;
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

    const editCount = edits.length;
    const value = this.state.getState().tables[address.kind][address.id];
    const text = value === undefined ? null : encodeRecord(value);
    pending.unconfirmedWrite = { text, editCount };
    await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
    this.knownTexts.set(key, text);
    pending.unconfirmedWrite = undefined;
    edits.splice(0, editCount);
    if (edits.length === 0) this.pendingWrites.delete(key);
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
