import { NavigationContext } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { useWorkspace } from '../session/hooks';
import { untilIdle } from './idle';

type Listener = () => void;

/** Listeners that are told together, once, when `schedule` says so. */
function waitingFor(schedule: (tell: () => void) => unknown) {
  const untold = new Set<Listener>();
  const tell = () =>
    untold.forEach(listener => untold.delete(listener) && listener());
  return {
    add(listener: Listener) {
      if (untold.size === 0) schedule(tell);
      untold.add(listener);
    },
    delete: (listener: Listener) => untold.delete(listener),
  };
}

const beforeFrame = waitingFor(tell => requestAnimationFrame(tell));
const afterFrame = waitingFor(tell =>
  requestAnimationFrame(() => untilIdle().then(tell)),
);

/**
 * Subscribes to the rows. The screen on top hears just before the next frame, by when the form that
 * made the change has closed and need not be drawn again. A covered screen hears after that frame.
 */
export function useChanges() {
  const { changes } = useWorkspace().store.view;
  const screen = use(NavigationContext);
  return useCallback(
    (listener: Listener) => {
      const unsubscribe = changes.subscribe(() => {
        // Background work goes on while the app is hidden and has no frames.
        if (!screen) listener();
        else (screen.isFocused() ? beforeFrame : afterFrame).add(listener);
      });
      return () => {
        unsubscribe();
        beforeFrame.delete(listener);
        afterFrame.delete(listener);
      };
    },
    [changes, screen],
  );
}
