import * as z from 'zod';
import { can } from '../access';
import { formatMoney } from '../amounts';
import { defineRule, field, type Change } from '../core';
import {
  describeDocument,
  Document,
  estimateCannotBePaid,
  flagForReview,
  movePaid,
  notYourInvoice,
} from '../invoices';
import { isOnCrew, Job, leftCrewAt } from '../jobs';
import { demandAtTheTime, lateWorkMs, User } from '../people';
import { shopDay } from '../shop';
import { Payment, paymentMethodLabels, paymentMethods } from './payment';

/** Counts money that has come in toward an invoice, whatever state that is in. */
export function creditPayment(
  change: Change,
  documentId: string,
  payment: Payment,
) {
  const { status, balanceCents } = movePaid(
    change,
    documentId,
    payment.amountCents - payment.refundedCents,
  );
  if (balanceCents < 0)
    flagForReview(
      change,
      status === 'Void' ? 'paidWhileVoid' : 'overpaid',
      documentId,
      payment.id,
    );
}

function isReassigned(change: Change, document: Document): boolean {
  if (can(change.actor, 'seeAllInvoices')) return false;
  const job = change.find(Job, document.jobId);
  if (job && isOnCrew(job, change.actor.id)) return false;
  if (job && leftCrewAt(job, change.actor.id)) return true;
  throw notYourInvoice();
}

/** A phone without signal has not heard that its owner may no longer take payments. */
function lostPermissionLately(change: Change): boolean {
  if (!change.onServer || can(change.actor, 'takePayments')) return false;
  const revokedAt = change.find(User, change.actor.id)?.revokedAt.takePayments;
  return (
    !!revokedAt &&
    revokedAt <= change.at &&
    Date.parse(change.at) < Date.parse(revokedAt) + lateWorkMs
  );
}

export const paymentFields = {
  amountCents: field.positiveCents,
  checkNo: field.orBlank(field.label).default(null),
};

/**
 * Records cash, a check, or a card run on the shop's own terminal. The money is already
 * in someone's hand, so an odd state is a matter for review and not for refusal.
 */
export const recordPayment = defineRule({
  entity: Payment,
  op: 'create',
  needs: 'signedIn',
  irrevocable: true,
  input: z.object({
    id: field.id,
    documentId: field.id,
    method: z.enum(paymentMethods),
    ...paymentFields,
    recordedOffline: z.boolean().default(false),
    at: field.instant.optional(),
  }),
  describe: ({ method, amountCents, documentId }, rows) =>
    `${paymentMethodLabels[method]} payment of ${formatMoney(amountCents)} on ${describeDocument(rows, documentId)}`,
  apply(change, input) {
    const isUnwitting = input.recordedOffline && lostPermissionLately(change);
    if (!isUnwitting) demandAtTheTime(change, 'takePayments');
    const document = change.find(Document, input.documentId);
    const at = input.at && input.at < change.at ? input.at : change.at;
    const payment = change.insert(Payment, {
      ...input,
      documentId: document?.id ?? null,
      refundedCents: 0,
      processorRef: null,
      status: 'succeeded',
      takenById: change.actor.id,
      at,
      day: shopDay(change, at),
    });
    if (!document) return flagForReview(change, 'noInvoice', null, payment.id);

    if (isUnwitting)
      flagForReview(change, 'notPermitted', document.id, payment.id);
    if (isReassigned(change, document))
      flagForReview(change, 'reassigned', document.id, payment.id);
    if (document.kind === 'estimate') throw estimateCannotBePaid();
    creditPayment(change, document.id, payment);
  },
});
