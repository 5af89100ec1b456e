import { sortedBy, type Intent, type Rows } from '../core';
import { Address } from '../customers';
import {
  editJob,
  isOnCrew,
  isUnderWay,
  Job,
  outcomesByStatus,
  laneOrder,
  Visit,
} from '../jobs';
import { pointOf } from './distance';
import type { Waypoint } from './optimize';

export interface Stop extends Waypoint {
  job: Job;
  /** How the trip ended. Null while it is still to do, or under way. */
  outcome: Visit['outcome'] | null;
  /** Its place in the order is this person's to set: they lead it, and it is still booked for the day. */
  isOwn: boolean;
}

/**
 * One person's day, in driving order. In each window come their own jobs, then those that they
 * help with. A trip whose job has since been booked again follows the one made before it.
 */
export function stopsOf(rows: Rows, userId: string, day: string): Stop[] {
  const trips = sortedBy(
    rows.where(Visit, 'date', day),
    visit => visit.at,
  ).filter(visit => isOnCrew(visit, userId));
  const lastTrips = new Map(trips.map(visit => [visit.jobId, visit]));
  const pointFor = (job: Job) => pointOf(rows.find(Address, job.addressId));

  const jobs = rows
    .where(Job, 'date', day)
    .filter(job => isOnCrew(job, userId) && job.status !== 'Canceled');
  const booked = sortedBy(
    jobs,
    job => Number(job.techId !== userId),
    ...laneOrder,
  ).map((job): Stop => {
    const wasMissed =
      job.status === 'Requested' &&
      lastTrips.get(job.id)?.outcome === 'nobodyHome';
    const outcome = wasMissed
      ? 'nobodyHome'
      : (outcomesByStatus[job.status] ?? null);
    const isOwn = job.techId === userId;
    return {
      job,
      window: job.window,
      point: pointFor(job),
      outcome,
      isOwn,
      isMovable: isOwn && !isUnderWay(job) && !outcome,
    };
  });

  const movedOn = Array.from(lastTrips.values()).flatMap(
    ({ jobId, window, outcome }): Stop[] => {
      const job = rows.find(Job, jobId);
      if (!job || jobs.some(({ id }) => id === jobId)) return [];
      return [
        {
          job,
          window,
          point: pointFor(job),
          outcome,
          isOwn: false,
          isMovable: false,
        },
      ];
    },
  );
  const endOf = ({ job, outcome }: Stop) =>
    (outcome && lastTrips.get(job.id)?.at) ?? '';
  function placeOf(stop: Stop) {
    if (booked.includes(stop)) return booked.indexOf(stop);
    const endedBefore = booked.map(
      other => !!endOf(other) && endOf(other) < endOf(stop),
    );
    return endedBefore.lastIndexOf(true) + 0.5;
  }
  return sortedBy([...movedOn, ...booked], stop => stop.window, placeOf);
}

/** The order with one stop a place earlier or later, or null where it cannot go. */
export function withStopMoved(
  stops: readonly Stop[],
  index: number,
  by: -1 | 1,
): Stop[] | null {
  const [stop, neighbour] = [stops[index], stops[index + by]];
  if (!stop?.isOwn || !neighbour?.isOwn || stop.window !== neighbour.window) {
    return null;
  }
  return Object.assign([...stops], { [index]: neighbour, [index + by]: stop });
}

/** What to save so that the stops come in this order. */
export function orderStops(stops: readonly Stop[]): Intent[] {
  return stops
    .filter(stop => stop.isOwn)
    .map(({ job }, routeOrder) => editJob.with({ id: job.id, routeOrder }));
}
