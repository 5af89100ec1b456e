import type { Appointment, Job } from '@pilotlight/domain';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { DragSession, DragState, Scroller, Zone } from './DragSession';
import type { Pointer } from './geometry';

export interface Drag {
  session: DragSession;
  /** Kept on the UI thread, so that the held card follows the finger even while the board repaints. */
  pointer: SharedValue<Pointer>;
  onDrop(job: Job, to: Appointment): void;
}

export const DragContext = createContext<Drag | null>(null);
export const ScrollersAround = createContext<readonly Scroller[]>([]);

/** False around views that are mounted but unseen. */
export const TakesDrops = createContext(true);

export function useDrag(): Drag {
  const drag = use(DragContext);
  if (!drag) throw new Error('Dragging needs a DragLayer around it.');
  return drag;
}

export function useDragState<T>(select: (state: DragState) => T): T {
  const { state } = useDrag().session;
  return useSyncExternalStore(state.subscribe, () => select(state.get()));
}

/** Makes the view that takes the ref a place to drop jobs. */
export function useDropZone(
  kind: Zone['kind'],
  { techId, date, window }: Zone['sets'],
) {
  const { zones } = useDrag().session;
  const within = use(ScrollersAround);
  const takesDrops = use(TakesDrops);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!takesDrops) return;
    const sets = {
      ...(techId !== undefined && { techId }),
      ...(date && { date }),
      ...(window && { window }),
    };
    const zone = { kind, sets, view, within };
    zones.add(zone);
    return () => {
      zones.delete(zone);
    };
  }, [zones, within, takesDrops, kind, techId, date, window]);
  return { ref: view, aimedAt: useDragState(({ aim }) => aim?.view === view) };
}
