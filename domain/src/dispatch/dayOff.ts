import * as z from 'zod';
import {
  defineEntity,
  defineRule,
  field,
  ownUnless,
  type RowOf,
} from '../core';
import { formatDate } from '../dates';
import { jobFields } from '../jobs';
import { User } from '../people';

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
    `${rows.find(User, userId)?.name ?? 'Someone'} is off on ${formatDate(date, 'MMM D')}`,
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
