import { isPresent, lineForPart, Part } from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { useRow } from '../../../services/sync';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  IconButton,
  MoneyField,
  NumberField,
  Row,
  Section,
  Text,
} from '../../../shared/components';
import { PartPicker, shortfallWarning } from '../../parts';
import type { SaleForm } from '../hooks/useSaleForm';

type Item = SaleForm['typed']['items'][number];

export function Basket({
  sale: {
    form,
    typed: { items },
  },
}: {
  sale: SaleForm;
}) {
  const [picking, setPicking] = useState(false);
  const pick = {
    label: 'Add item',
    icon: 'add',
    onPress: () => setPicking(true),
  } as const;

  function setItems(next: Item[]) {
    form.clearErrors('items');
    form.setValue('items', next, { shouldDirty: true });
  }

  function add(part: Part) {
    const isIt = ({ partId }: Item) => partId === part.id;
    setItems(
      items.some(isIt)
        ? items.map(item =>
            isIt(item) ? { ...item, qty: (item.qty || 0) + 1 } : item,
          )
        : [...items, { ...lineForPart(part), qty: 1 }],
    );
    setPicking(false);
  }

  return (
    <Section title="Items">
      {items.map((item, index) => (
        <ItemCard
          key={`${index} ${item.partId}`}
          form={form}
          item={item}
          index={index}
          onRemove={() => setItems(items.filter(other => other !== item))}
        />
      ))}
      {items.length > 0 ? (
        <Button variant="secondary" {...pick} />
      ) : (
        <Card>
          <EmptyState
            icon="basket-outline"
            title="Nothing in this sale yet"
            message="Add a part or an appliance."
            action={pick}
          />
        </Card>
      )}
      {picking && (
        <PartPicker
          title="Add item"
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}

interface ItemProps {
  form: SaleForm['form'];
  item: Item;
  index: number;
  onRemove: () => void;
}

function ItemCard({ form: { control }, item, index, onRemove }: ItemProps) {
  const part = useRow(Part, item.partId);
  const isListed = isPresent(part?.priceCents);
  const mayReprice = useCan('changePrices');
  const warning = part && shortfallWarning(part, item.qty);
  return (
    <Card gap="sm">
      <Row>
        <Text grow variant="strong">
          {item.description}
        </Text>
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={`Remove ${item.description}`}
          onPress={onRemove}
        />
      </Row>
      <Columns minWidth={120} gap="md">
        <NumberField
          control={control}
          name={`items.${index}.qty`}
          label="Quantity"
          kind="digits"
        />
        <MoneyField
          control={control}
          name={`items.${index}.unitCents`}
          label="Price"
          disabled={isListed && !mayReprice}
        />
      </Columns>
      {!!warning && (
        <Text variant="caption" tone="warning">
          {warning}
        </Text>
      )}
    </Card>
  );
}
