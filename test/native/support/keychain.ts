export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

const saved = new Map();

export const getGenericPassword = async ({ service }) =>
  saved.get(service) ?? false;

export const setGenericPassword = jest.fn(
  async (username, password, { service }) => {
    saved.set(service, { username, password });
    return { service };
  },
);

export const resetGenericPassword = async ({ service }) =>
  saved.delete(service);
