import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppStore } from './appStore';

/** Loads the store, follows other tabs, and retries failed writes when the app changes state. */
export function useStoreLifecycle(store: AppStore): void {
  useEffect(() => {
    void store.load();
    const stopWatching = store.watchStorage();
    const subscription = AppState.addEventListener('change', () => void store.flush());
    return () => {
      stopWatching?.();
      subscription.remove();
    };
  }, [store]);
}
