import * as z from 'zod';
import { field, workingSetDays } from '../core';
import {
  addDays,
  addMonths,
  daysBetween,
  startOfMonth,
  startOfWeek,
} from '../dates';

const longestDays = 366;

/** Both days are included. */
export const takingsPeriod = z
  .object({ from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < longestDays, {
    path: ['to'],
    error: `Choose from 1 to ${longestDays} days.`,
  });
export type TakingsPeriod = z.output<typeof takingsPeriod>;

export type TakingsSpan = 'day' | 'week' | 'month';

export function takingsPeriodAround(
  day: string,
  span: TakingsSpan,
): TakingsPeriod {
  if (span === 'day') return { from: day, to: day };
  const from = span === 'week' ? startOfWeek(day) : startOfMonth(day);
  return {
    from,
    to: span === 'week' ? addDays(from, 6) : addDays(addMonths(from, 1), -1),
  };
}

/** Whether a device holds every taking of the period. */
export const isOnDevice = ({ from }: TakingsPeriod, today: string) =>
  daysBetween(from, today) <= workingSetDays;
