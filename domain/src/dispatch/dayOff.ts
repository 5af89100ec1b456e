import * as z from 'zod';
import {
  defineEntity,
  defineRule,
  field,
  ownUnless,
  sortedBy,
  type RowOf,
  type Rows,
} from '../core';
import { addDays, daysBetween, formatDate, isInPeriod } from '../dates';
import { isStillToDo, Job, jobFields } from '../jobs';
import { personName, User } from '../people';

/** It holds no reason: all who see the board see it, and illness is private. */
export const DayOff = defineEntity({
  name: 'dayOff',
  noun: 'day off',
  schema: z.object({
    id: field.id,
    userId: field.id,
    date: field.day,
    /** Null for the whole day. */
    window: jobFields.window.nullable(),
  }),
  links: { userId: User },
  reach: ownUnless('seeAllJobs'),
  settledOn: dayOff => dayOff.date,
  audited: true,
});
export type DayOff = RowOf<typeof DayOff>;

/** A person has one a day at most, so it replaces any other on that date. */
export const addDayOff = defineRule({
  entity: DayOff,
  op: 'create',
  needs: 'dispatch',
  input: z.object({
    id: field.id,
    userId: field.id,
    date: field.day,
    window: jobFields.window.nullable().default(null),
  }),
  describe: ({ userId, date }, rows) =>
    `${personName(rows, userId)} is off on ${formatDate(date, 'MMM D')}`,
  apply(change, input) {
    for (const other of change.where(DayOff, 'userId', input.userId)) {
      if (other.date === input.date) change.remove(DayOff, other.id);
    }
    change.insert(DayOff, input);
  },
});

export const removeDayOff = defineRule({
  entity: DayOff,
  op: 'delete',
  needs: 'dispatch',
  input: field.onlyId,
  describe: () => 'Removed a day off',
  apply(change, { id }) {
    // Two dispatchers may both remove it, and neither has done anything wrong.
    if (change.find(DayOff, id)) change.remove(DayOff, id);
  },
});

const mostDaysAtOnce = 92;

/** What the form takes. Each of its days becomes a row. */
export const timeOffInput = z
  .object({ from: field.day, to: field.day, part: z.enum(['day', 'AM', 'PM']) })
  .refine(({ from, to }) => from <= to, {
    error: 'The last day cannot be before the first.',
    path: ['to'],
  })
  .refine(({ from, to }) => daysBetween(from, to) < mostDaysAtOnce, {
    error: `Plan at most ${mostDaysAtOnce} days at a time.`,
    path: ['to'],
  });

/** The jobs that would need cover. */
export const jobsInTimeOff = (
  rows: Rows,
  userId: string,
  { part, ...days }: z.output<typeof timeOffInput>,
) =>
  rows
    .where(Job, 'techId', userId)
    .filter(
      job =>
        isStillToDo(job) &&
        isInPeriod(job.date, days) &&
        (part === 'day' || part === job.window),
    );

export interface SpellOff extends Pick<DayOff, 'window'> {
  from: string;
  to: string;
  days: DayOff[];
}

/** Joins one person's days off into unbroken spells, earliest first. */
export function spellsOff(daysOff: readonly DayOff[]): SpellOff[] {
  const spells: SpellOff[] = [];
  for (const day of sortedBy(daysOff, ({ date }) => date)) {
    const last = spells.at(-1);
    if (last?.window === day.window && addDays(last.to, 1) === day.date) {
      last.to = day.date;
      last.days.push(day);
    } else {
      spells.push({
        from: day.date,
        to: day.date,
        window: day.window,
        days: [day],
      });
    }
  }
  return spells;
}
