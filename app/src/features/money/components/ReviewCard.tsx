import {
  documentTitle,
  formatMoney,
  paymentName,
  reissue,
  resolveReview,
  reviewReasonLabels,
  type ReviewCase,
  type ReviewReason,
} from '@pilotlight/domain';
import { useCan } from '../../../services/session';
import { currentRows, newId, save } from '../../../services/sync';
import {
  Button,
  Card,
  confirm,
  Divider,
  IconTile,
  KeyValue,
  notify,
  Row,
  Stack,
  Text,
  type Action,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { useByline } from '../../payments';

const advice: Record<ReviewReason, string> = {
  overpaid:
    'The customer is in credit. Refund the difference, or apply the payment to another invoice.',
  paidWhileVoid:
    'The money was kept. Reissue the invoice if the work was done, or else refund it.',
  lowered:
    'The customer has now paid more than the total. Refund the difference, or correct the invoice.',
  changedWhileVoid:
    'They had not heard that it was void. Reissue it if the work was done.',
  reassigned:
    'Their work was kept. Check that the job has not been billed twice.',
  notPermitted:
    'They had no signal when “Take payments” was switched off. Check that the money is handed in.',
  noInvoice:
    'Its invoice never reached the server. Apply it to the right invoice, or refund it.',
};

interface Props {
  item: ReviewCase;
  onRefund: Action;
  onApply: Action;
}

const mayReissue = () =>
  confirm({
    title: 'Reissue this invoice?',
    message:
      'A new invoice takes over its lines and any money paid on it. The old one stays void.',
    confirmLabel: 'Reissue invoice',
    icon: 'refresh-outline',
  });

export function ReviewCard({ item, onRefund, onApply }: Props) {
  const {
    reason,
    reviewIds,
    isOpen,
    invoice,
    payer,
    payment,
    spareCents,
    canApply,
  } = item;
  const navigation = useAppNavigation();
  const byline = useByline(item.at, item.personId);
  const [refunds, writes] = [useCan('refund'), useCan('writeInvoices')];
  const open = (documentId: string) =>
    navigation.navigate('Document', { documentId });
  const mark = (resolved: boolean) =>
    save(...reviewIds.map(id => resolveReview.with({ id, resolved })));

  async function billAgain(voidedId: string) {
    if (!(await mayReissue())) return;
    const id = newId();
    await save(...reissue(currentRows(), voidedId, id));
    open(id);
  }

  async function settle() {
    await mark(true);
    notify('Marked as reviewed', { label: 'Undo', onPress: () => mark(false) });
  }

  return (
    <Card accessibilityLabel={reviewReasonLabels[reason]}>
      <Row gap="md">
        <IconTile
          icon={isOpen ? 'flag-outline' : 'checkmark'}
          tone={isOpen ? 'warning' : 'neutral'}
        />
        <Stack grow gap="xxs">
          <Text variant="strong">{reviewReasonLabels[reason]}</Text>
          <Text variant="caption" tone="muted">
            {byline}
          </Text>
        </Stack>
      </Row>
      {isOpen && <Text>{advice[reason]}</Text>}
      <Stack gap="xs">
        {invoice && <KeyValue label={documentTitle(invoice)} value={payer} />}
        {payment && (
          <KeyValue
            label={paymentName(payment)}
            value={formatMoney(payment.amountCents)}
          />
        )}
        {invoice && spareCents > 0 && (
          <KeyValue label="Credit" value={formatMoney(spareCents)} />
        )}
      </Stack>
      <Divider />
      <Row wrap>
        {isOpen && writes && invoice?.status === 'Void' && (
          <Button
            compact
            variant="secondary"
            label="Reissue"
            onPress={() => billAgain(invoice.id)}
          />
        )}
        {refunds && payment && spareCents > 0 && (
          <Button
            compact
            variant="secondary"
            label="Refund"
            onPress={onRefund}
          />
        )}
        {canApply && (
          <Button
            compact
            variant="secondary"
            label="Apply to an invoice"
            onPress={onApply}
          />
        )}
        {invoice && (
          <Button
            compact
            variant="quiet"
            label="Open invoice"
            onPress={() => open(invoice.id)}
          />
        )}
        <Button
          compact
          variant="quiet"
          label={isOpen ? 'Mark as reviewed' : 'Review again'}
          onPress={isOpen ? settle : () => mark(false)}
        />
      </Row>
    </Card>
  );
}
