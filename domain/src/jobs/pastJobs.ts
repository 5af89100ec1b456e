import { sortedBy, type Rows } from '../core';
import { isFinished, Job } from './job';
import { Visit } from './visits';

/** The jobs on the same appliance that came before this one, the latest first. */
export function jobsBefore(rows: Rows, job: Job): Job[] {
  if (!job.applianceId) return [];
  const cameBefore = (other: Job) =>
    other.date < job.date ||
    (isFinished(other) && (other.date === job.date || !isFinished(job))) ||
    // Its date may be that of a return visit which is still to come.
    rows.where(Visit, 'jobId', other.id).some(visit => visit.date <= job.date);
  const others = rows
    .where(Job, 'applianceId', job.applianceId)
    .filter(other => other.id !== job.id && cameBefore(other));
  return sortedBy(
    others,
    other => other.date,
    other => other.window,
    other => other.updatedAt,
  ).reverse();
}
