import type { Tone } from '../../../theme';
import { createSignal } from '../../utils/createSignal';
import type { IconName } from '../ui/Icon';

interface Question {
  title: string;
  message?: string;
  /** The verb, such as "Void invoice". Never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  /** `danger` also turns the button red. */
  tone?: Tone;
  icon?: IconName;
}

export const openQuestion = createSignal<
  (Question & { answer: (yes: boolean) => void }) | null
>(null);

/** Asks before an action. A newer question answers an older one with no. */
export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise(resolve => {
    openQuestion.set({
      ...question,
      answer(yes) {
        openQuestion.set(null);
        resolve(yes);
      },
    });
  });
}
