import { use, useMemo, useState } from 'react';
import { Frame } from './Frame';

const firstPage = 30;

/** FlashList lays out every item that it is given, so it gets only as many as have been scrolled to. */
export function useScrolledTo<Item>(items: readonly Item[] = [], query = '') {
  const { focused } = use(Frame);
  const [reached, setReached] = useState({ query, count: firstPage });
  const count = reached.query === query ? reached.count : firstPage;
  const isAll = count >= items.length;
  return {
    shown: useMemo(() => items.slice(0, count), [items, count]),
    // A covered list has no height, and so is always at its end.
    showMore: isAll
      ? undefined
      : () => focused && setReached({ query, count: count * 2 }),
  };
}
