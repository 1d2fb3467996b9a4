import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

export const deviceStorage: KeyValueStorage = {
  ...AsyncStorage,
  // At most 60 MB as UTF-8, within the Android database size in config/withStorageSize.js.
  capacity: 20_000_000,
};
