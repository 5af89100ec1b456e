import { conflict, derivedId, invalid, type Change } from '../core';
import { Document } from './document';
import { copyDocument } from './drafts';
import { issue, restate } from './standing';

/** Known in advance, so that however many people accept an estimate, they make one invoice. */
export const invoiceIdFor = (estimateId: string) =>
  derivedId(estimateId, 'invoice');

function estimateOf(change: Change, id: string): Document {
  const document = change.get(Document, id);
  if (document.kind !== 'estimate')
    throw invalid('Only an estimate can be accepted or declined.', 'status');
  if (document.status === 'Void')
    throw conflict('This estimate was withdrawn.');
  return document;
}

/** Returns the id of the open invoice that the estimate became. */
export function acceptEstimate(
  change: Change,
  estimateId: string,
  acceptedBy: string,
): string {
  const estimate = estimateOf(change, estimateId);
  const id = invoiceIdFor(estimateId);
  if (estimate.status === 'Accepted') return id;

  restate(change, estimateId, {
    status: 'Accepted',
    acceptedBy,
    acceptedAt: change.at,
  });
  copyDocument(change, estimate, {
    id,
    kind: 'invoice',
    estimateId,
    authorId: estimate.authorId,
  });
  issue(change, id);
  return id;
}

export function declineEstimate(change: Change, estimateId: string) {
  if (estimateOf(change, estimateId).status === 'Accepted') {
    throw conflict(
      'This estimate was already accepted, and is now an invoice.',
    );
  }
  restate(change, estimateId, { status: 'Declined' });
}
