import type { Profile } from '../../model/profile';
import type { Settings } from '../../model/settings';
import { compareStrings } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { AppState } from '../appState';
import { selectProfile, selectSettings } from '../selectors';
import type { Backup, BackupTrip } from './backupFile';
import { mergeChat, mergeProfile, mergeSettings } from './mergeRecords';

export type ConflictChoice = 'keepLocal' | 'useBackup' | 'keepBoth';
/** By trip id. A trip without a choice stays as it is on the device. */
export type ConflictChoices = Record<string, ConflictChoice>;

export interface TripConflict {
  local: Trip;
  restored: Trip;
}

export interface RestorePlan {
  newTrips: Trip[];
  unchangedTripCount: number;
  conflicts: TripConflict[];
  /** The records to write. Those that would not change are left out. */
  changes: { trips: Trip[]; chats: BackupTrip[]; profile?: Profile; settings?: Settings };
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => compareStrings(left, right)),
  );
}

function isSameContent(left: object, right: object): boolean {
  return JSON.stringify(left, sortKeys) === JSON.stringify(right, sortKeys);
}

function omitUnchanged<Value extends object>(local: Value, merged: Value): Value | undefined {
  return isSameContent(local, merged) ? undefined : merged;
}

/** The copy's id derives from the trip, so that running a restore again adds no second copy. */
function createBackupCopy(trip: Trip): Trip {
  return {
    ...trip,
    id: `${trip.id}-${trip.updatedAt.replace(/\D/g, '')}`,
    name: `${trip.name} (from backup)`,
  };
}

export function planRestore(
  state: AppState,
  backup: Backup,
  choices: ConflictChoices,
): RestorePlan {
  const { tables } = state;
  const profile = selectProfile(state);
  const settings = selectSettings(state);
  const plan: RestorePlan = {
    newTrips: [],
    unchangedTripCount: 0,
    conflicts: [],
    changes: {
      trips: [],
      chats: [],
      profile: omitUnchanged(profile, mergeProfile(profile, backup.profile)),
      settings: omitUnchanged(settings, mergeSettings(settings, backup.settings)),
    },
  };

  function restoreChat({ trip, chat }: BackupTrip): void {
    const localChat = tables.chat[trip.id] ?? [];
    const mergedChat = mergeChat(localChat, chat);
    if (mergedChat.length > localChat.length) plan.changes.chats.push({ trip, chat: mergedChat });
  }

  function restoreTrip(entry: BackupTrip): void {
    plan.changes.trips.push(entry.trip);
    restoreChat(entry);
  }

  for (const { trip, chat } of backup.trips) {
    const local = tables.trip[trip.id];
    if (!local) {
      plan.newTrips.push(trip);
      restoreTrip({ trip, chat });
    } else if (isSameContent({ ...local, updatedAt: trip.updatedAt }, trip)) {
      plan.unchangedTripCount += 1;
      restoreChat({ trip, chat });
    } else {
      plan.conflicts.push({ local, restored: trip });
      if (choices[trip.id] === 'useBackup') restoreTrip({ trip, chat });
      if (choices[trip.id] === 'keepBoth') {
        const copy = createBackupCopy(trip);
        if (tables.trip[copy.id]) restoreChat({ trip: copy, chat });
        else restoreTrip({ trip: copy, chat });
      }
    }
  }
  return plan;
}
