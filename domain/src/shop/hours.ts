import * as z from 'zod';
import { field } from '../core';

export const timeSpan = z
  .object({ from: field.clockTime, to: field.clockTime })
  .refine(span => span.from < span.to, {
    error: 'The end must be after the start.',
    path: ['to'],
  });
export type TimeSpan = z.infer<typeof timeSpan>;

/** Seven days from Sunday. A closed day is null. */
export const weekHours = z
  .array(timeSpan.nullable())
  .length(7, 'Give all seven days, from Sunday.');
export type WeekHours = z.infer<typeof weekHours>;

const workday = { from: '08:00', to: '17:00' };
export const usualHours: WeekHours = [
  null,
  workday,
  workday,
  workday,
  workday,
  workday,
  null,
];

function isWeekHours(json: string): boolean {
  try {
    return weekHours.safeParse(JSON.parse(json)).success;
  } catch {
    return false;
  }
}

export const weekHoursJson = field.line.refine(
  isWeekHours,
  'Expected seven days from Sunday, each null or like {"from":"08:00","to":"17:00"}.',
);
