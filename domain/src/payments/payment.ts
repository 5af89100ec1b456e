import * as z from 'zod';
import { defineEntity, field, onlyWith, type RowOf } from '../core';
import { Document } from '../invoices';

export const paymentMethods = ['cash', 'check', 'card'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentMethodLabels: Record<PaymentMethod, string> = {
  cash: 'Cash',
  check: 'Check',
  card: 'Card',
};

export const Payment = defineEntity({
  name: 'payment',
  noun: 'payment',
  schema: z.object({
    id: field.id,
    /** Null for money whose invoice never arrived, until the office applies it to one. */
    documentId: field.id.nullable(),
    method: z.enum(paymentMethods),
    amountCents: field.positiveCents,
    refundedCents: field.cents,
    checkNo: field.label.nullable(),
    processorRef: field.label.nullable(),
    status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
    recordedOffline: z.boolean(),
    /** Null when the customer paid a link. */
    takenById: field.id.nullable(),
    at: field.instant,
    /** The shop's own day on which it was taken. */
    day: field.day,
  }),
  links: { documentId: Document },
  travelsWith: 'documentId',
  settledOn: ({ status, documentId, day }) =>
    status === 'pending' || (status === 'succeeded' && !documentId)
      ? null
      : day,
  reach: onlyWith('seeAllInvoices'),
  audited: true,
});
export type Payment = RowOf<typeof Payment>;

/** Whether the money came in. A refund is its own row, on its own day. */
export const wasTaken = ({ status }: Payment) =>
  status === 'succeeded' || status === 'refunded';

/** What the shop still has of a payment. */
export const keptCents = (payment: Payment) =>
  wasTaken(payment) ? payment.amountCents - payment.refundedCents : 0;

/** `Cash`, `Check 1042` */
export const paymentName = ({
  method,
  checkNo,
}: Pick<Payment, 'method' | 'checkNo'>) =>
  checkNo
    ? `${paymentMethodLabels[method]} ${checkNo}`
    : paymentMethodLabels[method];
