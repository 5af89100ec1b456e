import {
  describeDocument,
  documentTitle,
  formatMoney,
  mentions,
  payerName,
  type Document,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../services/sync';
import {
  ListRow,
  LongCard,
  SearchBox,
  Sheet,
  Text,
} from '../../../shared/components';

interface Props {
  invoices: readonly Document[];
  onPick: (invoice: Document) => void;
  onClose: () => void;
}

export function InvoicePicker({ invoices, onPick, onClose }: Props) {
  const [query, setQuery] = useState('');
  const matches = useRows(
    rows =>
      invoices
        .filter(({ id }) => mentions(describeDocument(rows, id), query))
        .map(invoice => ({
          id: invoice.id,
          invoice,
          payer: payerName(rows, invoice),
        })),
    [invoices, query],
  );
  return (
    <Sheet tall title="Claim on which invoice?" onClose={onClose}>
      <SearchBox
        label="Search invoices"
        placeholder="Customer or invoice number"
        value={query}
        onChange={setQuery}
      />
      <LongCard
        items={matches}
        renderItem={({ invoice, payer }) => (
          <ListRow
            title={payer}
            subtitle={documentTitle(invoice)}
            value={formatMoney(invoice.totalCents)}
            onPress={() => onPick(invoice)}
          />
        )}
      />
      {matches.length === 0 && (
        <Text tone="muted" align="center">
          No recent invoice matches. Write the invoice first, or open an older
          one and make the claim from there.
        </Text>
      )}
    </Sheet>
  );
}
