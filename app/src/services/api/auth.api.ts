import type { OutboxItem, SignedIn } from '@pilotlight/domain';
import type { ApiClient } from './client';

export const authApi = (api: ApiClient) => ({
  /** Any route that answers as sign-in does. */
  enter: (url: string, data: object) =>
    api.anonymous<SignedIn>({ method: 'post', url, data }),

  refresh: (refreshToken: string | null) =>
    api.anonymous<SignedIn>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken },
    }),

  signOut: (refreshToken: string | null) =>
    api.anonymous({
      method: 'post',
      url: '/auth/logout',
      data: { refreshToken },
      timeout: 4000,
    }),

  handIn: (data: {
    refreshToken: string | null;
    userId: string;
    items: OutboxItem[];
  }) =>
    api.anonymous<{ receivedIds: string[] }>({
      method: 'post',
      url: '/auth/hand-in',
      data,
    }),

  health: (baseURL: string) =>
    api.anonymous<{ service?: string }>({ baseURL, url: '/health' }),
});

export type AuthApi = ReturnType<typeof authApi>;
