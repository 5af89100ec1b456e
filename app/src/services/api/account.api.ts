import type { Invitee, SignedInDevice } from '@pilotlight/domain';
import { api } from '.';

export const accountApi = {
  options: () =>
    api.anonymous<{ signupOpen: boolean }>({ url: '/auth/options' }),

  askForReset: (email: string) =>
    api.anonymous({ method: 'post', url: '/auth/forgot', data: { email } }),

  invitee: (code: string) =>
    api.anonymous<Invitee>({
      method: 'post',
      url: '/auth/invitation',
      data: { code },
    }),

  changePassword: (passwords: { currentPassword: string; password: string }) =>
    api.post('/auth/password', passwords),

  devices: (userId: string, signal: AbortSignal) =>
    api.get<{ devices: SignedInDevice[] }>(`/users/${userId}/devices`, {
      signal,
    }),

  signOutDevice: (id: string) => api.delete(`/devices/${id}`),
};
