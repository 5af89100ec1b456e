import { NavigationContext } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { useWorkspace } from '../session/hooks';
import { untilIdle } from './idle';

const untold = new Set<() => void>();

function tellWhenIdle(listener: () => void) {
  if (untold.size === 0) {
    void untilIdle().then(() =>
      untold.forEach(waiting => untold.delete(waiting) && waiting()),
    );
  }
  untold.add(listener);
}

/** Subscribes to the rows. A screen that is covered hears of a change after the one on top has drawn it. */
export function useChanges() {
  const { changes } = useWorkspace().store.view;
  const screen = use(NavigationContext);
  return useCallback(
    (listener: () => void) => {
      const unsubscribe = changes.subscribe(() =>
        screen?.isFocused() === false ? tellWhenIdle(listener) : listener(),
      );
      return () => {
        unsubscribe();
        untold.delete(listener);
      };
    },
    [changes, screen],
  );
}
