import { AccessibilityInfo } from 'react-native';
import { createSignal } from '../../utils/createSignal';
import { messageOf } from '../../utils/messageOf';

interface Snack {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const snack = createSignal<Snack | null>(null);
export const failure = createSignal<Snack | null>(null);

function showFor(milliseconds: number, place: typeof snack, shown: Snack) {
  place.set(shown);
  AccessibilityInfo.announceForAccessibility(shown.message);
  setTimeout(() => place.get() === shown && place.set(null), milliseconds);
}

/** Says that something was done, with at most one action such as Undo. */
export function notify(message: string, action?: Snack['action']) {
  showFor(action ? 8000 : 3500, snack, { message, action });
}

/** Flashes an error, or a sentence, at the top of the screen. */
export function notifyError(error: unknown, action?: Snack['action']) {
  showFor(8000, failure, { message: messageOf(error), action });
}
