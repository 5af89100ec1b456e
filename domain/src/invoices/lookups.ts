import { percentOf } from '../amounts';
import { distinct, sortedBy, sumOf, type Rows } from '../core';
import { Customer } from '../customers';
import { Job } from '../jobs';
import { isGoods } from './categories';
import { Document, documentTitle, isOwed } from './document';
import { linesOf, type LineItem } from './lineItem';
import { totalsOf } from './totals';

export const newestFirst = (documents: readonly Document[]) =>
  sortedBy(
    documents,
    document => document.createdAt,
    document => document.number ?? Infinity,
  ).reverse();

export const owedCents = (documents: readonly Document[]) =>
  sumOf(documents.filter(isOwed), document => document.balanceCents);

/** What has been paid beyond the bills. */
export const creditCents = (documents: readonly Document[]) =>
  sumOf(documents, document => Math.max(0, -document.balanceCents));

export const payerName = (
  rows: Rows,
  { customerId }: Pick<Document, 'customerId'>,
) =>
  customerId
    ? (rows.find(Customer, customerId)?.name ?? 'Customer')
    : 'Walk-in';

/** `Invoice #0042 for Pat Lee` */
export function describeDocument(rows: Rows, documentId: string): string {
  const document = rows.find(Document, documentId);
  if (!document) return 'an invoice';
  const payer = rows.find(Customer, document.customerId);
  return payer
    ? `${documentTitle(document)} for ${payer.name}`
    : documentTitle(document);
}

export const isUnsettledInvoice = (document: Document) =>
  document.kind === 'invoice' &&
  (document.status === 'Draft' || isOwed(document));

export const awaitsPayment = (document: Document) =>
  isUnsettledInvoice(document) && document.balanceCents > 0;

/** The payer, such as a landlord, is not where the work was done and has not had the bill. */
export function awaitsSending(rows: Rows, document: Document): boolean {
  const job = rows.find(Job, document.jobId);
  return (
    !!job &&
    job.customerId !== document.customerId &&
    !document.sentAt &&
    (awaitsPayment(document) || document.status === 'Draft')
  );
}

export const awaitsAnswer = ({ kind, status }: Document) =>
  kind === 'estimate' && (status === 'Draft' || status === 'Sent');

/**
 * Where billing a job carries on: its unpaid invoice, else the one that already paid for the
 * repair, else an estimate to accept. With none of these, it needs a new invoice.
 */
export function documentToCarryOn(
  rows: Rows,
  jobId: string,
): Document | undefined {
  const documents = newestFirst(rows.where(Document, 'jobId', jobId));
  const paidForRepair = ({ id, status }: Document) =>
    status === 'Paid' &&
    linesOf(rows, id).some(line => line.category === 'labor');
  return (
    documents.find(isUnsettledInvoice) ??
    documents.find(paidForRepair) ??
    documents.find(
      document => awaitsAnswer(document) && document.totalCents > 0,
    )
  );
}

/** Numbers are never reused, so a draft that was left empty is taken up again. */
export const blankDraftAmong = (
  documents: readonly Document[],
  kind: Document['kind'],
) =>
  documents.find(
    other =>
      other.kind === kind && other.status === 'Draft' && other.totalCents === 0,
  );

/** Parts written by hand on a job's unsettled bills. Stock knows nothing of them, so no backorder does. */
export function partsToOrder(rows: Rows, jobId: string): string[] {
  return distinct(
    rows
      .where(Document, 'jobId', jobId)
      .filter(
        document => isUnsettledInvoice(document) || awaitsAnswer(document),
      )
      .flatMap(document => linesOf(rows, document.id))
      .filter(
        line =>
          line.kind === 'charge' &&
          line.category === 'part' &&
          !line.partId &&
          line.description,
      )
      .map(line => line.description),
  );
}

/** The deposits that shops usually ask for: the goods that must be ordered, or half the bill. */
export function likelyDeposits(document: Document, lines: readonly LineItem[]) {
  const goods = lines.filter(isGoods);
  const parts = {
    name: 'Parts',
    cents: totalsOf(goods, document).subtotalCents,
  };
  const half = { name: 'Half', cents: percentOf(document.totalCents, 50) };
  return (parts.cents === half.cents ? [half] : [parts, half]).filter(
    ({ cents }) => cents > 0 && cents < document.totalCents,
  );
}
