import {
  factLine,
  formatMoney,
  lineCategoryLabels,
  priceList,
  pricesMatching,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../services/sync';
import {
  Card,
  Chip,
  ListRow,
  ListScreen,
  NewButton,
  Row,
  Section,
} from '../../../shared/components';
import {
  PriceItemSheet,
  type PriceDraft,
} from '../components/sheets/PriceItemSheet';

const starters: PriceDraft[] = [
  { name: 'Service call', category: 'serviceCall' },
  { name: 'Labor, per hour', category: 'labor' },
  { name: 'Trip charge', category: 'trip' },
  { name: 'Shop supplies', category: 'shopFee' },
];

export default function PriceListScreen() {
  const items = useRows(rows => priceList(rows), []);
  const [query, setQuery] = useState('');
  const [edited, setEdited] = useState<PriceDraft | null>(null);
  const add = () => setEdited({ name: query.trim(), category: 'labor' });
  const unlisted = starters.filter(
    ({ category }) => !items.some(item => item.category === category),
  );

  return (
    <>
      <ListScreen
        title="Price list"
        width="narrow"
        actions={<NewButton label="New price" onPress={add} />}
        search={
          items.length > 0
            ? { label: 'Search prices', value: query, onChange: setQuery }
            : undefined
        }
        items={pricesMatching(items, query)}
        groupOf={item => lineCategoryLabels[item.category]}
        renderItem={item => (
          <Card rows>
            <ListRow
              title={item.name}
              subtitle={factLine(
                item.pinned && 'One tap away',
                !item.taxable && 'Not taxed',
              )}
              value={formatMoney(item.priceCents)}
              onPress={() => setEdited(item)}
            />
          </Card>
        )}
        empty={{
          icon: 'pricetags-outline',
          title: 'No prices yet',
          message:
            'List your fees and flat-rate repairs once, and everyone charges the same.',
          action: { label: 'Add the first price', icon: 'add', onPress: add },
        }}
        listFooter={
          unlisted.length > 0 &&
          !query && (
            <Section title="Most shops list these">
              <Row wrap gap="xs">
                {unlisted.map(starter => (
                  <Chip
                    key={starter.name}
                    icon="add"
                    label={starter.name}
                    onPress={() => setEdited(starter)}
                  />
                ))}
              </Row>
            </Section>
          )
        }
      />
      {edited && (
        <PriceItemSheet item={edited} onClose={() => setEdited(null)} />
      )}
    </>
  );
}
