import { sortedBy } from '../core';
import { msPerHour, msPerMinute } from '../dates';
import type { TimeEntry } from './timeEntry';

const longestLikelyHours = 16;

export const msBetween = (from: string, to: string) =>
  Math.max(0, Date.parse(to) - Date.parse(from));

/** A shift's length less its breaks. One that is still open counts up to `now`, or else not at all. */
export function workedMs(shift: TimeEntry, now = shift.clockIn): number {
  const end = shift.clockOut ?? shift.breakStartedAt ?? now;
  return Math.max(
    0,
    msBetween(shift.clockIn, end) - shift.breakMinutes * msPerMinute,
  );
}

/** Someone has probably forgotten to clock out. */
export const isOverlong = (shift: TimeEntry, now: string) =>
  msBetween(shift.clockIn, shift.clockOut ?? now) >
  longestLikelyHours * msPerHour;

export interface CountedShift extends TimeEntry {
  countedMs: number;
  overlaps: boolean;
}

/**
 * One person's shifts in order, each with the time that no earlier one has counted. Where two
 * overlap, the later one's break is taken to lie in the shared part, so it comes off only once.
 */
export function countShifts(
  shifts: readonly TimeEntry[],
  now?: string,
): CountedShift[] {
  let countedUntil = '';
  return sortedBy(
    shifts,
    shift => shift.clockIn,
    shift => shift.id,
  ).map(shift => {
    const end = shift.clockOut ?? now ?? shift.clockIn;
    const overlaps = shift.clockIn < countedUntil;
    const freshMs = msBetween(overlaps ? countedUntil : shift.clockIn, end);
    if (end > countedUntil) countedUntil = end;
    return {
      ...shift,
      overlaps,
      countedMs: Math.min(freshMs, workedMs(shift, now)),
    };
  });
}

/** `7 h 30 min` */
export function formatWorked(ms: number): string {
  const hours = Math.floor(ms / msPerHour);
  const minutes = Math.floor((ms % msPerHour) / msPerMinute);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
