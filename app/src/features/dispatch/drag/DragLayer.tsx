import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { guardDrag } from '../../../services/device/dragGuard';
import { DragContext, type Drag } from './context';
import { DragSession } from './DragSession';
import { HeldCard } from './HeldCard';

export function DragLayer({
  onDrop,
  children,
}: Pick<Drag, 'onDrop'> & { children: ReactNode }) {
  const [session] = useState(() => new DragSession());
  const pointer = useSharedValue({ x: 0, y: 0 });
  const drag = useMemo(
    () => ({ session, pointer, onDrop }),
    [session, pointer, onDrop],
  );
  useEffect(() => guardDrag(session), [session]);

  return (
    <DragContext value={drag}>
      <GestureHandlerRootView>
        {children}
        <HeldCard />
      </GestureHandlerRootView>
    </DragContext>
  );
}
