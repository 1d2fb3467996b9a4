import { memoizeByIdentity } from '../model/memoize';
import { EMPTY_PROFILE, type Profile } from '../model/profile';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import { compareStrings } from '../model/text';
import type { Trip } from '../model/trip';
import type { AppState, RecordTables } from './appState';
import { SINGLETON_ID } from './records';

const sortTrips = memoizeByIdentity((trips: RecordTables['trip']) =>
  Object.values(trips).sort(
    (left, right) =>
      compareStrings(left.departDate, right.departDate) || compareStrings(left.id, right.id),
  ),
);

/** In ascending order of departure. */
export function selectTrips(state: AppState): Trip[] {
  return sortTrips(state.tables.trip);
}

export function selectSettings(state: AppState): Settings {
  return state.tables.settings[SINGLETON_ID] ?? DEFAULT_SETTINGS;
}

export function selectProfile(state: AppState): Profile {
  return state.tables.profile[SINGLETON_ID] ?? EMPTY_PROFILE;
}
