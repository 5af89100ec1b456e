import {
  formatMoney,
  keptCents,
  paymentName,
  recordRefund,
  type Payment,
} from '@pilotlight/domain';
import { useState } from 'react';
import { newId, save } from '../../../services/sync';
import { Card, confirm, ListRow, Sheet } from '../../../shared/components';
import { RefundSheet } from './RefundSheet';

/** A check can be refunded or bounce. Any other payment goes straight to its refund. */
export function PaymentActions({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}) {
  const [isRefunding, setIsRefunding] = useState(payment.method !== 'check');
  if (isRefunding) return <RefundSheet payment={payment} onClose={onClose} />;

  async function bounce() {
    const isSure = await confirm({
      title: 'Did this check bounce?',
      message: `${formatMoney(keptCents(payment))} comes off today’s takings, and the customer owes it again.`,
      confirmLabel: 'Mark as bounced',
      tone: 'danger',
      icon: 'alert-circle-outline',
    });
    if (!isSure) return;
    await save(
      recordRefund.with({
        id: newId(),
        paymentId: payment.id,
        kind: 'bouncedCheck',
      }),
    );
    onClose();
  }

  return (
    <Sheet
      title={paymentName(payment)}
      subtitle={formatMoney(payment.amountCents)}
      onClose={onClose}
    >
      <Card rows>
        <ListRow
          icon="arrow-undo-outline"
          title="Refund"
          subtitle="Give back all or part of it"
          onPress={() => setIsRefunding(true)}
        />
        <ListRow
          icon="alert-circle-outline"
          tone="danger"
          title="It bounced"
          subtitle="The bank returned it unpaid"
          onPress={bounce}
        />
      </Card>
    </Sheet>
  );
}
