import { sortedBy, sumOf, type Rows } from '../core';
import { Job, laneOrder, type Appointment } from '../jobs';
import { User } from '../people';
import { DayOff } from './dayOff';
import { isSameLane, isSameWindow, type DayWindow } from './windows';

type Booked = Appointment & Pick<Job, 'status'>;

/** All that room depends on. The lists may cover any number of days. */
export interface Bookings<J extends Booked = Booked> {
  users: readonly User[];
  daysOff: readonly DayOff[];
  jobs: readonly J[];
}

export const bookingsOn = (rows: Rows, date: string): Bookings<Job> => ({
  users: rows.all(User),
  daysOff: rows.where(DayOff, 'date', date),
  jobs: rows.where(Job, 'date', date),
});

export const absenceLabels = {
  deactivated: 'Deactivated',
  dayOff: 'Off',
  noCapacity: 'Not working',
} as const;
export type Absence = keyof typeof absenceLabels;

/** Why a person takes no jobs in a window, or null when they do. */
export function absenceOf(
  user: User,
  { date, window }: DayWindow,
  daysOff: readonly DayOff[],
): Absence | null {
  if (!user.active) return 'deactivated';
  const isOff = daysOff.some(
    off =>
      off.userId === user.id &&
      off.date === date &&
      (off.window ?? window) === window,
  );
  if (isOff) return 'dayOff';
  return user[`capacity${window}`] === 0 ? 'noCapacity' : null;
}

export const takesJobs = (user: User) =>
  user.active && user.capacityAM + user.capacityPM > 0;

export const takesRoom = (job: Pick<Job, 'status'>) =>
  job.status !== 'Canceled';

export const laneCapacity = (
  user: User,
  when: DayWindow,
  daysOff: readonly DayOff[],
) => (absenceOf(user, when, daysOff) ? 0 : user[`capacity${when.window}`]);

export const windowCapacity = (
  { users, daysOff }: Omit<Bookings, 'jobs'>,
  when: DayWindow,
) => sumOf(users, user => laneCapacity(user, when, daysOff));

/** How many more jobs the whole shop can take. Unassigned jobs use room too. */
export function windowRoom(bookings: Bookings, when: DayWindow): number {
  const booked = bookings.jobs.filter(
    job => takesRoom(job) && isSameWindow(job, when),
  );
  return Math.max(0, windowCapacity(bookings, when) - booked.length);
}

const jobsInLane = <J extends Booked>(jobs: readonly J[], lane: Appointment) =>
  jobs.filter(job => takesRoom(job) && isSameLane(job, lane));

/** One person's half of one day. */
export interface Lane extends DayWindow {
  techId: string;
  techName: string;
  capacity: number;
  absence: Absence | null;
  /** In driving order. */
  jobs: Job[];
  /** Below zero when the lane is over capacity. */
  room: number;
}

export function laneOf(
  { daysOff, jobs }: Bookings<Job>,
  user: User,
  { date, window }: DayWindow,
): Lane {
  const lane = { techId: user.id, date, window };
  const booked = jobsInLane(jobs, lane);
  const capacity = laneCapacity(user, lane, daysOff);
  return {
    ...lane,
    techName: user.name,
    capacity,
    absence: absenceOf(user, lane, daysOff),
    jobs: sortedBy(booked, ...laneOrder),
    room: capacity - booked.length,
  };
}

/** One person's column on the board. */
export interface TechDay {
  user: User;
  AM: Lane;
  PM: Lane;
}

export const techDayOf = (
  bookings: Bookings<Job>,
  user: User,
  date: string,
): TechDay => ({
  user,
  AM: laneOf(bookings, user, { date, window: 'AM' }),
  PM: laneOf(bookings, user, { date, window: 'PM' }),
});

/** By name: everyone who takes jobs, and anyone else who has one that day. */
export function techDaysOf(bookings: Bookings<Job>, date: string): TechDay[] {
  return sortedBy(
    bookings.users,
    user => user.name.toLowerCase(),
    user => user.id,
  )
    .map(user => techDayOf(bookings, user, date))
    .filter(
      ({ user, AM, PM }) =>
        takesJobs(user) || AM.jobs.length + PM.jobs.length > 0,
    );
}

/** Null for the tray. */
export function laneAt(rows: Rows, appointment: Appointment): Lane | null {
  const user = rows.find(User, appointment.techId);
  return user
    ? laneOf(bookingsOn(rows, appointment.date), user, appointment)
    : null;
}

/** `2 free`, `Full`, `1 over` or `Off` */
export function formatRoom({
  room,
  absence,
}: Pick<Lane, 'room' | 'absence'>): string {
  if (absence) return absenceLabels[absence];
  if (room === 0) return 'Full';
  return room > 0 ? `${room} free` : `${-room} over`;
}
