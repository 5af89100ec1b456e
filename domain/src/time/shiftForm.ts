import * as z from 'zod';
import { field } from '../core';
import { addDays, instantAt, localDay, localTime } from '../dates';
import { shiftFields, type TimeEntry } from './timeEntry';

const typedShift = z.object({
  userId: z.string('Choose a person.'),
  day: field.day,
  start: field.clockTime,
  end: field.clockTime.nullable(),
  breakMinutes: shiftFields.breakMinutes
    .nullable()
    .transform(minutes => minutes ?? 0),
});

/** Only a shift that is still running may be left with no end. */
export const shiftForm = (shift?: TimeEntry) =>
  typedShift.refine(({ end }) => end !== null || shift?.clockOut === null, {
    error: 'Enter a time.',
    path: ['end'],
  });

/** An end before the start is on the next day. A time that was left alone keeps its seconds. */
export function shiftTimes(
  { day, start, end }: z.output<typeof typedShift>,
  timezone: string,
  shift?: TimeEntry,
) {
  const instant = (date: string, time: string, was?: string | null) =>
    was && localDay(was, timezone) === date && localTime(was, timezone) === time
      ? was
      : instantAt(date, time, timezone);
  return {
    clockIn: instant(day, start, shift?.clockIn),
    clockOut:
      end && instant(end < start ? addDays(day, 1) : day, end, shift?.clockOut),
  };
}
