import { can, type Actor } from '../access';
import { isOnCrew } from './crew';
import { awaitsInvoice, type Job, type JobStatus } from './job';

export type JobStep =
  | 'schedule'
  | 'move'
  | 'bookReturn'
  | 'onMyWay'
  | 'markOnTheWay'
  | 'start'
  | 'resume'
  | 'finishAndInvoice'
  | 'finish'
  | 'needsParts'
  | 'nobodyHome'
  | 'unstart'
  | 'invoice'
  | 'reopen'
  | 'cancel'
  | 'restore';

const stepsByStatus: Record<JobStatus, JobStep[]> = {
  Requested: ['schedule', 'start', 'cancel'],
  Scheduled: [
    'onMyWay',
    'start',
    'move',
    'markOnTheWay',
    'nobodyHome',
    'needsParts',
    'finish',
    'cancel',
  ],
  EnRoute: ['start', 'nobodyHome', 'unstart', 'move', 'cancel'],
  InProgress: [
    'finishAndInvoice',
    'finish',
    'needsParts',
    'nobodyHome',
    'unstart',
    'move',
    'cancel',
  ],
  NeedsParts: ['bookReturn', 'resume', 'finish', 'cancel'],
  Completed: ['invoice', 'reopen'],
  Canceled: ['restore'],
};

export const mayWorkOn = (actor: Actor, job: Job) =>
  can(actor, 'dispatch') || isOnCrew(job, actor.id);

/** What this person can do with the job as it stands, the likeliest first. */
export function jobStepsFor(actor: Actor, job: Job): JobStep[] {
  const isCrew = isOnCrew(job, actor.id);
  const dispatches = can(actor, 'dispatch');
  const bills =
    can(actor, 'writeInvoices') && (isCrew || can(actor, 'seeAllInvoices'));
  const works = mayWorkOn(actor, job);
  const terms: Partial<Record<JobStep, boolean>> = {
    schedule: dispatches,
    move: dispatches,
    bookReturn: dispatches,
    cancel: dispatches,
    restore: dispatches,
    onMyWay: isCrew,
    markOnTheWay: dispatches && !isCrew,
    finishAndInvoice: works && bills && !job.noCharge,
    invoice: bills && awaitsInvoice(job),
  };
  return stepsByStatus[job.status].filter(step => terms[step] ?? works);
}
