import { raiseAlert } from '../alerts';
import { formatMoney } from '../amounts';
import { conflict, type Change, type Rows } from '../core';
import {
  describeDocument,
  Document,
  documentTitle,
  payerName,
} from '../invoices';
import {
  completeRefund,
  creditPayment,
  failRefund,
  Payment,
  Refund,
} from '../payments';

// An attempt is a charge or a refund that goes through the card processor. It is stored as pending
// before the processor hears of it, and only the processor's verdict ends it.

export type CardVerdict =
  { status: 'succeeded'; ref: string } | { status: 'declined'; reason: string };

/** All that the person who made an attempt is told of it. */
export type CardResult =
  | { status: 'succeeded' }
  | { status: 'pending' }
  | { status: 'failed'; reason: string };

/** The processor knows charges and refunds by id alone, so the two never share one. */
export const findAttempt = (rows: Rows, id: string) =>
  rows.find(Payment, id) ?? rows.find(Refund, id);

export const idAlreadyUsed = () =>
  conflict('That id was already used for another amount, invoice or payment.');

function invoiceOf(rows: Rows, attempt: Payment | Refund) {
  const payment =
    'paymentId' in attempt ? rows.find(Payment, attempt.paymentId) : attempt;
  return rows.find(Document, payment?.documentId);
}

function tellOffice(
  change: Change,
  invoice: Document,
  title: string,
  body: string,
) {
  raiseAlert(change, {
    to: 'seeAllInvoices',
    title,
    body,
    topic: 'document',
    recordId: invoice.id,
    customerId: invoice.customerId,
  });
}

function completeCharge(change: Change, id: string, processorRef: string) {
  const payment = change.patch(Payment, id, {
    status: 'succeeded',
    processorRef,
  });
  if (!payment.documentId) return;
  creditPayment(change, payment.documentId, payment);
  if (payment.takenById) return;
  const invoice = change.get(Document, payment.documentId);
  const standing =
    invoice.balanceCents > 0
      ? `has ${formatMoney(invoice.balanceCents)} left to pay`
      : 'has nothing left to pay';
  tellOffice(
    change,
    invoice,
    `${payerName(change, invoice)} paid ${formatMoney(payment.amountCents)} by card`,
    `${documentTitle(invoice)} ${standing}.`,
  );
}

/** Gives whether this ended the attempt. One that has already ended stays as it is. */
export function concludeAttempt(
  change: Change,
  id: string,
  verdict: CardVerdict,
): boolean {
  const attempt = findAttempt(change, id);
  if (attempt?.status !== 'pending') return false;
  const isRefund = 'paymentId' in attempt;
  if (verdict.status === 'succeeded') {
    if (isRefund) completeRefund(change, id);
    else completeCharge(change, id, verdict.ref);
  } else if (isRefund) {
    const invoice = invoiceOf(change, failRefund(change, id));
    const title = `A card refund of ${formatMoney(attempt.amountCents)} did not go through`;
    if (invoice) tellOffice(change, invoice, title, verdict.reason);
  } else change.patch(Payment, id, { status: 'failed' });
  return true;
}

export function reportUnsettled(change: Change, id: string) {
  const attempt = findAttempt(change, id);
  const invoice = attempt && invoiceOf(change, attempt);
  if (attempt?.status !== 'pending' || !invoice) return;
  tellOffice(
    change,
    invoice,
    `The card processor has not confirmed ${formatMoney(attempt.amountCents)}`,
    `${describeDocument(change, invoice.id)}. The money may have moved, so look in the processor’s records before trying another way.`,
  );
}

/** Another processor will say that it never saw these attempts, though the one being left may have moved the money. */
export function leaveProcessor(change: Change) {
  const unsettled = [
    ...change.where(Payment, 'status', 'pending'),
    ...change.where(Refund, 'status', 'pending'),
  ];
  for (const { id } of unsettled) reportUnsettled(change, id);
}
