import * as z from 'zod';
import { formatMoney } from '../amounts';
import {
  conflict,
  defineRule,
  distinct,
  field,
  invalid,
  sumOf,
  type Change,
  type Rows,
} from '../core';
import {
  allowanceOf,
  appendLine,
  checkEditable,
  clearReview,
  Document,
  LineItem,
  linesOf,
  mostLines,
  movePaid,
  retotal,
  returnsOf,
  totalWithDiscount,
  type Reduction,
} from '../invoices';
import { demandAtTheTime } from '../people';
import { shopDay } from '../shop';
import { keptCents, Payment } from './payment';
import { Refund, refundKinds } from './refund';

export const refundInput = z.object({
  id: field.id,
  paymentId: field.id,
  kind: z.enum(refundKinds).default('refund'),
  /** By default what the returned lines are worth, or else all that is left of the payment. */
  amountCents: field.positiveCents.optional(),
  reason: field.line.default(''),
  /** The bill goes down by the amount. Otherwise the customer owes it again. */
  lowerBill: z.boolean().default(false),
  /** The bill goes down by these lines instead. */
  returned: field
    .listUpTo(
      mostLines,
      z.array(z.object({ lineId: field.id, qty: field.quantity.optional() })),
    )
    .refine(
      lines => distinct(lines.map(line => line.lineId)).length === lines.length,
      'Name each line once.',
    )
    .default([]),
});
export type RefundRequest = z.output<typeof refundInput>;

/** What is left of a payment, less refunds that are still with the card processor. */
export function refundableCents(rows: Rows, payment: Payment): number {
  const pending = rows
    .where(Refund, 'paymentId', payment.id)
    .filter(refund => refund.status === 'pending');
  return keptCents(payment) - sumOf(pending, refund => refund.amountCents);
}

/** Works out a refund's amount and what it does to the bill, or refuses it. It changes nothing. */
export function planRefund(
  rows: Rows,
  payment: Payment,
  request: Pick<RefundRequest, 'amountCents' | 'lowerBill' | 'returned'>,
): { amountCents: number; reductions: Reduction[]; loweredByCents: number } {
  const leftCents = refundableCents(rows, payment);
  const { amountCents = leftCents, lowerBill, returned } = request;
  if (leftCents === 0)
    throw conflict('Nothing is left of this payment to refund.');
  if (amountCents > leftCents)
    throw invalid(
      `Only ${formatMoney(leftCents)} is left of this payment.`,
      'amountCents',
    );
  if (!lowerBill && returned.length === 0)
    return { amountCents, reductions: [], loweredByCents: 0 };

  const invoice = rows.find(Document, payment.documentId);
  if (!invoice)
    throw invalid('This payment has no invoice to lower.', 'lowerBill');
  checkEditable(invoice);
  const lines = linesOf(rows, invoice.id);
  if (returned.length === 0)
    return {
      amountCents,
      reductions: allowanceOf(invoice, lines, amountCents),
      loweredByCents: amountCents,
    };

  const reductions = returnsOf(lines, returned);
  const loweredByCents =
    invoice.totalCents - totalWithDiscount([...lines, ...reductions], invoice);
  if (loweredByCents <= 0)
    throw invalid('Nothing was charged for those lines.', 'returned');
  if (loweredByCents > invoice.totalCents)
    throw invalid(
      'Those lines come to more than the bill. Lower it by an amount instead.',
      'returned',
    );
  return {
    amountCents: request.amountCents ?? Math.min(loweredByCents, leftCents),
    reductions,
    loweredByCents,
  };
}

/**
 * The first step of every refund, and the only one that can refuse. It sets the amount aside
 * and lowers the bill. Follow it with `completeRefund` or `failRefund`. It checks no permission.
 */
export function beginRefund(change: Change, request: RefundRequest): Refund {
  const { id, paymentId, kind, reason } = request;
  const payment = change.get(Payment, paymentId);
  const { amountCents, reductions } = planRefund(change, payment, request);
  if (kind === 'bouncedCheck') {
    if (payment.method !== 'check')
      throw invalid('Only a check can bounce.', 'kind');
    if (amountCents < keptCents(payment) || reductions.length > 0)
      throw invalid(
        'A check bounces whole, and the bill stays as it is.',
        'kind',
      );
  }

  const { documentId } = payment;
  const lineIds: string[] = [];
  if (documentId && reductions.length > 0) {
    for (const [index, line] of reductions.entries())
      lineIds.push(
        appendLine(change, {
          ...line,
          id: change.idFor(`${id}/${index}`),
          documentId,
        }).id,
      );
    retotal(change, documentId);
  }
  return change.insert(Refund, {
    id,
    paymentId,
    kind,
    amountCents,
    reason,
    lineIds,
    status: 'pending',
    givenById: change.actor.id,
    at: change.at,
    day: shopDay(change, change.at),
  });
}

/** The money has gone back. It does nothing to a refund that is no longer pending. */
export function completeRefund(change: Change, refundId: string): Refund {
  const refund = change.get(Refund, refundId);
  if (refund.status !== 'pending') return refund;
  const payment = change.get(Payment, refund.paymentId);
  const refundedCents = payment.refundedCents + refund.amountCents;
  const isWhole = refundedCents === payment.amountCents;
  change.patch(Payment, payment.id, {
    refundedCents,
    status: isWhole ? 'refunded' : 'succeeded',
  });
  if (payment.documentId)
    movePaid(change, payment.documentId, -refund.amountCents);
  else if (isWhole) clearReview(change, 'noInvoice', null, payment.id);
  return change.patch(Refund, refundId, { status: 'succeeded' });
}

/** The money stays, so the bill goes back up. It does nothing to a refund that is no longer pending. */
export function failRefund(change: Change, refundId: string): Refund {
  const refund = change.get(Refund, refundId);
  if (refund.status !== 'pending') return refund;
  const lines = refund.lineIds.flatMap(id => change.find(LineItem, id) ?? []);
  for (const line of lines) change.remove(LineItem, line.id);
  if (lines[0]) retotal(change, lines[0].documentId);
  return change.patch(Refund, refundId, { status: 'failed', lineIds: [] });
}

/** Records money handed back, or a check that the bank returned. */
export const recordRefund = defineRule({
  entity: Refund,
  op: 'create',
  needs: 'seeAllInvoices',
  input: refundInput,
  describe({ kind, amountCents }) {
    if (kind === 'bouncedCheck') return 'Bounced check';
    return amountCents ? `Refund of ${formatMoney(amountCents)}` : 'Refund';
  },
  apply(change, request) {
    demandAtTheTime(change, 'refund');
    if (change.get(Payment, request.paymentId).processorRef !== null)
      throw conflict(
        'This card was charged through the card processor, so it must be refunded through it too.',
      );
    completeRefund(change, beginRefund(change, request).id);
  },
});
