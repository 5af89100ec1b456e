import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { readJson, removeUnder, writeJson, type KeyValue } from './keyValue';

/** SQLite on phones and IndexedDB in browsers. */
export const deviceStorage: KeyValue = createAsyncStorage('pilotlight');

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
