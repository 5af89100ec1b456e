import {
  Document,
  field,
  isEditable,
  linesOf,
  planRefund,
  recordRefund,
  refundableCents,
  Refusal,
  returnableQty,
  type CardResult,
  type Payment,
  type RefundRequest,
  type Rows,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { cardsApi } from '../../../services/api/cards.api';
import {
  currentRows,
  orSuspend,
  flushOutbox,
  newId,
  save,
  useRows,
} from '../../../services/sync';
import { useDraftForm } from '../../../shared/components';

export type BillEffect = 'returned' | 'lowered' | 'unchanged';

const returnedLines = z.array(
  z.object({
    lineId: field.id,
    qty: z.number().nullable().pipe(field.quantity),
  }),
);
export type ReturnedLines = z.input<typeof returnedLines>;

const schema = z
  .object({
    bill: z.enum(
      ['returned', 'lowered', 'unchanged'],
      'Choose what happens to the bill.',
    ),
    returned: returnedLines,
    amountCents: field.positiveCents,
    reason: field.line,
  })
  .refine(({ bill, returned }) => bill !== 'returned' || returned.length > 0, {
    path: ['bill'],
    error: 'Tick what came back.',
  })
  .transform(({ bill, returned, ...rest }) => ({
    ...rest,
    lowerBill: bill === 'lowered',
    returned: bill === 'returned' ? returned : [],
  }));

function factsOf(rows: Rows, payment: Payment) {
  const invoice = rows.find(Document, payment.documentId);
  const bill = invoice && isEditable(invoice) ? invoice : undefined;
  const lines = bill ? linesOf(rows, bill.id) : [];
  return {
    bill,
    leftCents: refundableCents(rows, payment),
    returnable: lines
      .map(line => ({ line, qty: returnableQty(lines, line) }))
      .filter(({ qty }) => qty > 0),
  };
}

/** Undefined while what is typed would be refused. Saving then says why. */
function tryPlan(payment: Payment, request: Parameters<typeof planRefund>[2]) {
  try {
    return orSuspend(() => planRefund(currentRows(), payment, request));
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

async function giveBack(
  payment: Payment,
  request: RefundRequest,
): Promise<CardResult> {
  if (payment.processorRef)
    return flushOutbox().then(() => cardsApi.refund(request));
  await save(recordRefund.with(request));
  return { status: 'succeeded' };
}

export function useRefundForm(
  payment: Payment,
  onDone: (amountCents: number, isPending: boolean) => void,
) {
  // One id until the processor says no, so that trying again after a time-out refunds once.
  const [id, setId] = useState(newId);
  const { bill, leftCents, returnable } = useRows(
    rows => factsOf(rows, payment),
    [payment],
  );
  const creditCents = Math.max(0, -(bill?.balanceCents ?? 0));
  const form = useDraftForm({
    schema,
    defaultValues: {
      bill: !bill || creditCents > 0 ? 'unchanged' : undefined,
      returned: [],
      amountCents: Math.min(leftCents, creditCents || leftCents),
      reason: '',
    },
  });
  const typed = schema.safeParse(form.watch()).data;
  const plan = typed && tryPlan(payment, typed);

  function setReturned(returned: ReturnedLines) {
    form.setValue('returned', returned, { shouldDirty: true });
    form.clearErrors();
    const counted = returnedLines.min(1).safeParse(returned).data;
    const worth =
      counted && tryPlan(payment, { returned: counted, lowerBill: false });
    if (worth) form.setValue('amountCents', worth.amountCents);
  }

  return {
    form,
    leftCents,
    returnable,
    hasBill: !!bill,
    setReturned,
    afterwards: bill &&
      plan && {
        totalCents: bill.totalCents - plan.loweredByCents,
        balanceCents:
          bill.balanceCents - plan.loweredByCents + plan.amountCents,
      },
    submit: form.submit(async values => {
      const result = await giveBack(payment, {
        id,
        paymentId: payment.id,
        kind: 'refund',
        ...values,
      });
      if (result.status === 'failed') {
        setId(newId());
        throw new Error(`Nothing was refunded. ${result.reason}`);
      }
      onDone(values.amountCents, result.status === 'pending');
    }),
  };
}
