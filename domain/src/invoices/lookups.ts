import { sortedBy, sumOf, type Rows } from '../core';
import { Customer } from '../customers';
import { Document, isOwed } from './document';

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

/** The job's invoice that is still being written or paid, if it has one. */
export const unsettledInvoiceOf = (rows: Rows, jobId: string) =>
  newestFirst(rows.where(Document, 'jobId', jobId)).find(
    document =>
      document.kind === 'invoice' &&
      (document.status === 'Draft' || isOwed(document)),
  );
