import { use, useEffect } from 'react';
import { createSignal } from '../../utils/createSignal';
import { Frame } from '../layout/Frame';

export const snackClearance = createSignal(0);

/** Lifts messages over a second bar at the foot of this screen. */
export function useSnackClearance(height: number) {
  const { focused } = use(Frame);
  useEffect(() => {
    if (!focused) return;
    snackClearance.set(height);
    return () => snackClearance.set(0);
  }, [focused, height]);
}
