import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

export const deviceStorage: KeyValueStorage = {
  ...AsyncStorage,
  // The localStorage quota of one origin.
  capacity: 5_000_000,
  subscribe(onExternalChange) {
    const handleStorageEvent = ({ key }: StorageEvent): void => {
      if (key !== null) onExternalChange(key);
    };
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
