import {
  applyPayment,
  describeDocument,
  formatMoney,
  invoicesToApplyTo,
  keptCents,
  type Payment,
} from '@pilotlight/domain';
import { useState } from 'react';
import { currentRows, save, useRows } from '../../../services/sync';
import {
  confirm,
  LongCard,
  notify,
  SearchBox,
  Sheet,
  Text,
} from '../../../shared/components';
import { DocumentRow } from '../../invoices';

export function ApplySheet({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}) {
  const [query, setQuery] = useState('');
  const invoices = useRows(
    rows => invoicesToApplyTo(rows, payment, query),
    [payment, query],
  );
  const amount = formatMoney(keptCents(payment));

  async function applyTo(documentId: string) {
    const target = describeDocument(currentRows(), documentId);
    const question = {
      title: `Apply ${amount}?`,
      message: `It will count toward ${target}.`,
      confirmLabel: 'Apply payment',
    };
    if (!(await confirm(question))) return;
    await save(applyPayment.with({ id: payment.id, documentId }));
    onClose();
    notify(`Applied to ${target}`);
  }

  return (
    <Sheet tall title={`Apply ${amount} to…`} onClose={onClose}>
      <SearchBox
        label="Search unpaid invoices"
        value={query}
        onChange={setQuery}
      />
      <LongCard
        items={invoices}
        renderItem={invoice => (
          <DocumentRow
            namesPayer
            document={invoice}
            onPress={() => applyTo(invoice.id)}
          />
        )}
      />
      {invoices.length === 0 && (
        <Text tone="muted" align="center">
          No unpaid invoice matches. Write the invoice first, then come back
          here.
        </Text>
      )}
    </Sheet>
  );
}
