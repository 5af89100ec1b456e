import { Suspense } from 'react';
import { CountBadge } from '../components';
import type { MenuItem } from './menu';

interface Props {
  items: readonly MenuItem[];
  sum?: number;
}

/** The sum of some entries' counts. Each is a hook, so each gets a component. */
export function MenuCount({ items, sum = 0 }: Props) {
  const [first, ...rest] = items.filter(item => item.useCount);
  if (!first?.useCount) return <CountBadge count={sum} />;
  return (
    <Suspense key={first.screen}>
      <Addend useCount={first.useCount} items={rest} sum={sum} />
    </Suspense>
  );
}

function Addend({
  useCount,
  items,
  sum,
}: Required<Props> & { useCount: () => number }) {
  return <MenuCount items={items} sum={sum + useCount()} />;
}
