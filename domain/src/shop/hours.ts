import * as z from 'zod';
import { field } from '../core';

export const timeSpan = z
  .object({ from: field.clockTime, to: field.clockTime })
  .refine(span => span.from < span.to, {
    error: 'The end must be after the start.',
    path: ['to'],
  });
export type TimeSpan = z.infer<typeof timeSpan>;

const sevenDays = 'Give all seven days, from Sunday.';

/** Seven days from Sunday. A closed day is null. */
export const weekHours = field.listUpTo(
  7,
  z.array(timeSpan.nullable()).min(7, sevenDays),
  sevenDays,
);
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
