import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

const LOCAL_STORAGE_QUOTA = 5_000_000;

export const deviceStorage: KeyValueStorage = {
  ...AsyncStorage,
  getFreeLength: (usedLength) => LOCAL_STORAGE_QUOTA - usedLength,
  subscribe(onExternalChange) {
    const handleStorageEvent = ({ key }: StorageEvent): void => {
      if (key !== null) onExternalChange(key);
    };
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
