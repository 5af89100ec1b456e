import { sortedBy, type Rows } from '../core';
import { Job, partsAskedFor, Visit } from '../jobs';
import { backordersOfJob, isReadyToBook } from './backorders';
import { goodsOf } from './movementRules';

/** What the job's backorders hold, or else what its technician asked for in words. */
export const partsOrderedFor = (
  rows: Rows,
  { id }: Job,
  status: 'open' | 'fulfilled',
) =>
  backordersOfJob(rows, id, status)
    .map(order => goodsOf(rows, order))
    .join(', ') ||
  (partsAskedFor(rows, id) ?? '');

/** Jobs that wait for a part which no backorder names, so that somebody has to order it. Oldest first. */
export const jobsAskingForParts = (rows: Rows) =>
  sortedBy(
    rows
      .where(Job, 'status', 'NeedsParts')
      .filter(
        job =>
          !isReadyToBook(rows, job) &&
          backordersOfJob(rows, job.id, 'open').length === 0,
      ),
    job => job.date,
  );

/** An earlier trip ended for want of parts, and the next one is booked. */
export const isReturnVisit = (rows: Rows, { id, status }: Job) =>
  (status === 'Scheduled' || status === 'EnRoute') &&
  rows.where(Visit, 'jobId', id).some(visit => visit.outcome === 'needsParts');
