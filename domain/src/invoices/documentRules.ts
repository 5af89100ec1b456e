import * as z from 'zod';
import {
  conflict,
  defineRule,
  demand,
  field,
  invalid,
  type Change,
} from '../core';
import { Customer } from '../customers';
import { Job, payerIdOf } from '../jobs';
import { demandAtTheTime, User } from '../people';
import {
  checkEditable,
  checkEditableWhenWritten,
  demandAuthorship,
  demandDocumentAccess,
  offlineMark,
  writeOver,
} from './access';
import { creditDiagnostic } from './diagnosticCredit';
import { discountTerms, Document, documentKinds } from './document';
import { copyDocument, insertDraft } from './drafts';
import { acceptEstimate, declineEstimate } from './estimates';
import { describeDocument } from './lookups';
import { issue, restate, retotal } from './standing';
import { acceptedTaxRates, seenTaxRates } from './taxRates';

function checkPayer(change: Change, { jobId, customerId }: Document) {
  const job = change.find(Job, jobId);
  const isPayerOfJob =
    !!job &&
    !!customerId &&
    [job.customerId, job.billToId].includes(customerId);
  if (!isPayerOfJob) demand(change.actor, 'seeAllInvoices');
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
    /** Takes its job, payer, rates and lines from this document. */
    copyOfId: field.id.optional(),
  }),
  describe: ({ kind }) => `New ${kind}`,
  apply(change, { status, copyOfId, ...input }) {
    const { id, kind } = input;
    if (copyOfId) {
      demand(change.actor, 'seeAllInvoices');
      demandAuthorship(
        change,
        copyDocument(change, change.get(Document, copyOfId), { id, kind }),
      );
    } else {
      const job = change.find(Job, input.jobId);
      const customerId = input.customerId ?? (job ? payerIdOf(job) : null);
      const document = insertDraft(change, {
        ...input,
        customerId,
        taxRates: acceptedTaxRates(change, input.taxRates),
        taxExempt: change.find(Customer, customerId)?.taxExempt ?? false,
      });
      demandAuthorship(change, document);
      checkPayer(change, document);
    }
    if (status !== 'Draft') issue(change, id);
  },
});

const reasonNeeded = 'Give a reason for voiding it.';

export const documentFields = {
  acceptedBy: field.name,
  voidReason: field.line.min(1, reasonNeeded),
  customerId: field.id,
  taxExempt: z.boolean(),
  discount: discountTerms.nullable(),
  depositCents: field.positiveCents.nullable(),
  dueOn: field.day,
  note: field.text,
};

function voidDocument(
  change: Change,
  document: Document,
  voidReason: string | undefined,
) {
  demand(change.actor, 'voidInvoices');
  demandDocumentAccess(change, document);
  if (document.status === 'Void') return;
  checkEditable(document);
  writeOver(change, document, Document, document);
  if (!voidReason) throw invalid(reasonNeeded, 'voidReason');
  if (document.paidCents !== 0)
    throw conflict('This invoice has payments. Refund them before voiding it.');
  restate(change, document.id, {
    status: 'Void',
    voidReason,
    voidedAt: change.at,
  });
}

function setTerms(
  change: Change,
  document: Document,
  terms: Partial<Document>,
) {
  writeOver(change, document, Document, document);
  if (terms.taxExempt !== undefined || terms.discount !== undefined)
    demandAtTheTime(change, 'changePrices');
  const newPayerId =
    terms.customerId === document.customerId ? undefined : terms.customerId;
  const taxExempt =
    terms.taxExempt ?? change.find(Customer, newPayerId)?.taxExempt;
  const changed = change.patch(Document, document.id, { ...terms, taxExempt });
  if (newPayerId) checkPayer(change, changed);
  retotal(change, document.id);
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
    ...documentFields,
    acceptedBy: documentFields.acceptedBy.nullable(),
    /** Credits the job's service call against this document. */
    diagnosticCredit: z.literal(true),
    ...offlineMark,
  }),
  neverMerged: [
    'status',
    'acceptedBy',
    'voidReason',
    'diagnosticCredit',
    'recordedOffline',
  ],
  describe: ({ id, status }, rows) =>
    `${describeDocument(rows, id)}: ${status?.toLowerCase() ?? 'changed'}`,
  apply(
    change,
    {
      id,
      status,
      acceptedBy,
      voidReason,
      diagnosticCredit,
      recordedOffline,
      ...terms
    },
  ) {
    const document = change.get(Document, id);
    if (status === 'Void') return voidDocument(change, document, voidReason);

    demandAuthorship(change, document);
    const hasTerms = Object.keys(terms).length > 0;
    if (hasTerms || diagnosticCredit)
      checkEditableWhenWritten(change, document, recordedOffline);
    if (hasTerms) setTerms(change, document, terms);
    if (diagnosticCredit) creditDiagnostic(change, id);

    if (status === 'Sent' || status === 'Open') issue(change, id);
    else if (status && status !== document.status) {
      writeOver(change, document, Document, document);
      if (status === 'Declined') declineEstimate(change, id);
      else
        acceptEstimate(
          change,
          id,
          acceptedBy ?? change.find(User, change.actor.id)?.name ?? '',
        );
    }
  },
});
