import { raiseAlert } from '../alerts';
import { Part } from '../catalog';
import { derivedId, sortedBy, type Change, type Rows } from '../core';
import { isFinished, Job } from '../jobs';
import { insertMovement, isOrder, PartMovement } from './movement';

/** Oldest first. */
export const openBackorders = (rows: Rows) =>
  sortedBy(
    rows.where(PartMovement, 'status', 'open'),
    backorder => backorder.at,
    backorder => backorder.id,
  );

const backorderIdOf = (outgoing: PartMovement) =>
  derivedId(outgoing.id, 'backorder');

/** What a use or a sale still waits for. */
export function openBackorderOf(rows: Rows, outgoing: PartMovement) {
  const backorder = rows.find(PartMovement, backorderIdOf(outgoing));
  return backorder?.status === 'open' ? backorder : undefined;
}

export const backordersOfJob = (
  rows: Rows,
  jobId: string,
  status: PartMovement['status'],
) =>
  rows
    .where(PartMovement, 'jobId', jobId)
    .filter(
      movement => movement.kind === 'backorder' && movement.status === status,
    );

/** All that the job waited for has come in. */
export const isReadyToBook = (rows: Rows, { id, status }: Job) =>
  status === 'NeedsParts' &&
  backordersOfJob(rows, id, 'fulfilled').length > 0 &&
  backordersOfJob(rows, id, 'open').length === 0;

export const jobsReadyToBook = (rows: Rows) =>
  sortedBy(
    rows
      .where(Job, 'status', 'NeedsParts')
      .filter(job => isReadyToBook(rows, job)),
    job => job.date,
  );

/** The job was done with parts that the shelf was not thought to hold, so the count was wrong. */
export function askForRecount(
  change: Change,
  { id, partId }: PartMovement,
  qty: number,
) {
  insertMovement(change, {
    id: change.idFor(`recount/${id}`),
    partId,
    kind: 'recount',
    qty,
  });
  change.patch(Part, partId, { needsRecount: true });
}

/** Call after a use or a sale, which may have taken stock below zero. */
export function backorderShortfall(
  change: Change,
  outgoing: PartMovement,
  since = change.at,
) {
  const { partId, jobId, documentId } = outgoing;
  const shortfall = -change.get(Part, partId).onHand;
  if (shortfall <= 0) return;
  const job = change.find(Job, jobId);
  if (job && isFinished(job)) return askForRecount(change, outgoing, shortfall);

  const waiting = openBackorderOf(change, outgoing);
  change.upsert(PartMovement, {
    id: backorderIdOf(outgoing),
    partId,
    jobId,
    documentId,
    kind: 'backorder',
    status: 'open',
    qty: (waiting?.qty ?? 0) + shortfall,
    at: waiting?.at ?? since,
  });
  if (job) change.patch(Job, job.id, { status: 'NeedsParts' });
}

/** With none left to wait for, the backorder ends in the given status. */
export const lowerBackorder = (
  change: Change,
  { id, qty }: PartMovement,
  by: number,
  status: 'fulfilled' | 'closed',
) => change.patch(PartMovement, id, by < qty ? { qty: qty - by } : { status });

function announceArrival(
  change: Change,
  { partId, jobId, documentId }: PartMovement,
) {
  const title = `${change.get(Part, partId).name} is in`;
  const job = change.find(Job, jobId);
  if (!job || isFinished(job)) {
    raiseAlert(change, {
      to: 'seeAllInvoices',
      topic: 'document',
      recordId: documentId,
      title,
      body: 'The customer can pick it up.',
    });
  } else if (isReadyToBook(change, job)) {
    raiseAlert(change, {
      to: 'dispatch',
      topic: 'job',
      recordId: job.id,
      title,
      body: 'The job is ready to book.',
    });
  }
}

/** Call after stock rises. Whoever has waited longest is served first. */
export function fillBackorders(change: Change, partId: string) {
  for (const backorder of openBackorders(change)) {
    const { onHand } = change.get(Part, partId);
    if (onHand <= 0) return;
    if (backorder.partId !== partId) continue;
    if (isOrder(backorder) && backorder.qty > onHand) continue;
    const { status } = lowerBackorder(change, backorder, onHand, 'fulfilled');
    if (status === 'fulfilled') announceArrival(change, backorder);
  }
}
