import { derivedId, type Change } from '../core';
import { isDiagnosticCredited } from './diagnosticCredit';
import { Document } from './document';
import { appendLine, linesOf } from './lineItem';
import { nextDocumentNumber } from './numbering';
import { retotal } from './standing';

type Heading = Pick<
  Document,
  'id' | 'kind' | 'jobId' | 'customerId' | 'taxRates' | 'taxExempt' | 'note'
> &
  Partial<Document>;

export function insertDraft(change: Change, heading: Heading): Document {
  return change.insert(Document, {
    status: 'Draft',
    number: nextDocumentNumber(change),
    discount: null,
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
    voidedAt: null,
    authorId: change.actor.id,
    createdAt: change.at,
    updatedAt: change.at,
    ...heading,
  });
}

/** A new draft for the same job and payer, with the same charges at the same prices and rates. */
export function copyDocument(
  change: Change,
  source: Document,
  heading: Pick<Document, 'id' | 'kind'> & Partial<Document>,
): Document {
  const {
    jobId,
    customerId,
    taxRates,
    taxExempt,
    discount,
    depositCents,
    note,
  } = source;
  const copy = insertDraft(change, {
    jobId,
    customerId,
    taxRates,
    taxExempt,
    discount,
    depositCents,
    note,
    ...heading,
  });
  for (const line of linesOf(change, source.id)) {
    const isCopied =
      line.kind === 'charge' ||
      (line.kind === 'diagnosticCredit' && !isDiagnosticCredited(change, copy));
    if (isCopied)
      appendLine(change, {
        ...line,
        id: derivedId(line.id, copy.id),
        documentId: copy.id,
        locked: false,
      });
  }
  return retotal(change, copy.id);
}
