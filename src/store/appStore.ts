import type { StoreApi } from 'zustand/vanilla';
import type { ChatMessage } from '../model/chat';
import { toIsoDate } from '../model/dates';
import { LIMITS } from '../model/limits';
import { EMPTY_PROFILE, type Profile } from '../model/profile';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import type { Trip } from '../model/trip';
import type { Clock } from '../services/clock';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { AppState } from './appState';
import { removeAllDrafts } from './formDrafts';
import { loadRecords } from './loadRecords';
import { findExceededLimit } from './recordLimits';
import { RecordRepository, type RecordEdit } from './recordRepository';
import {
  parseStorageKey,
  SINGLETON_ID,
  type RecordAddress,
  type RecordKind,
  type RecordValues,
} from './records';

/** Must be pure, because it may be replayed. Create ids and timestamps outside it. */
export type Updater<Value> = (current: Value) => Value;

/** An edit returns false, and changes nothing, when it would exceed a limit. */
export interface AppStore {
  state: StoreApi<AppState>;
  load: () => Promise<void>;
  /** Resolves to true once every edit so far is in storage. */
  flush: () => Promise<boolean>;
  /** Follows writes from other browser tabs. Returns the unsubscribe function. */
  watchStorage: () => (() => void) | undefined;
  /** Adds the trip, or replaces the one that has its id. */
  putTrip: (trip: Trip) => boolean;
  updateTrip: (tripId: string, update: Updater<Trip>) => boolean;
  deleteTrip: (tripId: string) => void;
  updateChat: (tripId: string, update: Updater<ChatMessage[]>) => boolean;
  updateSettings: (changes: Partial<Settings>) => boolean;
  updateProfile: (update: Updater<Profile>) => boolean;
  deleteUnreadableRecord: (key: string) => Promise<void>;
  deleteAllData: () => Promise<void>;
}

interface AppStoreOptions {
  storage: KeyValueStorage;
  clock: Clock;
  onEditRefused: (message: string) => void;
}

export function createAppStore({ storage, clock, onEditRefused }: AppStoreOptions): AppStore {
  const repository = new RecordRepository(storage);
  const { state } = repository;

  function editRecord<Kind extends RecordKind>(
    address: RecordAddress<Kind>,
    edit: RecordEdit<RecordValues[Kind]>,
  ): boolean {
    const value = edit(state.getState().tables[address.kind][address.id]);
    const refusal = value && findExceededLimit(address.kind, value);
    if (refusal) onEditRefused(refusal);
    else repository.applyEdit(address, (current) => edit(current as typeof value), value);
    return !refusal;
  }

  return {
    state,
    flush: () => repository.flush(),
    deleteUnreadableRecord: (key) => repository.removeUnreadableRecord(key),
    deleteAllData: () => repository.removeAllRecords(),

    load: () =>
      loadRecords(repository, storage, toIsoDate(new Date(clock.now()))).catch(() =>
        state.setState({ loadStatus: 'failed' }),
      ),

    watchStorage: () =>
      storage.subscribe?.((key) => {
        const address = parseStorageKey(key);
        if (address) void repository.reload(address);
      }),

    putTrip(trip) {
      const tripIds = new Set(Object.keys(state.getState().tables.trip)).add(trip.id);
      if (tripIds.size > LIMITS.tripCount) {
        onEditRefused(`Runup keeps up to ${LIMITS.tripCount} trips. Delete an old one first.`);
        return false;
      }
      return editRecord({ kind: 'trip', id: trip.id }, () => trip);
    },

    updateTrip(tripId, update) {
      const updatedAt = new Date(clock.now()).toISOString();
      return editRecord(
        { kind: 'trip', id: tripId },
        (trip) => trip && { ...update(trip), updatedAt },
      );
    },

    deleteTrip(tripId) {
      editRecord({ kind: 'trip', id: tripId }, () => undefined);
      editRecord({ kind: 'chat', id: tripId }, () => undefined);
      // A draft does not record its trip, and may hold this one's details.
      removeAllDrafts(storage).catch(() => undefined);
    },

    updateChat(tripId, update) {
      // An answer can arrive after its trip was deleted.
      if (!state.getState().tables.trip[tripId]) return false;
      return editRecord({ kind: 'chat', id: tripId }, (messages = []) => {
        const updatedMessages = update(messages);
        return updatedMessages.length > 0 ? updatedMessages : undefined;
      });
    },

    updateSettings: (changes) =>
      editRecord({ kind: 'settings', id: SINGLETON_ID }, (settings = DEFAULT_SETTINGS) => ({
        ...settings,
        ...changes,
      })),

    updateProfile: (update) =>
      editRecord({ kind: 'profile', id: SINGLETON_ID }, (profile = EMPTY_PROFILE) =>
        update(profile),
      ),
  };
}
