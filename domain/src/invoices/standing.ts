import { formatMoney } from '../amounts';
import { invalid, limits, type Change } from '../core';
import { addDays } from '../dates';
import { isFinished, Job } from '../jobs';
import { shopDay, shopOf } from '../shop';
import { followDiscount } from './discounts';
import { Document, type DocumentStatus } from './document';
import { linesOf } from './lineItem';
import { totalsOf } from './totals';

// Totals, balance and status are derived here and nowhere else.

type Standing = Pick<Document, 'status' | 'totalCents' | 'paidCents'>;

function statusOf(
  change: Change,
  { id, kind }: Document,
  { status, totalCents, paidCents }: Standing,
): DocumentStatus {
  if (kind === 'estimate' || status === 'Draft' || status === 'Void')
    return status;
  if (paidCents < totalCents) return paidCents > 0 ? 'PartiallyPaid' : 'Open';
  return paidCents === 0 && linesOf(change, id).length === 0 ? 'Open' : 'Paid';
}

/** Sets fields of a document, and then its balance and status to match. */
export function restate(
  change: Change,
  documentId: string,
  values: Partial<Omit<Document, 'kind'>>,
): Document {
  const document = change.get(Document, documentId);
  const {
    status = document.status,
    totalCents = document.totalCents,
    paidCents = document.paidCents,
  } = values;
  return change.patch(Document, documentId, {
    ...values,
    balanceCents: (status === 'Void' ? 0 : totalCents) - paidCents,
    status: statusOf(change, document, { status, totalCents, paidCents }),
  });
}

/** Call after changing a document's lines. */
export function retotal(change: Change, documentId: string): Document {
  followDiscount(change, change.get(Document, documentId));
  const { totalCents, taxCents } = totalsOf(
    linesOf(change, documentId),
    change.get(Document, documentId),
  );
  if (totalCents < 0)
    throw invalid(
      'That would make the total negative. Remove the credit or lower the discount first.',
      'unitCents',
    );
  if (totalCents > limits.cents)
    throw invalid(
      `A total cannot be over ${formatMoney(limits.cents)}.`,
      'unitCents',
    );
  return restate(change, documentId, { totalCents, taxCents });
}

/** The due date by the shop's terms, counted from this change. */
export const dueByTerms = (change: Change) =>
  addDays(shopDay(change, change.at), shopOf(change).termsDays);

/** Work agreed in advance is not late while it is still to be done. */
function isBilledAhead(
  change: Change,
  { jobId, estimateId, depositCents }: Document,
) {
  const job = estimateId || depositCents ? change.find(Job, jobId) : undefined;
  return !!job && !isFinished(job);
}

/** Takes a draft out into the world: an invoice opens, and an estimate counts as sent. */
export function issue(change: Change, documentId: string): Document {
  const document = change.get(Document, documentId);
  if (document.status !== 'Draft') return document;
  const issuedOn = shopDay(change, change.at);
  if (document.kind === 'estimate')
    return restate(change, documentId, { status: 'Sent', issuedOn });
  const dueOn =
    document.dueOn ??
    (isBilledAhead(change, document) ? null : dueByTerms(change));
  return restate(change, documentId, { status: 'Open', issuedOn, dueOn });
}

/** Works by difference, because a technician's device has no payment rows to add up. */
export function movePaid(
  change: Change,
  documentId: string,
  byCents: number,
): Document {
  return restate(change, documentId, {
    paidCents: issue(change, documentId).paidCents + byCents,
  });
}
