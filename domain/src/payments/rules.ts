import * as z from 'zod';
import { can } from '../access';
import { formatMoney } from '../amounts';
import { defineRule, field, invalid, type Change } from '../core';
import { notAfter } from '../dates';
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

const mayNotHaveHeard = ({ at }: Change, revokedAt: string | undefined) =>
  !!revokedAt && Date.parse(at) < Date.parse(revokedAt) + lateWorkMs;

/** Passes whoever has or once had the invoice, and gives the reason for review in the second case. */
function lostAccess(change: Change, document: Document) {
  const { actor } = change;
  if (can(actor, 'seeAllInvoices')) return null;
  const job = change.find(Job, document.jobId);
  if (job && isOnCrew(job, actor.id)) return null;
  if (job && leftCrewAt(job, actor.id)) return 'reassigned';
  if (
    mayNotHaveHeard(
      change,
      change.find(User, actor.id)?.revokedAt.seeAllInvoices,
    )
  ) {
    return 'notPermitted';
  }
  throw notYourInvoice();
}

/** A phone without signal has not heard that its owner may no longer take payments. */
function lostPermissionLately(change: Change): boolean {
  if (!change.onServer || can(change.actor, 'takePayments')) return false;
  const revokedAt = change.find(User, change.actor.id)?.revokedAt.takePayments;
  return (
    !!revokedAt && revokedAt <= change.at && mayNotHaveHeard(change, revokedAt)
  );
}

const notTaken = 'Record only money that was taken.';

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
    /** Cash that is pending has only been waiting to sync. */
    status: z.enum(['succeeded', 'pending'], notTaken).optional(),
  }),
  describe: ({ method, amountCents, documentId }, rows) =>
    `${paymentMethodLabels[method]} payment of ${formatMoney(amountCents)} on ${describeDocument(rows, documentId)}`,
  apply(change, input) {
    if (input.method === 'card' && input.status === 'pending') {
      throw invalid(notTaken, 'status');
    }
    const isUnwitting = input.recordedOffline && lostPermissionLately(change);
    if (!isUnwitting) demandAtTheTime(change, 'takePayments');
    const document = change.find(Document, input.documentId);
    const at = notAfter(change.at, input.at);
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
    const reason = lostAccess(change, document);
    if (reason) flagForReview(change, reason, document.id, payment.id);
    if (document.kind === 'estimate') throw estimateCannotBePaid();
    creditPayment(change, document.id, payment);
  },
});
