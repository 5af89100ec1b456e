import { groupedBy, sumOf, type Rows } from '../core';
import {
  addDays,
  daysOfPeriod,
  msPerHour,
  startOfWeek,
  weekdayOf,
  type Period,
} from '../dates';
import { payOn, type Pay, type Wage } from '../people';
import { countShifts, longestShiftDays, shiftsBetween } from '../time';
import type { OvertimeTerms } from './overtimeRule';

export interface Hours {
  regularMs: number;
  overtimeMs: number;
}

/** For showing. Pay is worked out from the milliseconds. */
export const decimalHours = (ms: number) => Number((ms / msPerHour).toFixed(4));

/** A rule's multiplier as a whole number, so that sums with it are exact. */
export const multiplierPct = ({ multiplier }: OvertimeTerms) =>
  BigInt(Math.round(multiplier * 100));

export const isExempt = (pay: Pay) =>
  pay.payType !== 'hourly' && pay.overtimeExempt;

const limitMs = (limit: number | null) =>
  limit === null ? Infinity : Math.round(limit * msPerHour);

/**
 * Splits a person's finished time. It reads from the start of the workweek, even when that lies
 * before the period. Hours past the daily limit do not count toward the weekly one.
 */
export function hoursIn(
  rows: Rows,
  period: Period,
  wage: Wage,
  terms: OvertimeTerms,
): Hours {
  const from = startOfWeek(period.from, terms.weekStartsOn);
  // A shift from before the week can run into it, and overlap one of its own.
  const shifts = shiftsBetween(
    rows,
    addDays(from, -longestShiftDays),
    period.to,
  );
  const byDay = groupedBy(
    countShifts(shifts.filter(shift => shift.userId === wage.id)),
    shift => shift.day,
  );

  const hours = { regularMs: 0, overtimeMs: 0 };
  let leftInWeekMs = 0;
  for (const day of daysOfPeriod({ from, to: period.to })) {
    if (weekdayOf(day) === terms.weekStartsOn)
      leftInWeekMs = limitMs(terms.weeklyHours);
    const dayMs = sumOf(byDay.get(day) ?? [], shift => shift.countedMs);
    const regularMs = isExempt(payOn(wage, day))
      ? dayMs
      : Math.min(dayMs, limitMs(terms.dailyHours), leftInWeekMs);
    leftInWeekMs = Math.max(0, leftInWeekMs - regularMs);
    if (day < period.from) continue;
    hours.regularMs += regularMs;
    hours.overtimeMs += dayMs - regularMs;
  }
  return hours;
}
