import { useEffect, useRef, type KeyboardEvent } from 'react';

// A browser moves the focus into a dialog, and scrolls to a focused field, by itself.
export function usePutKeyboardAway() {}
export function revealFocusedField() {}

/** A browser blurs as the button goes down, and clicks only what is still there as it comes up. */
export function afterBlur(run: () => void) {
  const afterClick = () => setTimeout(run);
  if (!isButtonDown) afterClick();
  else
    window.addEventListener('mouseup', afterClick, {
      once: true,
      capture: true,
    });
}

let isButtonDown = false;
window.addEventListener('mousedown', () => (isButtonDown = true), true);
window.addEventListener('mouseup', () => (isButtonDown = false), true);

/** react-native-web gives Space to buttons only. */
export const pressOnSpace = (press: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});

const typedField =
  ':is(input, textarea):read-write:not([type=date], [type=time])';

/** A ref for a dialog, so that someone at a desk can type as soon as it opens. On a tablet that would raise the keyboard. */
export function useFocusOnFirstField() {
  const dialog = useRef<HTMLElement>(null);
  useEffect(() => {
    if (matchMedia('(pointer: coarse)').matches) return;
    // The modal must first note where to put the focus back.
    queueMicrotask(() => {
      if (dialog.current?.querySelector(`${typedField}:focus`)) return;
      dialog.current
        ?.querySelector<HTMLElement>(typedField)
        ?.focus({ preventScroll: true });
    });
  }, []);
  return dialog;
}
