import {
  Document,
  documentTitle,
  jobTitle,
  payerName,
  type Part,
  type PartMovement,
  type Rows,
} from '@pilotlight/domain';

export const stockWords = ({ onHand }: Part) =>
  onHand > 0 ? `${onHand} in stock` : 'None in stock';

export const shortfallWarning = (part: Part, qty: number) =>
  qty > part.onHand
    ? `${stockWords(part)}, so ${qty - part.onHand} will go on backorder.`
    : undefined;

/** Whom a movement was for. */
export function destinationOf(rows: Rows, { jobId, documentId }: PartMovement) {
  if (jobId) return jobTitle(rows, jobId);
  const invoice = rows.find(Document, documentId);
  if (invoice) return `${payerName(rows, invoice)}, ${documentTitle(invoice)}`;
  return documentId && 'Counter sale';
}
