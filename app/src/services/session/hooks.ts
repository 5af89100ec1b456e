import { can, type Permission, type Person } from '@pilotlight/domain';
import { useState, useSyncExternalStore } from 'react';
import { currentWorkspace, session } from './current';

export const useSession = () =>
  useSyncExternalStore(session.state.subscribe, session.state.get);

/** Held from mounting, so that a screen can finish leaving after a sign-out. */
export const useWorkspace = () => useState(currentWorkspace)[0];

/** The signed-in person's id, role and permissions. Their name and the rest are in their `User` row. */
export function usePerson(): Person {
  const { store } = useWorkspace();
  return useSyncExternalStore(session.state.subscribe, () => store.person);
}

export const useCan = (permission: Permission) => can(usePerson(), permission);
