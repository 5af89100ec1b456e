import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from './secureStore.types';

const service = 'app.pilotlight.session';

export const secureStore: SecureStore = {
  async get() {
    const saved = await getGenericPassword({ service });
    return saved ? saved.password : null;
  },

  async set(token) {
    // Readable while the phone is locked in a pocket, so a sync can finish,
    // and never carried to another phone by a backup.
    const saved = await setGenericPassword('refreshToken', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('This phone could not store your sign-in.');
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
