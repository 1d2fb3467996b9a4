import type { UnreadableCause } from './recordCodec';
import type { RecordAddress, RecordKind, RecordValue, RecordValues } from './records';

export type RecordTables = { [Kind in RecordKind]: Readonly<Record<string, RecordValues[Kind]>> };

export interface UnreadableRecord {
  key: string;
  kind: RecordKind;
  cause: UnreadableCause;
}

export type SaveFailure = 'storageFull' | 'writeFailed' | 'newerVersion';

export interface AppState {
  /** "partial" means that everything but past trips and chats is loaded. */
  loadStatus: 'loading' | 'partial' | 'complete' | 'failed';
  tables: RecordTables;
  unreadableRecords: UnreadableRecord[];
  /** Set while an edit is on screen but not in storage. */
  saveFailure: SaveFailure | undefined;
}

const EMPTY_TABLES: RecordTables = { trip: {}, chat: {}, settings: {}, profile: {} };

export const INITIAL_STATE: AppState = {
  loadStatus: 'loading',
  tables: EMPTY_TABLES,
  unreadableRecords: [],
  saveFailure: undefined,
};

export interface RecordEntry {
  address: RecordAddress;
  /** Undefined removes the record. */
  value: RecordValue | undefined;
}

/** Copies only the tables that change, so that selectors on the others keep their identity. */
export function applyEntries(tables: RecordTables, entries: readonly RecordEntry[]): RecordTables {
  const changedTables: Partial<Record<RecordKind, Record<string, RecordValue>>> = {};
  for (const { address, value } of entries) {
    const table = (changedTables[address.kind] ??= { ...tables[address.kind] });
    if (value === undefined) delete table[address.id];
    else table[address.id] = value;
  }
  return { ...tables, ...changedTables } as RecordTables;
}
