import { changesOf, distinct, sumOf, type RowChange, type Rows } from '../core';
import {
  byCategory,
  lineCents,
  linesOf,
  payerName,
  Document,
  LineItem,
} from '../invoices';

/** Estimates and drafts are not in the books. */
export const isInTheBooks = (document: Document) =>
  document.kind === 'invoice' && document.issuedOn !== null;

/** An invoice as a bookkeeper needs it. A void one keeps its number, and counts for nothing. */
export function invoiceEntry(rows: Rows, invoice: Document) {
  const {
    id,
    number,
    status,
    issuedOn,
    dueOn,
    customerId,
    paidCents,
    balanceCents,
  } = invoice;
  const isVoid = status === 'Void';
  const charged = isVoid ? [] : linesOf(rows, id).filter(line => !line.covered);
  return {
    id,
    number,
    status,
    issuedOn,
    dueOn,
    customerId,
    customer: payerName(rows, invoice),
    salesCents: byCategory(category =>
      sumOf(
        charged.filter(line => line.category === category),
        lineCents,
      ),
    ),
    taxCents: isVoid ? 0 : invoice.taxCents,
    totalCents: isVoid ? 0 : invoice.totalCents,
    paidCents,
    balanceCents,
  };
}
export type InvoiceEntry = ReturnType<typeof invoiceEntry>;

/** The documents that a write changed, by their lines too, less those that it shows to be drafts. */
export function changedDocumentIds(changes: readonly RowChange[]): string[] {
  const documents = changesOf(Document, changes);
  const drafts = new Set(
    documents.filter(({ after }) => !after?.issuedOn).map(({ id }) => id),
  );
  return distinct([
    ...documents.map(({ id }) => id),
    ...changesOf(LineItem, changes).flatMap(
      ({ before, after }) => (after ?? before)?.documentId ?? [],
    ),
  ]).filter(id => !drafts.has(id));
}
