import {
  localDay,
  shopOf,
  type Entity,
  type Row,
  type Rows,
} from '@pilotlight/domain';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type DependencyList,
} from 'react';
import { useWorkspace } from '../session/hooks';
import { orSuspend } from './onDisk';
import { useChanges } from './useChanges';

/**
 * Reads the device's rows, with unsent work applied, and follows them as they change.
 * Just after a large shop opens, it suspends until the rows that it asks for are in memory.
 */
export function useRows<T>(select: (rows: Rows) => T, deps: DependencyList): T {
  const { view } = useWorkspace().store;
  // The linter checks `deps` against `select` where this hook is called.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const read = useMemo(() => view.watch(select), deps);
  return useSyncExternalStore(useChanges(), () => orSuspend(read));
}

export function useRow<R extends Row>(
  entity: Entity<R>,
  id: string | null | undefined,
): R | undefined {
  return useRows(rows => rows.find(entity, id), [entity, id]);
}

export const useShop = () => useRows(rows => shopOf(rows), []);

function useClock<T>(read: (now: string) => T, everyMs: number): T {
  const { store } = useWorkspace();
  const [value, setValue] = useState(() => read(store.now()));
  const readBy = useRef(read);
  useEffect(() => {
    const tick = () => setValue(read(store.now()));
    const timer = setInterval(tick, everyMs);
    if (readBy.current !== read) tick();
    readBy.current = read;
    return () => clearInterval(timer);
  }, [store, read, everyMs]);
  return value;
}

export const useNow = (everyMs = 30_000) => useClock(String, everyMs);

/** The shop's own day. */
export function useToday(): string {
  const { timezone } = useShop();
  return useClock(
    useCallback(now => localDay(now, timezone), [timezone]),
    30_000,
  );
}
