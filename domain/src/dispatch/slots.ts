import { sortedBy, type Rows } from '../core';
import { addMs, daysFrom, localDay, msPerHour } from '../dates';
import {
  arrivalWindows,
  isFinished,
  type ArrivalWindow,
  type Job,
} from '../jobs';
import type { Point } from '../route';
import { shopOf } from '../shop';
import { factLine } from '../words';
import { bookingsOn, techDaysOf, type Lane, type TechDay } from './capacity';
import { addedMiles, costOfLane } from './detour';
import { awaitsRebooking } from './moves';
import {
  isSameLane,
  isSameWindow,
  isWindowOpen,
  isWindowPast,
  type DayWindow,
} from './windows';

export interface SlotSearch {
  now: string;
  /** Where the job is, if that is known. */
  point: Point | null;
  /** The job, when it is being moved. Its own lane is never suggested. */
  job?: Job;
  /** Who has been there before, as for a recall. For a return visit it is the job's own technician. */
  knownTo?: string | null;
}

export interface SuggestedSlot extends DayWindow {
  techId: string;
  techName: string;
  addedMiles: number | null;
  /** `Adds 1.2 mi of driving · 3 of 4 free` */
  reason: string;
}

const mostSlots = 3;
const mostDaysAhead = 60;
/** Nobody can be promised for a window that is about to end. */
const leadTimeMs = msPerHour;
/** The extra driving that is worth it to come one window sooner. */
const waitMiles = 2;
/** The extra driving that is worth it to send back the person who found the fault. */
const samePersonMiles = 10;

function reasonFor({ room, capacity }: Lane, miles: number | null): string {
  const free = `${room} of ${capacity} free`;
  if (miles === null) return `Has room: ${free}`;
  return miles < 0.05
    ? `No extra driving · ${free}`
    : `Adds ${miles.toFixed(1)} mi of driving · ${free}`;
}

function bestLane(
  rows: Rows,
  days: TechDay[],
  window: ArrivalWindow,
  { point, job, knownTo }: SlotSearch,
) {
  const options = days
    .filter(
      day => day[window].room > 0 && !(job && isSameLane(job, day[window])),
    )
    .map(day => {
      const miles = addedMiles(rows, day, window, point);
      const lane = day[window];
      const handover = knownTo && knownTo !== lane.techId ? samePersonMiles : 0;
      return { lane, miles, cost: costOfLane(lane, miles) + handover };
    });
  return sortedBy(options, option => option.cost)[0];
}

/**
 * The best three appointments, each in a different window so that a caller has a real choice.
 * A job that is still expected keeps its window if anyone has room, and never comes earlier.
 */
export function suggestSlots(rows: Rows, search: SlotSearch): SuggestedSlot[] {
  const { now, job } = search;
  const knownTo = job?.status === 'NeedsParts' ? job.techId : search.knownTo;
  const shop = shopOf(rows);
  const today = localDay(now, shop.timezone);
  const soonest = addMs(now, leadTimeMs);
  const expected =
    job && !isFinished(job) && !awaitsRebooking(job) && job.date >= today
      ? job
      : undefined;
  const found: { lane: Lane; miles: number | null; cost: number }[] = [];
  let wait = 0;

  for (const date of daysFrom(expected?.date ?? today, mostDaysAhead)) {
    if (found.filter(({ cost }) => cost <= wait).length >= mostSlots) break;
    const bookings = bookingsOn(rows, date);
    const others = bookings.jobs.filter(other => other.id !== job?.id);
    const days = techDaysOf({ ...bookings, jobs: others }, date);
    for (const window of arrivalWindows) {
      const when = { date, window };
      if (!isWindowOpen(shop, when) || isWindowPast(shop, when, soonest))
        continue;
      const best = bestLane(rows, days, window, { ...search, knownTo });
      const isExpected = expected && isSameWindow(expected, when);
      if (best)
        found.push({ ...best, cost: isExpected ? -1 : best.cost + wait });
      wait += waitMiles;
    }
  }

  return sortedBy(found, slot => slot.cost)
    .slice(0, mostSlots)
    .map(({ lane, miles }) => ({
      techId: lane.techId,
      techName: lane.techName,
      date: lane.date,
      window: lane.window,
      addedMiles: miles,
      reason: factLine(
        lane.techId === knownTo && 'Was there before',
        reasonFor(lane, miles),
      ),
    }));
}
