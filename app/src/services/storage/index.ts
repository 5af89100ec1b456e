import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { inBatches } from './inBatches';
import { readJson, removeUnder, writeJson, type KeyValue } from './keyValue';

/** SQLite on phones and IndexedDB in browsers. */
const storage = createAsyncStorage('pilotlight');

// Before Android 12, SQLite refuses a statement with over 999 keys. Only a large shop's first sync
// writes that many, and the cache notices if such a write was cut short.
export const deviceStorage: KeyValue =
  Platform.OS === 'android' && Platform.Version < 31
    ? inBatches(storage, 999)
    : storage;

const draftPrefix = 'drafts/';

/** Half-filled forms and other small things that should outlive a restart, but not a sign-out. */
export const drafts = {
  read: <T = unknown>(key: string) =>
    readJson<T>(deviceStorage, draftPrefix + key),
  write: (key: string, value: unknown) =>
    writeJson(deviceStorage, draftPrefix + key, value),
  clear: (key: string) => deviceStorage.removeMany([draftPrefix + key]),
  clearAll: () => removeUnder(deviceStorage, draftPrefix),
};
