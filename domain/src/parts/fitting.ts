import { can, type Actor } from '../access';
import { Part, seesParts } from '../catalog';
import { derivedId, invalid, type Change, type Rows } from '../core';
import { Customer } from '../customers';
import {
  acceptedTaxRates,
  appendLine,
  checkListedPrice,
  currentTaxRates,
  demandDocumentAccess,
  Document,
  insertDraft,
  isUnsettledInvoice,
  linesOf,
  mostLines,
  newestFirst,
  retotal,
  type TaxRates,
} from '../invoices';
import { isOnCrew, Job, leftCrewLately, notYourJob, payerIdOf } from '../jobs';
import { demandAtTheTime } from '../people';
import { seesAllMovements } from './movement';

/** A part as a line of a bill, at its listed price. */
export const lineForPart = ({ id, category, name, sku, priceCents }: Part) => ({
  partId: id,
  category,
  description: `${name} (${sku})`,
  unitCents: priceCents ?? 0,
});

export const mayFitParts = (actor: Actor, job: Job) =>
  seesAllMovements(actor) || (seesParts(actor) && isOnCrew(job, actor.id));

export function jobTakingParts(change: Change, jobId: string): Job {
  const { actor } = change;
  if (!seesParts(actor)) demandAtTheTime(change, 'writeInvoices');
  const job = change.get(Job, jobId);
  if (
    seesAllMovements(actor) ||
    isOnCrew(job, actor.id) ||
    leftCrewLately(change, job)
  ) {
    return job;
  }
  throw notYourJob();
}

const openInvoiceOf = (rows: Rows, jobId: string) =>
  newestFirst(rows.where(Document, 'jobId', jobId)).find(isUnsettledInvoice);

const draftIdFor = (useId: string) => derivedId(useId, 'invoice');

interface Fitting {
  id: string;
  partId: string;
  jobId: string;
  qty: number;
  documentId?: string;
  unitCents?: number;
  taxRates?: Partial<TaxRates>;
}

/** How this device would bill a use. Sent with it, this keeps the server to the same invoice, price and rates. */
export const billingAsSeen = (rows: Rows, { id, jobId, partId }: Fitting) => ({
  documentId: openInvoiceOf(rows, jobId)?.id ?? draftIdFor(id),
  unitCents: rows.find(Part, partId)?.priceCents ?? undefined,
  taxRates: currentTaxRates(rows),
});

function invoiceFor(change: Change, job: Job, fitting: Fitting): Document {
  const customerId = payerIdOf(job);
  const start = (id: string) =>
    insertDraft(change, {
      id,
      kind: 'invoice',
      jobId: job.id,
      customerId,
      taxRates: acceptedTaxRates(change, fitting.taxRates),
      taxExempt: change.find(Customer, customerId)?.taxExempt ?? false,
      note: '',
    });

  if (fitting.documentId) {
    const named =
      change.find(Document, fitting.documentId) ?? start(fitting.documentId);
    if (named.jobId !== job.id || named.kind !== 'invoice') {
      throw invalid('That is not an invoice of this job.', 'documentId');
    }
    if (named.status !== 'Void') return named;
  }
  return openInvoiceOf(change, job.id) ?? start(draftIdFor(fitting.id));
}

function checkSeenPrice(change: Change, { partId, unitCents }: Fitting) {
  if (unitCents === undefined) return;
  const part = change.get(Part, partId);
  if (part.priceCents !== null) checkListedPrice(change, part, unitCents);
  else demandAtTheTime(change, 'writeInvoices');
}

/** Takes a part for a job and bills it. That needs no right to write invoices, since the price is the shop's. */
export function fitPart(change: Change, fitting: Fitting) {
  const { id, partId, jobId, qty, unitCents } = fitting;
  const job = jobTakingParts(change, jobId);
  const listed = lineForPart(change.get(Part, partId));
  const invoice = invoiceFor(change, job, fitting);
  if (!can(change.actor, 'manageParts')) demandDocumentAccess(change, invoice);
  if (linesOf(change, invoice.id).length >= mostLines) {
    throw invalid('This job’s invoice has no room for another line.');
  }
  checkSeenPrice(change, fitting);
  appendLine(change, {
    ...listed,
    id,
    qty,
    documentId: invoice.id,
    unitCents: unitCents ?? listed.unitCents,
  });
  retotal(change, invoice.id);
}
