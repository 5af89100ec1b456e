import * as z from 'zod';
import { can, seesPrices, type Actor } from '../access';
import {
  conflict,
  forbidden,
  invalid,
  type Change,
  type Entity,
  type Stamped,
} from '../core';
import { isOnCrew, Job, leftCrewAt, leftCrewLately } from '../jobs';
import { demandAtTheTime } from '../people';
import { Document } from './document';
import { flagForReview } from './review';

type OnAJob = Pick<Document, 'id' | 'jobId'>;

export const notYourInvoice = () =>
  forbidden('You can only work with the invoices of your own jobs.');

export const estimateCannotBePaid = () =>
  invalid('Accept the estimate first, then pay its invoice.', 'documentId');

export const seesDocumentsOf = (actor: Actor, job: Job) =>
  can(actor, 'seeAllInvoices') ||
  (seesPrices(actor) && isOnCrew(job, actor.id));

const takenOver = () =>
  forbidden(
    'You are no longer on this job, and someone else has worked on this since.',
  );

/** When the person was taken off the document's job. Undefined for the office and the present crew. */
function leftAt(change: Change, { jobId }: OnAJob): string | undefined {
  if (can(change.actor, 'seeAllInvoices')) return undefined;
  const job = change.find(Job, jobId);
  if (job && isOnCrew(job, change.actor.id)) return undefined;
  if (!job || !leftCrewLately(change, job)) throw notYourInvoice();
  return leftCrewAt(job, change.actor.id);
}

/**
 * Passes the office and the job's crew. What someone writes without knowing that they
 * were taken off the job is kept too, and listed for review.
 */
export function demandDocumentAccess(change: Change, onAJob: OnAJob) {
  const since = leftAt(change, onAJob);
  if (!since) return;
  const document = change.get(Document, onAJob.id);
  const { authorId, createdAt } =
    change.find(Document, document.estimateId) ?? document;
  if (authorId !== change.actor.id && createdAt > since) throw takenOver();
  flagForReview(change, 'reassigned', document.id);
}

export function demandAuthorship(change: Change, document: OnAJob) {
  demandAtTheTime(change, 'writeInvoices');
  demandDocumentAccess(change, document);
}

const byThoseInCharge = 'inCharge';

/**
 * Call on writing a document's own fields, or one of its lines. The server stamps what the
 * office and the present crew write, so that a former crew member cannot write over it.
 */
export function writeOver(
  change: Change,
  document: OnAJob,
  entity: Entity,
  row: Stamped,
) {
  const since = leftAt(change, document);
  if (since) {
    if ((row.stamps?.[byThoseInCharge] ?? '') > since) throw takenOver();
  } else {
    change.stamp(entity, row.id, [byThoseInCharge]);
    if (entity !== Document)
      change.stamp(Document, document.id, [byThoseInCharge]);
  }
}

export const isEditable = ({ status }: Document) =>
  status !== 'Void' && status !== 'Accepted';

export function checkEditable({ status, kind }: Document) {
  if (status === 'Void') throw conflict(`A void ${kind} cannot be changed.`);
  if (status === 'Accepted')
    throw conflict('This estimate was accepted. Change its invoice instead.');
}

/** Lets an edit say that its author had no signal, and so may not have heard of a void. */
export const offlineMark = { recordedOffline: z.boolean().optional() };

/** Work that crossed with a void is kept on the void invoice, so that the office can reissue it. */
export function checkEditableWhenWritten(
  change: Change,
  document: Document,
  recordedOffline = false,
) {
  const { id, kind, voidedAt } = document;
  const crossedWithVoid =
    change.onServer &&
    kind === 'invoice' &&
    voidedAt !== null &&
    (recordedOffline || change.at < voidedAt);
  if (crossedWithVoid) flagForReview(change, 'changedWhileVoid', id);
  else checkEditable(document);
}
