import {
  diagnosticCreditFor,
  editDocument,
  linesOf,
  sortedBy,
  type Document,
} from '@pilotlight/domain';
import { useCan } from '../../../../services/session';
import { save, useRows } from '../../../../services/sync';
import {
  Button,
  Columns,
  Notice,
  Row,
  Section,
  Stack,
} from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation';
import { useEditing } from '../../hooks/useEditing';
import { useListedPrices } from '../../hooks/useListedPrices';
import { Offer } from './Offer';

export type LinesSheet = 'line' | 'part' | 'prices' | 'discount';

interface Props {
  document: Document;
  onOpen: (sheet: LinesSheet) => void;
}

const mostOffered = 6;
const look = { compact: true, grow: true, variant: 'secondary' } as const;

/** Every way to add to a bill, with the usual lines one tap away. */
export function AddLines({ document, onOpen }: Props) {
  const { id, kind, status, discount, totalCents } = document;
  const navigation = useAppNavigation();
  const managesShop = useCan('manageShop');
  const { mayReprice, mark } = useEditing(document);
  const { items, add } = useListedPrices(document);
  const credit = useRows(
    rows => diagnosticCreditFor(rows, document),
    [document],
  );
  const lines = useRows(rows => linesOf(rows, id), [id]);
  const mayDiscount = mayReprice && !discount && totalCents > 0;
  const isSettled = status === 'Paid';
  // Nearly every bill starts with the service call.
  const usual = sortedBy(items, item => Number(item.category !== 'serviceCall'))
    .filter(
      item => item.pinned && !lines.some(line => line.priceItemId === item.id),
    )
    .slice(0, status === 'Draft' ? mostOffered : 0);

  return (
    <Section title={`Add to this ${kind}`}>
      <Columns minWidth={200} gap="sm">
        <Row>
          <Button
            {...look}
            icon="add"
            label="Line"
            accessibilityLabel="Add line"
            onPress={() => onOpen('line')}
          />
          <Button
            {...look}
            icon="add"
            label="Part"
            accessibilityLabel="Add part"
            onPress={() => onOpen('part')}
          />
        </Row>
        {(items.length > 0 || mayDiscount) && (
          <Row>
            {items.length > 0 && (
              <Button
                {...look}
                label="Price list"
                onPress={() => onOpen('prices')}
              />
            )}
            {mayDiscount && (
              <Button
                {...look}
                label="Discount"
                onPress={() => onOpen('discount')}
              />
            )}
          </Row>
        )}
      </Columns>
      {!isSettled && (credit || usual.length > 0) && (
        <Stack gap="xs">
          {credit && (
            <Offer
              name="Credit the service call"
              cents={credit.unitCents}
              onPress={() =>
                save(editDocument.with({ id, diagnosticCredit: true, ...mark }))
              }
            />
          )}
          {usual.map(item => (
            <Offer
              key={item.id}
              name={item.name}
              cents={item.priceCents}
              onPress={() => add(item)}
            />
          ))}
        </Stack>
      )}
      {managesShop && items.length === 0 && status === 'Draft' && (
        <Notice
          icon="pricetags-outline"
          message="List your usual fees and repairs, and each is one tap from here."
          action={{
            label: 'Set up prices',
            onPress: () => navigation.navigate('PriceList'),
          }}
        />
      )}
    </Section>
  );
}
