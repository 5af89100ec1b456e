import {
  formatMoney,
  lineCategoryLabels,
  pricesMatching,
  type Document,
} from '@pilotlight/domain';
import { useState } from 'react';
import {
  ListRow,
  LongCard,
  SearchBox,
  Sheet,
  Text,
} from '../../../../shared/components';
import { useListedPrices } from '../../hooks/useListedPrices';
import { categoryIcons } from '../../looks';

export function PricePicker({
  document,
  onClose,
}: {
  document: Document;
  onClose: () => void;
}) {
  const [query, setQuery] = useState('');
  const { items, add } = useListedPrices(document);
  const matches = pricesMatching(items, query);
  return (
    <Sheet tall title="Price list" onClose={onClose}>
      <SearchBox label="Search prices" value={query} onChange={setQuery} />
      <LongCard
        items={matches}
        renderItem={item => (
          <ListRow
            icon={categoryIcons[item.category]}
            title={item.name}
            subtitle={lineCategoryLabels[item.category]}
            value={formatMoney(item.priceCents)}
            chevron={false}
            onPress={() => add(item).then(onClose)}
          />
        )}
      />
      {matches.length === 0 && (
        <Text tone="muted" align="center">
          Nothing listed matches. Close this and add it as a line of your own.
        </Text>
      )}
    </Sheet>
  );
}
