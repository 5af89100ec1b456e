import { formatMoney, paymentName, type Payment } from '@pilotlight/domain';
import {
  AmountRow,
  Card,
  ChoiceField,
  FormSheet,
  MoneyField,
  notify,
  TextField,
  type Option,
} from '../../../shared/components';
import { useRefundForm, type BillEffect } from '../hooks/useRefundForm';
import { ReturnedItems } from './ReturnedItems';

const effects: Option<BillEffect>[] = [
  { value: 'returned', label: 'Yes, something came back' },
  { value: 'lowered', label: 'Yes, by the amount' },
  { value: 'unchanged', label: 'No' },
];

const howToRepay = {
  cash: 'Hand the cash back.',
  check: 'Pay it back from the shop’s account.',
  card: 'Refund it on the shop’s own terminal too.',
};

export function RefundSheet({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}) {
  const {
    form,
    leftCents,
    returnable,
    hasBill,
    setReturned,
    afterwards,
    submit,
  } = useRefundForm(payment, (cents, isPending) => {
    onClose();
    notify(
      isPending
        ? `Checking the refund of ${formatMoney(cents)}. The invoice will show the result.`
        : `Refunded ${formatMoney(cents)}`,
    );
  });
  const { control } = form;
  const { bill, returned, amountCents } = form.watch();

  return (
    <FormSheet
      title="Refund"
      subtitle={`${paymentName(payment)} · up to ${formatMoney(leftCents)}`}
      form={form}
      variant="danger"
      submitLabel={
        amountCents > 0 ? `Refund ${formatMoney(amountCents)}` : 'Refund'
      }
      onSubmit={submit}
      onClose={onClose}
    >
      <Card gap="lg">
        {hasBill && (
          <ChoiceField
            control={control}
            name="bill"
            label="Does the bill go down too?"
            options={effects.filter(
              ({ value }) => value !== 'returned' || returnable.length > 0,
            )}
          />
        )}
        {bill === 'returned' && (
          <ReturnedItems
            returnable={returnable}
            value={returned}
            onChange={setReturned}
          />
        )}
        <MoneyField
          control={control}
          name="amountCents"
          label="Amount"
          hint={
            payment.processorRef
              ? 'It goes back to the same card. This needs signal.'
              : howToRepay[payment.method]
          }
        />
        <TextField control={control} name="reason" label="Reason" optional />
      </Card>
      {afterwards && (
        <Card gap="sm">
          <AmountRow label="Bill afterwards" cents={afterwards.totalCents} />
          <AmountRow
            total
            label={
              afterwards.balanceCents < 0
                ? 'Still in credit'
                : 'Customer will owe'
            }
            cents={Math.abs(afterwards.balanceCents)}
          />
        </Card>
      )}
    </FormSheet>
  );
}
