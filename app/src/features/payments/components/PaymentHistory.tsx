import {
  formatMoney,
  Payment,
  paymentName,
  Refund,
  refundableCents,
  refundKindLabels,
  sortedBy,
  type Rows,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import { useRows } from '../../../services/sync';
import {
  Badge,
  Card,
  ListRow,
  Section,
  type Action,
  type BadgeProps,
} from '../../../shared/components';
import { useByline } from '../hooks/useByline';
import { methodIcons } from '../looks';
import { PaymentActions } from './PaymentActions';

function movementsOn(rows: Rows, documentId: string) {
  const payments = rows.where(Payment, 'documentId', documentId);
  const refunds = payments.flatMap(payment =>
    rows.where(Refund, 'paymentId', payment.id),
  );
  return {
    movements: sortedBy([...payments, ...refunds], movement => movement.at),
    refundable: payments.filter(payment => refundableCents(rows, payment) > 0),
  };
}

/** All the money that an invoice has taken and given back. It is for the office alone. */
export function PaymentHistory({ documentId }: { documentId: string }) {
  const { movements, refundable } = useRows(
    rows => movementsOn(rows, documentId),
    [documentId],
  );
  const [chosen, setChosen] = useState<Payment | null>(null);
  const mayRefund = useCan('refund') && refundable.length > 0;
  if (!useCan('seeAllInvoices') || movements.length === 0) return null;

  return (
    <Section
      title="Payments"
      hint={mayRefund ? 'Choose one to refund it.' : undefined}
    >
      <Card rows>
        {movements.map(movement =>
          'paymentId' in movement ? (
            <RefundRow key={movement.id} refund={movement} />
          ) : (
            <PaymentRow
              key={movement.id}
              payment={movement}
              onPress={
                mayRefund && refundable.includes(movement)
                  ? () => setChosen(movement)
                  : undefined
              }
            />
          ),
        )}
      </Card>
      {chosen && (
        <PaymentActions payment={chosen} onClose={() => setChosen(null)} />
      )}
    </Section>
  );
}

const unsettled: Partial<Record<Payment['status'], BadgeProps>> = {
  pending: { label: 'Checking', tone: 'warning' },
  failed: { label: 'Declined', tone: 'danger' },
};

function UnsettledBadge({ status }: Pick<Payment, 'status'>) {
  const badge = unsettled[status];
  return badge ? <Badge {...badge} /> : null;
}

function PaymentRow({
  payment,
  onPress,
}: {
  payment: Payment;
  onPress?: Action;
}) {
  const byline = useByline(payment.at, payment.takenById);
  return (
    <ListRow
      icon={methodIcons[payment.method]}
      tone={unsettled[payment.status]?.tone ?? 'success'}
      title={paymentName(payment)}
      subtitle={payment.takenById ? byline : `${byline} · Payment link`}
      value={formatMoney(payment.amountCents)}
      trailing={<UnsettledBadge status={payment.status} />}
      chevron={false}
      onPress={onPress}
    />
  );
}

function RefundRow({ refund }: { refund: Refund }) {
  const byline = useByline(refund.at, refund.givenById);
  return (
    <ListRow
      icon="arrow-undo-outline"
      tone="warning"
      title={refundKindLabels[refund.kind]}
      subtitle={refund.reason ? `${byline}\n${refund.reason}` : byline}
      value={formatMoney(-refund.amountCents)}
      trailing={<UnsettledBadge status={refund.status} />}
    />
  );
}
