import * as z from 'zod';
import { field } from '../core';
import {
  addDays,
  addMonths,
  daysBetween,
  daysFrom,
  startOfMonth,
  startOfWeek,
} from './days';

/** Both days are included. */
export interface Period {
  from: string;
  to: string;
}

export const longestPeriodDays = 366;

export const periodLength = ({ from, to }: Period) => daysBetween(from, to) + 1;

export const periodInput = z
  .object({ from: field.day, to: field.day })
  .refine(
    period =>
      period.from <= period.to && periodLength(period) <= longestPeriodDays,
    {
      path: ['to'],
      error: `Choose from 1 to ${longestPeriodDays} days.`,
    },
  );

export const daysOfPeriod = (period: Period) =>
  daysFrom(period.from, periodLength(period));

export const isInPeriod = (day: string, { from, to }: Period) =>
  from <= day && day <= to;

export const periodsOverlap = (first: Period, second: Period) =>
  first.from <= second.to && second.from <= first.to;

export function weekAround(day: string, firstWeekday = 0): Period {
  const from = startOfWeek(day, firstWeekday);
  return { from, to: addDays(from, 6) };
}

export function monthAround(day: string): Period {
  const from = startOfMonth(day);
  return { from, to: addDays(addMonths(from, 1), -1) };
}
