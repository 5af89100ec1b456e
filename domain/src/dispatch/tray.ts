import { groupedBy, sortedBy, type Rows } from '../core';
import { awaitsInvoice, isFinished, Job } from '../jobs';
import { isReadyToBook } from '../parts';
import { User } from '../people';
import { absenceOf } from './capacity';
import { DayOff } from './dayOff';

/** Why a job waits for the office, most pressing first. */
export const concerns = [
  'unassigned',
  'uncovered',
  'nobodyHome',
  'partsIn',
  'unfinished',
  'needsParts',
  'notInvoiced',
] as const;
export type Concern = (typeof concerns)[number];

export const concernLabels: Record<Concern, string> = {
  unassigned: 'Unassigned',
  uncovered: 'Needs cover',
  nobodyHome: 'Nobody home',
  partsIn: 'Parts are in',
  unfinished: 'Unfinished',
  needsParts: 'Waiting on parts',
  notInvoiced: 'Not invoiced',
};

export function concernOf(rows: Rows, job: Job, today: string): Concern | null {
  if (isFinished(job)) return awaitsInvoice(job) ? 'notInvoiced' : null;
  if (!job.techId) return 'unassigned';
  if (isReadyToBook(rows, job)) return 'partsIn';
  if (job.status === 'NeedsParts') return 'needsParts';
  if (job.status === 'Requested') return 'nobodyHome';
  if (job.date < today) return 'unfinished';
  const tech = rows.find(User, job.techId);
  return !tech || absenceOf(tech, job, rows.where(DayOff, 'date', job.date))
    ? 'uncovered'
    : null;
}

export interface TrayGroup {
  concern: Concern;
  /** Earliest appointment first. */
  jobs: Job[];
}

/** Every job that waits for the office, whatever its date. Empty groups are left out. */
export function trayOf(rows: Rows, today: string): TrayGroup[] {
  const groups = groupedBy(rows.all(Job), job => concernOf(rows, job, today));
  return concerns.flatMap(concern => {
    const jobs = groups.get(concern);
    return jobs
      ? {
          concern,
          jobs: sortedBy(
            jobs,
            job => job.date,
            job => job.window,
            job => job.id,
          ),
        }
      : [];
  });
}
