import { use, useEffect } from 'react';
import { tabBarHeight } from '../../../theme';
import { createSignal } from '../../utils/createSignal';
import { Frame } from '../layout/Frame';

const bars = createSignal<{ top: number }[]>([]);

/** Lifts messages over a bar of this height at the foot of this screen, and over any tab bar. */
export function useSnackClearance(height: number) {
  const { focused, aboveTabBar } = use(Frame);
  const top = height + (aboveTabBar ? tabBarHeight : 0);
  useEffect(() => {
    if (!focused) return;
    const bar = { top };
    bars.set([...bars.get(), bar]);
    return () => bars.set(bars.get().filter(other => other !== bar));
  }, [focused, top]);
}

/** How far the highest bar reaches above the home bar. */
export const useSnackLift = () =>
  Math.max(0, ...bars.useValue().map(bar => bar.top));
