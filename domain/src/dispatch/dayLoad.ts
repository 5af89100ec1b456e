import { type Rows } from '../core';
import { isFinished, type ArrivalWindow } from '../jobs';
import {
  bookingsOn,
  laneCapacity,
  takesRoom,
  windowCapacity,
} from './capacity';

export interface WindowLoad {
  booked: number;
  capacity: number;
  unassigned: number;
  /** How many lanes hold more than they should. */
  lanesOver: number;
}

export const isOverCapacity = ({ booked, capacity, lanesOver }: WindowLoad) =>
  lanesOver > 0 || (capacity > 0 && booked > capacity);

export type DayLoad = Record<ArrivalWindow, WindowLoad>;

/** What the server says of a day that devices no longer hold. */
export type DayCount = { date: string } & Record<ArrivalWindow, number>;

export function dayLoadOf(rows: Rows, date: string): DayLoad {
  const bookings = bookingsOn(rows, date);
  const loadIn = (window: ArrivalWindow): WindowLoad => {
    const when = { date, window };
    const jobs = bookings.jobs.filter(
      job => job.window === window && takesRoom(job),
    );
    return {
      booked: jobs.length,
      capacity: windowCapacity(bookings, when),
      unassigned: jobs.filter(job => !job.techId && !isFinished(job)).length,
      lanesOver: bookings.users.filter(
        user =>
          jobs.filter(job => job.techId === user.id).length >
          laneCapacity(user, when, bookings.daysOff),
      ).length,
    };
  };
  return { AM: loadIn('AM'), PM: loadIn('PM') };
}
