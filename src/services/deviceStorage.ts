import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import type { KeyValueStorage } from './keyValueStorage';

const MAX_BYTES_PER_CODE_UNIT = 3;
/** At most 60 MB as UTF-8, within the Android database size in config/withStorageSize.js. */
const CAPACITY = 20_000_000;

export const deviceStorage: KeyValueStorage = {
  ...AsyncStorage,
  getFreeLength: (usedLength) =>
    Math.min(CAPACITY - usedLength, Paths.availableDiskSpace / MAX_BYTES_PER_CODE_UNIT),
};
