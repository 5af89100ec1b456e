import * as z from 'zod';
import {
  defineEntity,
  defineRule,
  derivedId,
  field,
  ownUnless,
  whenChanged,
  type Change,
  type RowOf,
} from '../core';
import { shopDay } from '../shop';
import { demandWorkOn, leftCrewAt } from './crew';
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

export const outcomesByStatus: Partial<Record<JobStatus, Visit['outcome']>> = {
  Completed: 'completed',
  NeedsParts: 'needsParts',
};

/** One id per appointment, so that correcting a status does not invent a second trip. */
function presentTrip(change: Change, job: Job) {
  const id = derivedId(job.id, job.date, job.window, job.techId ?? '');
  const booked = change.find(Visit, id);
  const date = shopDay(change, change.at);
  const isUnbookedReturn =
    booked?.outcome === 'needsParts' &&
    date > job.date &&
    !endedToday(change, booked);
  return isUnbookedReturn
    ? { id: derivedId(id, date), ...tripOf(job), date }
    : { id, ...tripOf(job) };
}

const endedToday = (change: Change, visit: Visit) =>
  shopDay(change, visit.at) === shopDay(change, change.at);

export const finishedTripsBecomeVisits = whenChanged(
  Job,
  (change, before, after) => {
    if (!after || after.status === before?.status) return;
    const outcome = outcomesByStatus[after.status];
    if (outcome) {
      const isOrderedAhead =
        !after.techId ||
        (before?.status !== 'InProgress' &&
          after.date > shopDay(change, change.at));
      if (outcome === 'needsParts' && isOrderedAhead) return;
      change.upsert(Visit, {
        ...presentTrip(change, after),
        outcome,
        at: change.at,
      });
    } else if (before?.status === 'Completed') {
      // Reopened on the same day, the trip was not over after all.
      const visit = change.find(Visit, presentTrip(change, after).id);
      if (visit && endedToday(change, visit)) change.remove(Visit, visit.id);
    }
  },
);

/** Keeps the wasted trip, and leaves the job waiting for a new appointment. */
export const reportNobodyHome = defineRule({
  entity: Visit,
  op: 'create',
  needs: 'signedIn',
  input: z.object({
    id: field.id,
    jobId: field.id,
    // The appointment as the device knew it, since the office may have moved the job meanwhile.
    date: jobFields.date.optional(),
    window: jobFields.window.optional(),
  }),
  describe: ({ jobId }, rows) => `Nobody home at ${jobTitle(rows, jobId)}`,
  apply(change, { id, jobId, ...known }) {
    const job = change.get(Job, jobId);
    demandWorkOn(change, job);
    const { date = job.date, window = job.window } = known;
    const isHandedOn = change.at < (leftCrewAt(job, change.actor.id) ?? '');
    change.insert(Visit, {
      id,
      ...tripOf(job),
      ...(isHandedOn && { techId: change.actor.id, helperIds: [] }),
      date,
      window,
      outcome: 'nobodyHome',
      at: change.at,
    });
    const isBookedAnew =
      isHandedOn || date !== job.date || window !== job.window;
    if (!isFinished(job) && !isBookedAnew) {
      change.patch(Job, jobId, { status: 'Requested' });
    }
  },
});
