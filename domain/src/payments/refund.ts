import * as z from 'zod';
import { defineEntity, field, onlyWith, type RowOf } from '../core';
import { Payment } from './payment';

export const refundKinds = ['refund', 'bouncedCheck'] as const;

export const refundKindLabels: Record<(typeof refundKinds)[number], string> = {
  refund: 'Refund',
  bouncedCheck: 'Bounced check',
};

/** Money that went back out of a payment: returned to the customer, or never honoured by the bank. */
export const Refund = defineEntity({
  name: 'refund',
  noun: 'refund',
  schema: z.object({
    id: field.id,
    paymentId: field.id,
    kind: z.enum(refundKinds),
    amountCents: field.positiveCents,
    reason: field.line,
    /** The lines with which it lowered the bill. */
    lineIds: z.array(field.id),
    /** Only a refund through the card processor is ever pending or failed. */
    status: z.enum(['pending', 'succeeded', 'failed']),
    givenById: field.id.nullable(),
    at: field.instant,
    day: field.day,
  }),
  links: { paymentId: Payment },
  travelsWith: 'paymentId',
  settledOn: refund => (refund.status === 'pending' ? null : refund.day),
  reach: onlyWith('seeAllInvoices'),
  audited: true,
});
export type Refund = RowOf<typeof Refund>;
