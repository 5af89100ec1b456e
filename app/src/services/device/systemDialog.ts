import { createSignal } from '../../shared/utils/createSignal';

const isOpen = createSignal(false);

export const useSystemDialogIsOpen = isOpen.useValue;

/** Keeps the app's own overlays out of the way until the dialog has closed. */
export function showSystemDialog<T>(show: () => Promise<T>): Promise<T> {
  isOpen.set(true);
  return show().finally(() => isOpen.set(false));
}
