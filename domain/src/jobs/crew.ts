import { can } from '../access';
import { forbidden, type Change } from '../core';
import { lateWorkMs } from '../people';
import type { Job } from './job';

type Crewed = Pick<Job, 'techId' | 'helperIds'>;

export const crewOf = ({ techId, helperIds }: Crewed): string[] =>
  techId ? [techId, ...helperIds] : helperIds;

export const isOnCrew = (job: Crewed, userId: string | null) =>
  userId !== null && crewOf(job).includes(userId);

export const leftCrewAt = (job: Job, userId: string | null) =>
  userId === null ? undefined : job.formerCrew[userId];

export function leftCrewLately({ actor, at }: Change, job: Job): boolean {
  const leftAt = leftCrewAt(job, actor.id);
  return (
    leftAt !== undefined && Date.parse(at) < Date.parse(leftAt) + lateWorkMs
  );
}

export const notYourJob = () => forbidden('This job is not assigned to you.');

/** Passes dispatchers, and whoever was on the job at the time that they acted. */
export function demandWorkOn({ actor, at }: Change, job: Job) {
  const wasOnCrew = at < (leftCrewAt(job, actor.id) ?? '');
  if (!can(actor, 'dispatch') && !isOnCrew(job, actor.id) && !wasOnCrew) {
    throw notYourJob();
  }
}
