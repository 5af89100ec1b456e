import { formatMoney } from '../../amounts';
import type { Rows } from '../../core';
import {
  Document,
  documentStatusLabel,
  documentTitle,
  lineCategoryLabels,
  LineItem,
  lineName,
  payerName,
  PriceItem,
  Review,
  reviewReasonLabels,
  TaxRate,
  type Discount,
} from '../../invoices';
import { Payment, paymentName, Refund } from '../../payments';
import { narrate, type Happening, type Narrator } from '../narrator';

export function invoiceName(rows: Rows, id: string | null | undefined): string {
  const document = rows.find(Document, id);
  return document
    ? `${documentTitle(document)} (${payerName(rows, document)})`
    : 'an invoice';
}

function discountWords({ reason, ...size }: Discount): string {
  const amount = 'pct' in size ? `${size.pct}%` : formatMoney(size.cents);
  return reason ? `${amount} (${reason})` : amount;
}

function documentDeed({ action, before, after, name }: Happening<Document>) {
  if (action === 'added') return `started ${name}`;
  if (after.status === 'Void') return `voided ${name}`;
  if (after.status === 'Accepted' || after.status === 'Declined')
    return `marked ${name} “${documentStatusLabel(after.status)}”`;
  if (after.sentAt) return `sent ${name}`;
  return (
    before.status === 'Draft' && after.status === 'Open' && `issued ${name}`
  );
}

export const moneyNarrators: Narrator[] = [
  narrate(Document, {
    kind: 'prices',
    name: ({ id }, rows) => invoiceName(rows, id),
    deed: documentDeed,
    isDerived: ({ action, after }) =>
      action === 'changed' && after.paidCents !== undefined,
    untold: [
      'status',
      'number',
      'taxRates',
      'totalCents',
      'taxCents',
      'paidCents',
      'balanceCents',
      'issuedOn',
      'paymentLinkUrl',
      'sentAt',
      'acceptedAt',
      'voidedAt',
    ],
    essentials: ['estimateId', 'note'],
    labels: { estimateId: 'From', voidReason: 'Reason', dueOn: 'Due' },
    spell: ({ discount }) => ({
      discount: discount && discountWords(discount),
    }),
  }),
  narrate(LineItem, {
    kind: 'prices',
    name: (line, rows) =>
      `“${lineName(line)}” on ${invoiceName(rows, line.documentId)}`,
    isDerived: ({ row }) => row.kind === 'discount',
    untold: ['position', 'locked', 'priceItemId'],
    essentials: ['qty', 'unitCents'],
    labels: { qty: 'Quantity', unitCents: 'Price', covered: 'Under warranty' },
  }),
  narrate(PriceItem, {
    kind: 'prices',
    name: ({ name }) => `“${name}” in the price list`,
    untold: ['pastPricesCents', 'pinned'],
    essentials: ['category', 'priceCents'],
  }),
  narrate(TaxRate, {
    kind: 'prices',
    name: ({ category }) =>
      `the tax rate for “${lineCategoryLabels[category]}”`,
    untold: ['pastPcts'],
  }),
  narrate(Payment, {
    kind: 'payments',
    name: ({ amountCents, documentId }, rows) =>
      `a payment of ${formatMoney(amountCents)} ${documentId ? `on ${invoiceName(rows, documentId)}` : 'with no invoice'}`,
    deed: ({ action, row, name }) =>
      action === 'added' &&
      `${row.status === 'succeeded' ? 'took' : 'tried'} ${name}`,
    isDerived: ({ action, after }) =>
      action === 'changed' && after.refundedCents !== undefined,
    untold: ['processorRef', 'day'],
    essentials: ['method'],
    labels: { documentId: 'Invoice', method: 'Paid by' },
    spell: ({ method, checkNo = null }) => ({
      method: method && paymentName({ method, checkNo }),
    }),
  }),
  narrate(Refund, {
    kind: 'payments',
    name: ({ kind, amountCents, paymentId }, rows) =>
      `a ${kind === 'refund' ? 'refund' : 'bounced check'} of ${formatMoney(amountCents)} on ${invoiceName(rows, rows.find(Payment, paymentId)?.documentId)}`,
    deed: ({ action, name }) => action === 'added' && `recorded ${name}`,
    untold: ['lineIds', 'day'],
    essentials: ['reason'],
  }),
  narrate(Review, {
    kind: 'payments',
    name: ({ reason, documentId }, rows) =>
      `“${reviewReasonLabels[reason]}” on ${invoiceName(rows, documentId)}`,
    deed: ({ name }) => `reviewed ${name}`,
    isDerived: ({ after }) => !after.resolvedAt,
    untold: ['resolvedAt', 'documentId'],
  }),
];
