import { Fragment, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Card } from './Card';

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  /** How many rows it starts with. */
  first?: number;
}

const step = 50;

/** A card of rows that may run to hundreds, drawn a few at a time. Draws nothing for none. */
export function LongCard<Item extends { id: string }>({
  items,
  renderItem,
  first = step,
}: Props<Item>) {
  const [shown, setShown] = useState(first);
  if (items.length === 0) return null;
  return (
    <Card rows>
      {items.slice(0, shown).map(item => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button
          variant="quiet"
          label={`Show ${Math.min(step, items.length - shown)} more`}
          onPress={() => setShown(shown + step)}
        />
      )}
    </Card>
  );
}
