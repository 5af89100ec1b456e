import { useRef, useState } from 'react';
import { notifyError } from '../components/feedback/notify';

/** What a press does. It may be async. */
export type Action = () => unknown;

/** Runs an action one at a time, and shows its failure. */
export function useAction(action: Action | undefined) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run() {
    if (running.current) return;
    try {
      const result = action?.();
      if (result instanceof Promise) {
        running.current = true;
        setBusy(true);
        await result;
      }
    } catch (error) {
      notifyError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
