import {
  Document,
  formatMoney,
  Job,
  paymentMethodLabels,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRow } from '../../../services/sync';
import {
  AmountRow,
  Button,
  Card,
  IconTile,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { useWayToMyDay } from '../../../shared/navigation/useWayToMyDay';
import { SendSheet } from '../../sending';
import { SyncBadge } from '../../sync';
import type { Taken } from '../hooks/usePaymentForm';

interface Props {
  invoice: Document;
  subtitle: string | undefined;
  taken: Taken;
  /** The invoice has left this device, so its figures are no longer current. */
  isHandedOver: boolean;
  onTakeMore: () => void;
}

export function PaymentTaken({
  invoice,
  subtitle,
  taken,
  isHandedOver,
  onTakeMore,
}: Props) {
  const navigation = useAppNavigation();
  const [isSending, setIsSending] = useState(false);
  const { id, status, totalCents, paidCents, balanceCents } = invoice;
  const driveOn = useWayToMyDay(useRow(Job, invoice.jobId));
  const isLeaving = !!driveOn && balanceCents <= 0;
  const earlierCents = paidCents - taken.amountCents;

  return (
    <Screen
      title="Payment recorded"
      subtitle={subtitle}
      width="narrow"
      footer={
        <Row wrap>
          {balanceCents > 0 && !isHandedOver && (
            <Button
              grow
              variant="secondary"
              label="Take the rest"
              onPress={onTakeMore}
            />
          )}
          <Button
            grow={!isLeaving}
            variant={isLeaving ? 'secondary' : 'primary'}
            label="Done"
            onPress={() => navigation.goBack()}
          />
          {isLeaving && <Button grow {...driveOn} />}
        </Row>
      }
    >
      <Stack align="center" gap="sm" padding="lg">
        <IconTile round icon="checkmark" tone="success" size={72} />
        <Text variant="title" align="center">
          {status === 'Paid'
            ? 'Paid in full'
            : `${formatMoney(taken.amountCents)} received`}
        </Text>
        <SyncBadge entity={Document} id={id} />
      </Stack>
      {taken.changeCents > 0 && (
        <Notice
          tone="success"
          icon="cash-outline"
          title={`Give ${formatMoney(taken.changeCents)} in change`}
        />
      )}
      {isHandedOver ? (
        <Notice
          tone="warning"
          message="This job has just gone to someone else. The payment is kept for the office to review."
        />
      ) : (
        <Card gap="sm">
          <AmountRow label="Invoice total" cents={totalCents} />
          {earlierCents > 0 && (
            <AmountRow label="Other payments" cents={-earlierCents} />
          )}
          <AmountRow
            label={paymentMethodLabels[taken.method]}
            cents={-taken.amountCents}
          />
          <AmountRow
            total
            label={balanceCents < 0 ? 'Credit' : 'Balance'}
            cents={Math.abs(balanceCents)}
          />
        </Card>
      )}
      {!isHandedOver && (
        <Button
          variant="secondary"
          icon="receipt-outline"
          label="Send or print receipt"
          onPress={() => setIsSending(true)}
        />
      )}
      {isSending && (
        <SendSheet
          receipt
          document={invoice}
          onClose={() => setIsSending(false)}
        />
      )}
    </Screen>
  );
}
