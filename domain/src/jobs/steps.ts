import { can, type Actor } from '../access';
import { sortedBy } from '../core';
import { isOnCrew } from './crew';
import { awaitsInvoice, type Job, type JobStatus } from './job';

export type JobStep =
  | 'schedule'
  | 'move'
  | 'confirm'
  | 'bookReturn'
  | 'onMyWay'
  | 'markOnTheWay'
  | 'start'
  | 'resume'
  | 'finishAndInvoice'
  | 'finishAtNoCharge'
  | 'finish'
  | 'needsParts'
  | 'nobodyHome'
  | 'unstart'
  | 'invoice'
  | 'noCharge'
  | 'reopen'
  | 'cancel'
  | 'restore';

const stepsByStatus: Record<JobStatus, JobStep[]> = {
  Requested: ['schedule', 'start', 'cancel'],
  Scheduled: [
    'onMyWay',
    'start',
    'move',
    'confirm',
    'markOnTheWay',
    'nobodyHome',
    'needsParts',
    'finish',
    'cancel',
  ],
  EnRoute: ['start', 'nobodyHome', 'unstart', 'move', 'cancel'],
  InProgress: [
    'finishAtNoCharge',
    'finishAndInvoice',
    'finish',
    'needsParts',
    'nobodyHome',
    'unstart',
    'move',
    'cancel',
  ],
  NeedsParts: ['bookReturn', 'resume', 'finish', 'cancel'],
  Completed: ['invoice', 'noCharge', 'reopen'],
  Canceled: ['restore'],
};

/** What the office does with an appointment that someone else will keep. */
const deskSteps: JobStep[] = ['move', 'confirm'];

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
    confirm: dispatches,
    bookReturn: dispatches,
    cancel: dispatches,
    restore: dispatches,
    onMyWay: isCrew,
    markOnTheWay: dispatches && !isCrew,
    finishAtNoCharge:
      works && job.isRecall && !job.noCharge && job.billing === 'none',
    finishAndInvoice: works && bills && !job.noCharge,
    invoice: bills && awaitsInvoice(job),
    noCharge:
      works &&
      awaitsInvoice(job) &&
      job.billing === 'none' &&
      (job.isRecall || can(actor, 'changePrices')),
  };
  const steps = stepsByStatus[job.status].filter(step => terms[step] ?? works);
  return job.status === 'Scheduled' && !isCrew
    ? sortedBy(steps, step => (deskSteps.includes(step) ? 0 : 1))
    : steps;
}
