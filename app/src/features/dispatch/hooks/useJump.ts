import { useCallback, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '../../../theme';

/** Lets the overview scroll the board to a marked view, or with null to its start. */
export function useJump() {
  const scroller = useRef<ScrollView>(null);
  const [marks] = useState(() => new Map<string | null, View | null>());

  const jumpTo = useCallback(
    (key: string | null) => {
      const node = scroller.current?.getNativeScrollRef();
      if (!node) return;
      const frame = node.getBoundingClientRect();
      const box = marks.get(key)?.getBoundingClientRect();
      scroller.current?.scrollTo({
        x: box ? node.scrollLeft + box.x - frame.x - space.sm : 0,
        y: box ? node.scrollTop + box.y - frame.y - space.sm : 0,
      });
    },
    [marks],
  );

  const mark = (key: string) => (view: View | null) => {
    marks.set(key, view);
  };
  const scrolledTo = () =>
    scroller.current?.getNativeScrollRef()?.scrollTop ?? 0;
  return { scroller, mark, jumpTo, scrolledTo };
}
