import { groupedBy, sortedBy, type Rows } from '../core';
import { Document, payerName, Review, reviewReasons } from '../invoices';
import { canApplyElsewhere, keptCents, Payment } from '../payments';

/** The payment that was flagged, or else the invoice's latest that still holds money. */
function paymentBehind(
  rows: Rows,
  reviews: readonly Review[],
  invoice: Document | undefined,
) {
  const flagged = reviews.flatMap(
    review => rows.find(Payment, review.paymentId) ?? [],
  );
  const onInvoice = invoice
    ? rows.where(Payment, 'documentId', invoice.id)
    : [];
  return [
    ...flagged,
    ...sortedBy(onInvoice, payment => payment.at).reverse(),
  ].find(payment => keptCents(payment) > 0);
}

function caseOf(rows: Rows, gravest: Review, reviews: readonly Review[]) {
  const { id, reason, at, personId, documentId, resolvedAt } = gravest;
  const invoice = rows.find(Document, documentId);
  const payment = paymentBehind(rows, reviews, invoice);
  const heldCents = payment ? keptCents(payment) : 0;
  const spareCents = invoice ? Math.max(0, -invoice.balanceCents) : heldCents;
  return {
    id,
    reason,
    at,
    personId,
    reviewIds: reviews.map(review => review.id),
    isOpen: !resolvedAt,
    invoice,
    payer: invoice && payerName(rows, invoice),
    payment,
    /** Money that pays no bill. */
    spareCents,
    canApply:
      !!payment && heldCents <= spareCents && canApplyElsewhere(rows, payment),
  };
}
export type ReviewCase = ReturnType<typeof caseOf>;

/** One case for each invoice, or stray payment, however many times it was flagged. Newest first. */
export function reviewCases(
  rows: Rows,
  which: 'open' | 'reviewed',
): ReviewCase[] {
  const reviews = sortedBy(
    rows
      .all(Review)
      .filter(review => !review.resolvedAt === (which === 'open')),
    review => reviewReasons.indexOf(review.reason),
  );
  const groups = groupedBy(
    reviews,
    review => review.documentId ?? review.paymentId,
  );
  const cases = Array.from(groups.values()).flatMap(group =>
    group[0] ? caseOf(rows, group[0], group) : [],
  );
  return sortedBy(cases, ({ at }) => at).reverse();
}
