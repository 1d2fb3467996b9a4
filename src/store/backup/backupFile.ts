import type { ChatMessage } from '../../model/chat';
import type { Instant } from '../../model/dates';
import type { Profile } from '../../model/profile';
import type { Settings } from '../../model/settings';
import type { Trip } from '../../model/trip';
import type { AppState } from '../appState';
import { FORMAT_VERSION } from '../migrations';
import { selectProfile, selectSettings, selectTrips } from '../selectors';

export const BACKUP_APP_ID = 'runup';
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface BackupTrip {
  trip: Trip;
  chat: ChatMessage[];
}

export interface Backup {
  createdAt: string;
  settings: Settings;
  profile: Profile;
  trips: BackupTrip[];
}

/** Its `message` is written for the user. */
export class BackupError extends Error {}

export function serializeBackup(state: AppState, now: Instant): string {
  const backup: Backup = {
    createdAt: new Date(now).toISOString(),
    settings: selectSettings(state),
    profile: selectProfile(state),
    trips: selectTrips(state).map((trip) => ({ trip, chat: state.tables.chat[trip.id] ?? [] })),
  };
  // `app` comes first, so that a truncated file is still recognizable.
  const text = JSON.stringify({ app: BACKUP_APP_ID, formatVersion: FORMAT_VERSION, ...backup });
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
    throw new BackupError(
      `Your trips take more than the ${MAX_BACKUP_MEGABYTES} MB that a backup can hold. Delete old trips or clear their chats first.`,
    );
  }
  return text;
}
