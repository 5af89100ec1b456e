import { useSyncExternalStore } from 'react';

/** One value that plain functions can set and components can watch. */
export function createSignal<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<() => void>();
  const get = () => value;

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    get,
    set(next: Value) {
      value = next;
      listeners.forEach(listener => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, get),
    /** Watches only whether something is true of the value. */
    useWhether: (test: (current: Value) => boolean) =>
      useSyncExternalStore(subscribe, () => test(value)),
  };
}
