import * as z from 'zod';
import { can, seesPrices, type Actor } from '../access';
import { defineEntity, field, type Reach, type RowOf } from '../core';
import { Customer } from '../customers';
import { daysBetween } from '../dates';
import { Job } from '../jobs';
import { lineCategories } from './categories';

export const documentKinds = ['estimate', 'invoice'] as const;

export const documentKindLabels = { estimate: 'Estimate', invoice: 'Invoice' };

export const documentStatuses = [
  'Draft',
  'Sent',
  'Accepted',
  'Declined',
  'Open',
  'PartiallyPaid',
  'Paid',
  'Void',
] as const;
export type DocumentStatus = (typeof documentStatuses)[number];

export const documentStatusLabel = (status: DocumentStatus) =>
  status === 'PartiallyPaid' ? 'Partly paid' : status;

export function documentReach(actor: Actor): Reach {
  if (can(actor, 'seeAllInvoices')) return 'all';
  return seesPrices(actor) ? 'some' : 'none';
}

const discountScope = {
  /** Null for the whole bill. */
  category: z.enum(lineCategories).nullable().default(null),
  reason: field.label.default(''),
};

const discountPct = field.percent.positive('Must be more than zero.');

export const discountTerms = z.union(
  [
    z.object({ pct: discountPct, ...discountScope }),
    z.object({ cents: field.positiveCents, ...discountScope }),
  ],
  'Give either a percentage up to 100 or an amount.',
);
export type Discount = z.output<typeof discountTerms>;

/** An estimate or an invoice. */
export const Document = defineEntity({
  name: 'document',
  noun: 'invoice',
  schema: z.object({
    id: field.id,
    jobId: field.id.nullable(),
    /** Who pays. Null for a walk-in. */
    customerId: field.id.nullable(),
    kind: z.enum(documentKinds),
    status: z.enum(documentStatuses),
    /** Null until the server has given one. */
    number: z.int().nullable(),
    taxRates: z.record(z.enum(lineCategories), field.percent),
    taxExempt: z.boolean(),
    /** It shows as a negative line in each category that it reaches. */
    discount: discountTerms.nullable(),
    totalCents: field.cents,
    taxCents: field.signedCents,
    paidCents: field.cents,
    /** Negative when the customer is in credit. */
    balanceCents: field.signedCents,
    /** While less than this has been paid, a link asks for only the rest of it. */
    depositCents: field.cents.nullable(),
    note: field.text,
    issuedOn: field.day.nullable(),
    /** Null on an issued invoice that falls due when its job is done. */
    dueOn: field.day.nullable(),
    paymentLinkUrl: z.string().nullable(),
    sentAt: field.instant.nullable(),
    /** On an invoice, the estimate from which it was made. */
    estimateId: field.id.nullable(),
    acceptedBy: field.label.nullable(),
    acceptedAt: field.instant.nullable(),
    voidReason: field.line.nullable(),
    voidedAt: field.instant.nullable(),
    authorId: field.id.nullable(),
    createdAt: field.instant,
    updatedAt: field.instant,
  }),
  links: { jobId: Job, customerId: Customer },
  travelsWith: 'jobId',
  settledOn: document =>
    isOwed(document) || document.balanceCents < 0 ? null : document.updatedAt,
  reach: documentReach,
  tallies: ['totalCents', 'taxCents', 'balanceCents'],
  audited: true,
});
export type Document = RowOf<typeof Document>;

/** Only these count as receivables. An estimate never does. */
export function isOwed({ status }: { status: DocumentStatus }): boolean {
  return status === 'Open' || status === 'PartiallyPaid';
}

export const isIssuedInvoice = ({ kind, status }: Document) =>
  kind === 'invoice' && status !== 'Draft' && status !== 'Void';

export const becomesVoid = (before: Document | undefined, after: Document) =>
  after.status === 'Void' && before?.status !== 'Void';

export const daysOverdue = (document: Document, today: string) =>
  isOwed(document) && document.dueOn
    ? Math.max(0, daysBetween(document.dueOn, today))
    : 0;

export const isOverdue = (document: Document, today: string) =>
  daysOverdue(document, today) > 0;

/** What to ask for now: the rest of the deposit, or else the balance. An estimate asks for nothing. */
export function amountAskedFor({
  kind,
  balanceCents,
  depositCents,
  paidCents,
}: Document): number {
  if (kind === 'estimate' || balanceCents <= 0) return 0;
  const restOfDeposit = (depositCents ?? 0) - paidCents;
  return restOfDeposit > 0
    ? Math.min(restOfDeposit, balanceCents)
    : balanceCents;
}

export const documentNumber = ({ number }: Pick<Document, 'number'>) =>
  number === null ? 'Number pending' : `#${String(number).padStart(4, '0')}`;

/** `Invoice #0042`, or just `Invoice` until it has a number. */
export function documentTitle(
  document: Pick<Document, 'kind' | 'number'>,
): string {
  const kind = documentKindLabels[document.kind];
  return document.number === null
    ? kind
    : `${kind} ${documentNumber(document)}`;
}
