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
  return layers.useValue().at(-1) === id;
}

export const useNoSheetIsOpen = () => layers.useValue().length === 0;
