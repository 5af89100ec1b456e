import type { SecureStore } from './secureStore.types';

/** A browser's refresh token is an HttpOnly cookie, which no script may see. */
export const secureStore: SecureStore = {
  get: async () => null,
  set: async () => {},
  clear: async () => {},
};
