import {
  groupedBy,
  isPresent,
  sortedBy,
  type Intent,
  type Rows,
} from '../core';
import { Address } from '../customers';
import {
  bookedStatus,
  editJob,
  isFinished,
  isOnCrew,
  isStillToDo,
  isUnderWay,
  Job,
  type Appointment,
} from '../jobs';
import { User } from '../people';
import { pointOf } from '../route';
import {
  bookingsOn,
  laneAt,
  takesRoom,
  techDaysOf,
  type Lane,
  type TechDay,
} from './capacity';
import { addedMiles, costOfLane } from './detour';
import { isSameLane } from './windows';

export interface Move {
  job: Job;
  to: Appointment;
  /** Keeps the job's place in the driving order, when a whole lane moves to an empty one. */
  keepsOrder?: boolean;
}

export const appointmentOf = ({
  techId,
  date,
  window,
}: Appointment): Appointment => ({ techId, date, window });

/** Its last appointment is spent, so even the lane that it is in would be a new booking. */
export const awaitsRebooking = ({ status, techId }: Job) =>
  status === 'NeedsParts' ||
  status === 'Canceled' ||
  (status === 'Requested' && techId !== null);

export const changesAnything = ({ job, to }: Move) =>
  !isSameLane(job, to) || awaitsRebooking(job);

/**
 * A status is sent only when the move starts the job afresh. Sent always, it would beat
 * an earlier "Completed" that is still on its way from a phone with no signal.
 */
export function moveIntent({ job, to, keepsOrder }: Move): Intent {
  const isInterrupted =
    isUnderWay(job) && (to.techId !== job.techId || to.date !== job.date);
  // With nobody to go, the parts are still what the job is waiting for.
  const stillNeedsParts =
    job.status === 'NeedsParts' &&
    !to.techId &&
    isSameLane({ ...job, techId: null }, to);
  const startsAfresh =
    isInterrupted || (awaitsRebooking(job) && !stillNeedsParts);
  return editJob.with({
    id: job.id,
    ...appointmentOf(to),
    ...(startsAfresh && { status: bookedStatus(to) }),
    ...(keepsOrder && { routeOrder: job.routeOrder }),
  });
}

/**
 * Puts a job back as it was. Work that was finished since then stays finished, and
 * the job of a deactivated person, who cannot be given it again, goes to the tray.
 */
export function undoIntent(rows: Rows, before: Job): Intent {
  const current = rows.find(Job, before.id) ?? before;
  const mayReturn = (userId: string) =>
    isOnCrew(current, userId) || !!rows.find(User, userId)?.active;
  const techId =
    before.techId && mayReturn(before.techId) ? before.techId : null;
  const followsTheMove = [before, current].every(
    job => job.status === bookedStatus(job),
  );
  const status =
    techId !== before.techId && isStillToDo(before)
      ? 'Requested'
      : before.status;
  return editJob.with({
    id: before.id,
    ...appointmentOf({ ...before, techId }),
    helperIds: before.helperIds.filter(mayReturn),
    routeOrder: before.routeOrder,
    ...(!followsTheMove && !isFinished(current) && { status }),
  });
}

export interface Overbooking {
  lane: Lane;
  /** How many jobs it would hold. */
  load: number;
}

/** The lanes that these moves would push over capacity, or further over. */
export function overbookings(
  rows: Rows,
  moves: readonly { job?: Job; to: Appointment }[],
): Overbooking[] {
  const arrivals = moves.filter(
    ({ job, to }) => !(job && takesRoom(job) && isSameLane(job, to)),
  );
  return Array.from(
    groupedBy(
      arrivals,
      ({ to }) => `${to.techId} ${to.date} ${to.window}`,
    ).values(),
  )
    .map(group => {
      const lane = group[0] && laneAt(rows, group[0].to);
      return lane && group.length > lane.room
        ? { lane, load: lane.jobs.length + group.length }
        : null;
    })
    .filter(isPresent);
}

export const jobsLeftIn = ({ AM, PM }: TechDay) =>
  [...AM.jobs, ...PM.jobs].filter(isStillToDo);

/**
 * Shares what is left of a person's day among the others. Each customer keeps their window,
 * nobody is overbooked, and what does not fit goes to the tray.
 */
export function shareOut(rows: Rows, day: TechDay, date: string): Move[] {
  const others = techDaysOf(bookingsOn(rows, date), date).filter(
    ({ user }) => user.id !== day.user.id,
  );
  return jobsLeftIn(day).map(job => {
    const { window } = job;
    const point = pointOf(rows.find(Address, job.addressId));
    const [taker] = sortedBy(
      others.filter(other => other[window].room > 0),
      other =>
        costOfLane(other[window], addedMiles(rows, other, window, point)),
    );
    if (taker) {
      taker[window].jobs.push(job);
      taker[window].room -= 1;
    }
    return { job, to: { techId: taker?.user.id ?? null, date, window } };
  });
}

/** Gives what is left of a person's day to one person, or the tray, on one date. */
export function handOver(
  rows: Rows,
  day: TechDay,
  { techId, date }: Omit<Appointment, 'window'>,
): Move[] {
  return jobsLeftIn(day).map(job => {
    const to = { techId, date, window: job.window };
    return { job, to, keepsOrder: laneAt(rows, to)?.jobs.length === 0 };
  });
}
