import { can } from '../access';
import { forbidden, type Change } from '../core';
import { isOnCrew, Job, leftCrewLately } from '../jobs';
import { demandAtTheTime } from '../people';
import type { Document } from './document';
import { flagForReview } from './review';

export const notYourInvoice = () =>
  forbidden('You can only work with the invoices of your own jobs.');

/**
 * Passes the office and the job's crew. What someone writes without knowing that they
 * were taken off the job is kept too, and listed for review.
 */
export function demandDocumentAccess(
  change: Change,
  { id, jobId }: Pick<Document, 'id' | 'jobId'>,
) {
  if (can(change.actor, 'seeAllInvoices')) return;
  const job = change.find(Job, jobId);
  if (job && isOnCrew(job, change.actor.id)) return;
  if (!job || !leftCrewLately(change, job)) throw notYourInvoice();
  flagForReview(change, 'reassigned', id);
}

export function demandAuthorship(
  change: Change,
  document: Pick<Document, 'id' | 'jobId'>,
) {
  demandAtTheTime(change, 'writeInvoices');
  demandDocumentAccess(change, document);
}
