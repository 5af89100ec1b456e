import { sortedBy, type Rows } from '../core';
import { addDays } from '../dates';
import { Job, Visit } from '../jobs';
import { shopDay, shopOf } from '../shop';

export interface Guarantee {
  job: Job;
  doneOn: string;
  lastDay: string;
}

/** A job that was done ahead of its appointment keeps the appointment's date, so its visit has the true one. */
function dayDone(rows: Rows, job: Job): string {
  const visit = rows
    .where(Visit, 'jobId', job.id)
    .find(({ outcome, date }) => outcome === 'completed' && date === job.date);
  const markedOn = visit ? shopDay(rows, visit.at) : job.date;
  return markedOn < job.date ? markedOn : job.date;
}

/** The shop's last work on an appliance, while it is still guaranteed. A call in that time may be a recall. */
export function guaranteeOn(
  rows: Rows,
  applianceId: string | null,
  today: string,
): Guarantee | undefined {
  const { guaranteeDays } = shopOf(rows);
  if (!applianceId || guaranteeDays === 0) return undefined;
  const guarantees = rows
    .where(Job, 'applianceId', applianceId)
    .filter(job => job.status === 'Completed')
    .map(job => {
      const doneOn = dayDone(rows, job);
      return { job, doneOn, lastDay: addDays(doneOn, guaranteeDays) };
    });
  const latest = sortedBy(guarantees, ({ doneOn }) => doneOn).at(-1);
  return latest && today <= latest.lastDay ? latest : undefined;
}
