import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';
import type { ChatMessage } from '../model/chat';
import type { Profile } from '../model/profile';
import type { Settings } from '../model/settings';
import type { Trip } from '../model/trip';
import type { Units } from '../model/units';
import { getDeviceLocale } from '../services/deviceLocale';
import type { AppState } from './appState';
import type { AppStore, Updater } from './appStore';
import { selectProfile, selectSettings, selectTrips } from './selectors';

export const AppStoreContext = createContext<AppStore | undefined>(undefined);

const NO_MESSAGES: ChatMessage[] = [];

export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('useAppStore requires an AppStoreContext provider');
  return store;
}

export function useAppState<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useAppStore().state, select);
}

export function useTrips(): Trip[] {
  return useAppState(selectTrips);
}

export function useTrip(tripId: string | undefined): Trip | undefined {
  return useAppState((state) => state.tables.trip[tripId ?? '']);
}

/** The returned function keeps its identity, and returns false when a limit refused the edit. */
export function useUpdateTrip(tripId: string): (update: Updater<Trip>) => boolean {
  const { updateTrip } = useAppStore();
  return useCallback((update) => updateTrip(tripId, update), [updateTrip, tripId]);
}

export function useChat(tripId: string): ChatMessage[] {
  return useAppState((state) => state.tables.chat[tripId] ?? NO_MESSAGES);
}

export function useSettings(): Settings {
  return useAppState(selectSettings);
}

export function useProfile(): Profile {
  return useAppState(selectProfile);
}

export function useUnits(): Units {
  return useProfile().units ?? getDeviceLocale().units;
}

/** False while past trips and chats are still loading in the background. */
export function useIsStoreLoaded(): boolean {
  return useAppState((state) => state.loadStatus === 'complete');
}
