import { useId, useLayoutEffect } from 'react';
import { createSignal } from '../../utils/createSignal';

// Messages and questions are drawn by the newest sheet, or with none by the app:
// a modal hides all that is outside it.
const layers = createSignal<string[]>([]);

/** Counts the caller as an open sheet, and tells whether it is the top one. */
export function useLayer(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    layers.set([...layers.get(), id]);
    return () => layers.set(layers.get().filter(layer => layer !== id));
  }, [id]);
  // One that is not counted yet is about to be the newest.
  return layers.useWhether(open => open.at(-1) === id || !open.includes(id));
}

export const useNoSheetIsOpen = () =>
  layers.useWhether(open => open.length === 0);
