import { can, seesPrices, type Actor } from '../access';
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
  PartPrice,
  retotal,
  type TaxRates,
} from '../invoices';
import { isOnCrew, Job, leftCrewLately, notYourJob } from '../jobs';
import { demandAtTheTime } from '../people';
import { seesAllMovements } from './movement';
import { takeOut } from './outgoing';
import { Part } from './part';

/** A part as a line of a bill, at its listed price. */
export const lineForPart = (rows: Rows, { id, category, name, sku }: Part) => ({
  partId: id,
  category,
  description: `${name} (${sku})`,
  unitCents: rows.find(PartPrice, id)?.priceCents ?? 0,
});

export const mayFitParts = (actor: Actor, job: Job) =>
  seesAllMovements(actor) || isOnCrew(job, actor.id);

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
  unitCents: rows.find(PartPrice, partId)?.priceCents,
  taxRates: currentTaxRates(rows),
});

function invoiceFor(change: Change, job: Job, fitting: Fitting): Document {
  const customerId = job.billToId ?? job.customerId;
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
  const listing = change.find(PartPrice, partId);
  if (listing) checkListedPrice(change, listing, unitCents);
  else demandAtTheTime(change, 'writeInvoices');
}

/** Takes a part for a job and bills it. That needs no right to write invoices, since the price is the shop's. */
export function fitPart(change: Change, fitting: Fitting) {
  const { id, partId, jobId, qty, unitCents } = fitting;
  const job = change.get(Job, jobId);
  if (!mayFitParts(change.actor, job) && !leftCrewLately(change, job)) {
    throw notYourJob();
  }
  if (!change.onServer && !seesPrices(change.actor)) {
    return takeOut(change, { id, partId, jobId, qty, kind: 'use' });
  }

  const listed = lineForPart(change, change.get(Part, partId));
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
