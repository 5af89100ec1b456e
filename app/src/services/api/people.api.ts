import type {
  HandedInItem,
  HandInDecision,
  Invitation,
  PendingInvitation,
  User,
} from '@pilotlight/domain';
import { api } from '.';

export const peopleApi = {
  add: (
    person: Pick<User, 'name' | 'email' | 'role'> & { password?: string },
  ) => api.post<{ user: User; invitation?: Invitation }>('/users', person),

  changeSignIn: (id: string, values: { email?: string; password?: string }) =>
    api.patch(`/users/${id}`, values),

  invite: (id: string) =>
    api.post<{ invitation: Invitation }>(`/users/${id}/invitation`),

  invitations: (signal: AbortSignal) =>
    api.get<{ invitations: PendingInvitation[] }>('/invitations', { signal }),

  handedIn: (id: string, signal: AbortSignal) =>
    api.get<{ items: HandedInItem[] }>(`/hand-ins/${id}`, { signal }),

  decideHandIn: (id: string, status: HandInDecision) =>
    api.patch<{ items: HandedInItem[] }>(`/hand-ins/${id}`, { status }),
};
