import * as z from 'zod';
import {
  conflict,
  defineRule,
  demand,
  field,
  invalid,
  whenChanged,
  type Change,
  type Rows,
} from '../core';
import { Customer } from '../customers';
import { Job } from '../jobs';
import { User } from '../people';
import { demandAuthorship, demandDocumentAccess } from './access';
import { Document, documentKinds, documentTitle } from './document';
import { acceptEstimate, declineEstimate } from './estimates';
import { nextDocumentNumber } from './numbering';
import { issue, restate, retotal } from './standing';
import { acceptedTaxRates, seenTaxRates } from './taxRates';

/** `Invoice #0042 for Pat Lee` */
export function describeDocument(rows: Rows, documentId: string): string {
  const document = rows.find(Document, documentId);
  if (!document) return 'an invoice';
  const payer = rows.find(Customer, document.customerId);
  return payer
    ? `${documentTitle(document)} for ${payer.name}`
    : documentTitle(document);
}

function checkPayer(
  change: Change,
  job: Job | undefined,
  payerId: string | null,
) {
  if (
    job &&
    payerId &&
    (payerId === job.customerId || payerId === job.billToId)
  )
    return;
  demand(change.actor, 'seeAllInvoices');
}

export const startDocument = defineRule({
  entity: Document,
  op: 'create',
  needs: 'signedIn',
  input: z.object({
    id: field.id,
    kind: z.enum(documentKinds).default('invoice'),
    jobId: field.id.nullable().default(null),
    customerId: field.id.nullable().default(null),
    status: z
      .enum(['Draft', 'Sent', 'Open'], 'A new document is Draft, Sent or Open.')
      .default('Draft'),
    taxRates: seenTaxRates.optional(),
    note: field.text.default(''),
  }),
  describe: ({ kind }) => `New ${kind}`,
  apply(change, { status, ...input }) {
    const job = change.find(Job, input.jobId);
    const customerId =
      input.customerId ?? job?.billToId ?? job?.customerId ?? null;
    const document = change.insert(Document, {
      ...input,
      customerId,
      status: 'Draft',
      number: nextDocumentNumber(change),
      taxRates: acceptedTaxRates(change, input.taxRates),
      taxExempt: change.find(Customer, customerId)?.taxExempt ?? false,
      totalCents: 0,
      taxCents: 0,
      paidCents: 0,
      balanceCents: 0,
      depositCents: null,
      issuedOn: null,
      dueOn: null,
      paymentLinkUrl: null,
      sentAt: null,
      estimateId: null,
      acceptedBy: null,
      acceptedAt: null,
      voidReason: null,
      authorId: change.actor.id,
      createdAt: change.at,
      updatedAt: change.at,
    });
    demandAuthorship(change, document);
    checkPayer(change, job, customerId);
    if (status !== 'Draft') issue(change, document.id);
  },
});

export function checkEditable({ status, kind }: Document) {
  if (status === 'Void') throw conflict(`A void ${kind} cannot be changed.`);
  if (status === 'Accepted')
    throw conflict('This estimate was accepted. Change its invoice instead.');
}

function voidDocument(
  change: Change,
  document: Document,
  voidReason: string | undefined,
) {
  demand(change.actor, 'voidInvoices');
  demandDocumentAccess(change, document);
  if (document.status === 'Void') return;
  checkEditable(document);
  if (!voidReason) throw invalid('Give a reason for voiding it.', 'voidReason');
  if (document.paidCents !== 0)
    throw conflict('This invoice has payments. Refund them before voiding it.');
  restate(change, document.id, { status: 'Void', voidReason });
}

export const editDocument = defineRule({
  entity: Document,
  op: 'update',
  needs: 'signedIn',
  input: field.changesTo({
    status: z.enum(
      ['Sent', 'Open', 'Accepted', 'Declined', 'Void'],
      'That status follows from payments and cannot be set.',
    ),
    acceptedBy: field.name,
    voidReason: field.line,
    customerId: field.id,
    taxExempt: z.boolean(),
    depositCents: field.positiveCents.nullable(),
    dueOn: field.day,
    note: field.text,
  }),
  neverMerged: ['status', 'acceptedBy', 'voidReason'],
  describe: ({ id, status }, rows) =>
    `${describeDocument(rows, id)}: ${status?.toLowerCase() ?? 'changed'}`,
  apply(change, { id, status, acceptedBy, voidReason, ...values }) {
    const document = change.get(Document, id);
    if (status === 'Void') return voidDocument(change, document, voidReason);

    demandAuthorship(change, document);
    if (Object.keys(values).length > 0) {
      checkEditable(document);
      if (values.taxExempt !== undefined) demand(change.actor, 'changePrices');
      if (values.customerId)
        checkPayer(change, change.find(Job, document.jobId), values.customerId);
      const taxExempt =
        values.taxExempt ?? change.find(Customer, values.customerId)?.taxExempt;
      change.patch(Document, id, { ...values, taxExempt });
      retotal(change, id);
    }

    if (status === 'Accepted')
      acceptEstimate(
        change,
        id,
        acceptedBy ?? change.find(User, change.actor.id)?.name ?? '',
      );
    else if (status === 'Declined') declineEstimate(change, id);
    else if (status) issue(change, id);
  },
});

export const documentsAreKept = whenChanged(
  Customer,
  (change, before, after) => {
    if (!before || after) return;
    const isBilled =
      change.where(Document, 'customerId', before.id).length > 0 ||
      change
        .where(Job, 'customerId', before.id)
        .some(job => job.billing !== 'none');
    if (isBilled)
      throw conflict(
        'This customer has invoices or estimates, and cannot be deleted. Archive them instead.',
      );
  },
);

const isIssuedInvoice = ({ kind, status }: Document) =>
  kind === 'invoice' && status !== 'Draft' && status !== 'Void';

export const jobsKnowTheirBilling = whenChanged(
  Document,
  (change, before, after) => {
    if (
      !after?.jobId ||
      (before && isIssuedInvoice(before) === isIssuedInvoice(after))
    )
      return;
    const isInvoiced = change
      .where(Document, 'jobId', after.jobId)
      .some(isIssuedInvoice);
    change.patch(Job, after.jobId, {
      billing: isInvoiced ? 'invoiced' : 'drafted',
    });
  },
);
