import * as z from 'zod';
import {
  defineEntity,
  defineRule,
  derivedId,
  field,
  ownUnless,
  whenChanged,
  type RowOf,
} from '../core';
import { demandWorkOn } from './crew';
import { isFinished, Job, jobFields, type JobStatus } from './job';
import { jobTitle } from './rules';

export const visitOutcomeLabels = {
  completed: 'Completed',
  needsParts: 'Needed parts',
  nobodyHome: 'Nobody home',
} as const;

/** One finished trip. The job itself holds only the next appointment. */
export const Visit = defineEntity({
  name: 'visit',
  noun: 'visit',
  schema: z.object({
    id: field.id,
    jobId: field.id,
    techId: jobFields.techId,
    helperIds: jobFields.helperIds,
    date: jobFields.date,
    window: jobFields.window,
    outcome: z.enum(['completed', 'needsParts', 'nobodyHome']),
    at: field.instant,
  }),
  links: { jobId: Job },
  travelsWith: 'jobId',
  reach: ownUnless('seeAllJobs'),
});
export type Visit = RowOf<typeof Visit>;

const tripOf = ({ id, techId, helperIds, date, window }: Job) => ({
  jobId: id,
  techId,
  helperIds,
  date,
  window,
});

const outcomes: Partial<Record<JobStatus, Visit['outcome']>> = {
  Completed: 'completed',
  NeedsParts: 'needsParts',
};

export const finishedTripsBecomeVisits = whenChanged(
  Job,
  (change, before, after) => {
    const outcome =
      after && after.status !== before?.status && outcomes[after.status];
    if (!outcome || (outcome === 'needsParts' && !after.techId)) return;
    // One id per appointment, so that correcting a status does not invent a second trip.
    const id = derivedId(
      after.id,
      after.date,
      after.window,
      after.techId ?? '',
    );
    change.upsert(Visit, { id, ...tripOf(after), outcome, at: change.at });
  },
);

/** Keeps the wasted trip, and leaves the job waiting for a new appointment. */
export const reportNobodyHome = defineRule({
  entity: Visit,
  op: 'create',
  needs: 'signedIn',
  input: z.object({ id: field.id, jobId: field.id }),
  describe: ({ jobId }, rows) => `Nobody home at ${jobTitle(rows, jobId)}`,
  apply(change, { id, jobId }) {
    const job = change.get(Job, jobId);
    demandWorkOn(change, job);
    change.insert(Visit, {
      id,
      ...tripOf(job),
      outcome: 'nobodyHome',
      at: change.at,
    });
    if (!isFinished(job)) change.patch(Job, jobId, { status: 'Requested' });
  },
});
