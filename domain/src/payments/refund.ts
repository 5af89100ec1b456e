import * as z from 'zod';
import { defineEntity, field, onlyWith, type RowOf } from '../core';
import { Payment } from './payment';

/** Money that went back out of a payment: returned to the customer, or never honoured by the bank. */
export const Refund = defineEntity({
  name: 'refund',
  noun: 'refund',
  schema: z.object({
    id: field.id,
    paymentId: field.id,
    kind: z.enum(['refund', 'bouncedCheck']),
    amountCents: field.positiveCents,
    reason: field.line,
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
