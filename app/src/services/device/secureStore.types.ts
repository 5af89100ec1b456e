/** Keeps the refresh token between launches. */
export interface SecureStore {
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  clear(): Promise<void>;
}
