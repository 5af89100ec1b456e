import { use, useEffect, useMemo, useRef, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { ScrollersAround, useDrag } from './context';

/** Scrolls by itself while a job is held at its edge. */
export function DragScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }) {
  const { scrollers } = useDrag().session;
  const outer = use(ScrollersAround);
  const ownRef = useRef<ScrollView>(null);
  const view = ref ?? ownRef;
  const horizontal = !!props.horizontal;
  const scroller = useMemo(() => ({ view, horizontal }), [view, horizontal]);
  const around = useMemo(() => [...outer, scroller], [outer, scroller]);

  useEffect(() => {
    scrollers.add(scroller);
    return () => {
      scrollers.delete(scroller);
    };
  }, [scrollers, scroller]);

  return (
    <ScrollersAround value={around}>
      <ScrollView {...props} ref={view} />
    </ScrollersAround>
  );
}
