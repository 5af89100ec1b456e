import { useLayoutEffect, type Ref } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** For the hint or error under a field. */
const roomBelowField = 40;

/** Closes the keyboard of whatever the caller is about to cover. */
export const usePutKeyboardAway = () =>
  useLayoutEffect(() => Keyboard.dismiss(), []);

/** Scrolls to the field that is being typed in, if the keyboard has pushed it out of sight. */
export function revealFocusedField(scroller: ScrollView) {
  const field = TextInput.State.currentlyFocusedInput();
  const frame = scroller.getNativeScrollRef();
  if (!field || !frame?.contains(field)) return;
  const [box, view] = [
    field.getBoundingClientRect(),
    frame.getBoundingClientRect(),
  ];
  const hidden = Math.min(
    box.bottom + roomBelowField - view.bottom,
    box.top - view.top,
  );
  if (hidden > 0) scroller.scrollTo({ y: frame.scrollTop + hidden });
}

/** Runs once the tap that took the focus from a field has landed, which on a phone it has. */
export const afterBlur = (run: () => void) => run();

/** Props that let Space press a control. Phones see to that themselves. */
export const pressOnSpace = (_press: () => void): object => ({});

/** Only a desktop does this, since here it would raise the keyboard unasked. */
export const useFocusOnFirstField = (): Ref<View> => null;
