import * as z from 'zod';
import { raiseAlert } from '../alerts';
import {
  defineEntity,
  defineRule,
  derivedId,
  field,
  onlyWith,
  whenChanged,
  type Change,
  type RowOf,
} from '../core';
import { Document } from './document';

/** When an invoice is flagged for several, the first of them is shown. */
export const reviewReasons = [
  'overpaid',
  'paidWhileVoid',
  'lowered',
  'changedWhileVoid',
  'reassigned',
  'notPermitted',
  'noInvoice',
] as const;
export type ReviewReason = (typeof reviewReasons)[number];

export const reviewReasonLabels: Record<ReviewReason, string> = {
  overpaid: 'Paid more than the bill',
  paidWhileVoid: 'Paid on a void invoice',
  lowered: 'Bill lowered after it was paid',
  changedWhileVoid: 'Work written on a void invoice',
  reassigned: 'From someone no longer on the job',
  notPermitted: 'Taken without the permission',
  noInvoice: 'Paid with no invoice',
};

/** Money, or an invoice, that arrived in an odd state and was kept for the office to look at. */
export const Review = defineEntity({
  name: 'review',
  noun: 'review',
  schema: z.object({
    id: field.id,
    reason: z.enum(reviewReasons),
    documentId: field.id.nullable(),
    paymentId: field.id.nullable(),
    personId: field.id.nullable(),
    at: field.instant,
    resolvedAt: field.instant.nullable(),
  }),
  links: { documentId: Document },
  travelsWith: 'documentId',
  settledOn: review => review.resolvedAt,
  reach: onlyWith('seeAllInvoices'),
});
export type Review = RowOf<typeof Review>;

const reviewId = (
  reason: ReviewReason,
  documentId: string | null,
  paymentId: string | null,
) => derivedId(reason, documentId ?? '', paymentId ?? '');

export function flagForReview(
  change: Change,
  reason: ReviewReason,
  documentId: string | null,
  paymentId: string | null = null,
) {
  if (!change.onServer) return;
  change.upsert(Review, {
    id: reviewId(reason, documentId, paymentId),
    reason,
    documentId,
    paymentId,
    personId: change.actor.id,
    at: change.at,
    resolvedAt: null,
  });
  if (!paymentId) return;
  raiseAlert(change, {
    to: 'seeAllInvoices',
    topic: 'review',
    title: 'A payment needs review',
    body: `${reviewReasonLabels[reason]}.`,
  });
}

/** Withdraws a review whose cause has been put right. */
export function clearReview(
  change: Change,
  ...flagged: Parameters<typeof reviewId>
) {
  const review = change.find(Review, reviewId(...flagged));
  if (review) change.remove(Review, review.id);
}

const aboutCredit: readonly ReviewReason[] = [
  'overpaid',
  'paidWhileVoid',
  'lowered',
];

export const creditsNeedReview = whenChanged(
  Document,
  (change, before, after) => {
    if (!before || !after) return;
    if (after.balanceCents < 0) {
      const isLowered =
        after.totalCents < before.totalCents && after.status !== 'Void';
      if (isLowered) flagForReview(change, 'lowered', after.id);
    } else if (before.balanceCents < 0) {
      for (const { id, reason } of change.where(
        Review,
        'documentId',
        after.id,
      )) {
        if (aboutCredit.includes(reason)) change.remove(Review, id);
      }
    }
  },
);

export const resolveReview = defineRule({
  entity: Review,
  op: 'update',
  needs: 'seeAllInvoices',
  input: z.object({ id: field.id, resolved: z.boolean() }),
  neverMerged: ['resolved'],
  describe: () => 'Reviewed a payment',
  apply(change, { id, resolved }) {
    change.patch(Review, id, { resolvedAt: resolved ? change.at : null });
  },
});
