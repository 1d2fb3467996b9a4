/** A write to one key is atomic. No operation spans several keys atomically. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** The room left beside `usedLength`. Both count UTF-16 code units of keys and values. */
  getFreeLength: (usedLength: number) => number;
  /** Reports keys written by another instance of the app. Returns the unsubscribe function. */
  subscribe?: (onExternalChange: (key: string) => void) => () => void;
}
