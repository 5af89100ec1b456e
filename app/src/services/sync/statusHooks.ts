import { valueOf, type Entity } from '@pilotlight/domain';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '../session/hooks';
import type { StoreState } from './localStore';
import { useChanges } from './useChanges';

function useStoreState<T>(select: (state: StoreState) => T): T {
  const { state } = useWorkspace().store;
  return useSyncExternalStore(state.subscribe, () => select(state.get()));
}

export const useOutbox = () => useStoreState(state => state.entries);

/** False for a moment after opening a large shop. Work that nobody has asked for should wait for it. */
export const useIsLoaded = () => useStoreState(state => state.isLoaded);

export function useOnline(): boolean {
  const { connection } = useWorkspace().loop;
  return useSyncExternalStore(
    connection.subscribe,
    () => connection.get().online,
  );
}

export function useSyncStatus() {
  const { connection } = useWorkspace().loop;
  const entries = useOutbox();
  const failed = entries.filter(entry => entry.refusal).length;
  return {
    ...useSyncExternalStore(connection.subscribe, connection.get),
    cannotStore: useStoreState(state => state.cannotStore),
    pending: entries.length - failed,
    failed,
  };
}

export type RowSync = 'synced' | 'pending' | 'failed';

/** `pending` if unsent work changes the row, and `failed` if work on it, or linked to it, was refused. */
export function useRowSync(entity: Entity, id: string): RowSync {
  const { store } = useWorkspace();
  const isAbout = (payload: object) =>
    ['id', `${entity.name}Id`].some(field => valueOf(payload, field) === id);
  const isFailed = useStoreState(({ entries }) =>
    entries.some(({ item, refusal }) => refusal && isAbout(item.payload)),
  );
  const isPending = useSyncExternalStore(useChanges(), () =>
    store.view.rows.touches(entity, id),
  );
  if (isFailed) return 'failed';
  return isPending ? 'pending' : 'synced';
}
