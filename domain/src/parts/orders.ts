import { conflict, type Change, type Rows } from '../core';
import { isFinished, Job } from '../jobs';
import { backordersOfJob, lowerBackorder } from './backorders';
import {
  insertMovement,
  isOrder,
  PartMovement,
  type NewMovement,
} from './movement';

/** Orders a part for a job, and bills nothing. When it comes in, it is held until the job uses it or ends. */
export function orderPart(change: Change, job: Job, order: NewMovement) {
  if (isFinished(job))
    throw conflict('This job is finished or canceled. Reopen it first.');
  if (
    backordersOfJob(change, job.id, 'open').some(
      ({ partId }) => partId === order.partId,
    )
  ) {
    throw conflict('This part is already on backorder for this job.');
  }
  insertMovement(change, { ...order, jobId: job.id, status: 'open' });
  change.patch(Job, job.id, { status: 'NeedsParts' });
}

export const standingOrdersOf = (rows: Rows, jobId: string) =>
  rows
    .where(PartMovement, 'jobId', jobId)
    .filter(movement => isOrder(movement) && movement.status !== 'closed');

/** Call after a use, which takes the place of what was ordered for it. */
export function drawOnOrders(
  change: Change,
  { jobId, partId, qty }: PartMovement,
) {
  let left = qty;
  for (const order of jobId ? standingOrdersOf(change, jobId) : []) {
    if (order.partId !== partId || left <= 0) continue;
    lowerBackorder(change, order, left, 'closed');
    left -= order.qty;
  }
}
