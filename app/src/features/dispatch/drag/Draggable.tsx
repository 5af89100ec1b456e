import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useDrag, useDragState } from './context';
import type { Held } from './DragSession';
import type { Pointer } from './geometry';

const holdMs = 250;
const mouseTravel = 5;
const mouse = PointerType.MOUSE;

/** A finger lifts it after a short hold, so that a swipe still scrolls. A mouse lifts it at once. */
export function Draggable({
  job,
  from,
  children,
}: Held & { children: ReactNode }) {
  const { session, pointer, onDrop } = useDrag();
  const isHeld = useDragState(
    ({ held }) => held?.job.id === job.id && held.from === from,
  );
  const latest = useRef({ job, from });
  const hasGesture = useRef(false);

  useEffect(() => {
    latest.current = { job, from };
  }, [job, from]);

  // Someone else may move or finish the job while it is in the air.
  useEffect(
    () => () => {
      if (hasGesture.current) session.release();
    },
    [session],
  );

  const gesture = useMemo(() => {
    function lift(at: Pointer) {
      hasGesture.current = true;
      session.lift(latest.current, at);
    }
    const move = (at: Pointer) => session.moveTo(at);
    function letGo(isDropped: boolean) {
      hasGesture.current = false;
      const to = session.release();
      if (to && isDropped) onDrop(latest.current.job, to);
    }

    const pan = () =>
      Gesture.Pan()
        .maxPointers(1)
        .activeCursor('grabbing')
        .onStart(({ absoluteX: x, absoluteY: y }) => {
          pointer.set({ x, y });
          scheduleOnRN(lift, { x, y });
        })
        .onUpdate(({ absoluteX: x, absoluteY: y }) => {
          pointer.set({ x, y });
          scheduleOnRN(move, { x, y });
        })
        .onEnd((_, isDropped) => scheduleOnRN(letGo, isDropped));

    return Gesture.Race(
      pan().activateAfterLongPress(holdMs),
      pan()
        .minDistance(mouseTravel)
        .onTouchesDown((event, state) => {
          'worklet';
          if (event.pointerType !== mouse) state.fail();
        }),
    );
  }, [session, pointer, onDrop]);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={isHeld && styles.left}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ left: { opacity: 0.35 } });
