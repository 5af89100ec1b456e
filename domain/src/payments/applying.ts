import * as z from 'zod';
import {
  conflict,
  defineRule,
  field,
  invalid,
  sortedBy,
  type Intent,
  type Rows,
} from '../core';
import {
  awaitsPayment,
  clearReview,
  describeDocument,
  Document,
  documentMatcher,
  movePaid,
  newestFirst,
  payerName,
  resolveReview,
  Review,
  startDocument,
} from '../invoices';
import { keptCents, Payment } from './payment';
import { refundableCents } from './refundRules';
import { creditPayment } from './rules';

/** Only money with no bill to pay can go to another: it has no invoice, or its invoice is in credit. */
export function canApplyElsewhere(rows: Rows, payment: Payment): boolean {
  const invoice = rows.find(Document, payment.documentId);
  const cents = keptCents(payment);
  return (
    cents > 0 &&
    cents === refundableCents(rows, payment) &&
    (!invoice || invoice.balanceCents < 0)
  );
}

/** The same payer's invoices come first, and then those that the payment would settle exactly. */
export function invoicesToApplyTo(rows: Rows, payment: Payment, query: string) {
  const matches = documentMatcher(query);
  const payerId = rows.find(Document, payment.documentId)?.customerId;
  return sortedBy(
    newestFirst(
      rows
        .all(Document)
        .filter(
          invoice =>
            awaitsPayment(invoice) &&
            matches(invoice, payerName(rows, invoice)),
        ),
    ),
    invoice => (invoice.customerId === payerId ? 0 : 1),
    invoice => (invoice.balanceCents === keptCents(payment) ? 0 : 1),
  );
}

export const applyPayment = defineRule({
  entity: Payment,
  op: 'update',
  needs: 'seeAllInvoices',
  input: z.object({
    id: field.id,
    documentId: z
      .guid('A payment can only be moved to another invoice, or refunded.')
      .toLowerCase(),
  }),
  neverMerged: ['documentId'],
  describe: ({ documentId }, rows) =>
    `Applied a payment to ${describeDocument(rows, documentId)}`,
  apply(change, { id, documentId }) {
    const payment = change.get(Payment, id);
    if (payment.documentId === documentId) return;
    const { kind, status } = change.get(Document, documentId);
    if (kind !== 'invoice' || status === 'Void')
      throw invalid('Choose an invoice that is not void.', 'documentId');
    if (!canApplyElsewhere(change, payment))
      throw conflict('This payment has already been applied or refunded.');

    if (payment.documentId)
      movePaid(change, payment.documentId, -keptCents(payment));
    else clearReview(change, 'noInvoice', null, id);
    creditPayment(
      change,
      documentId,
      change.patch(Payment, id, { documentId }),
    );
  },
});

/** A void is final, so this bills its lines on a new invoice, and moves there any money that it holds. */
export function reissue(rows: Rows, voidedId: string, id: string): Intent[] {
  const payments = rows
    .where(Payment, 'documentId', voidedId)
    .filter(payment => canApplyElsewhere(rows, payment));
  const reviews = rows
    .where(Review, 'documentId', voidedId)
    .filter(review => !review.resolvedAt);
  return [
    startDocument.with({ id, copyOfId: voidedId }),
    ...reviews.map(review =>
      resolveReview.with({ id: review.id, resolved: true }),
    ),
    ...payments.map(payment =>
      applyPayment.with({ id: payment.id, documentId: id }),
    ),
  ];
}
