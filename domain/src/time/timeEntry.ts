import * as z from 'zod';
import { can, type Actor } from '../access';
import {
  defineEntity,
  field,
  ownUnless,
  sortedBy,
  type RowOf,
  type Rows,
} from '../core';
import { daysOfPeriod } from '../dates';
import { User } from '../people';

/** Long enough for a clock that was left running over a holiday. */
export const longestShiftDays = 7;

export const shiftFields = {
  clockIn: field.instant,
  clockOut: field.instant.nullable(),
  /** Unpaid. */
  breakMinutes: field.count,
  approved: z.boolean(),
};

export const TimeEntry = defineEntity({
  name: 'timeEntry',
  noun: 'shift',
  schema: z.object({
    id: field.id,
    userId: field.id,
    ...shiftFields,
    /** Set while the person is on a break. */
    breakStartedAt: field.instant.nullable(),
    /** The shop's own day on which it began. All of it counts on that day. */
    day: field.day,
  }),
  links: { userId: User },
  reach: ownUnless('runPayroll'),
  settledOn: shift => (shift.clockOut ? shift.day : null),
  audited: true,
});
export type TimeEntry = RowOf<typeof TimeEntry>;

export const awaitsApproval = (shift: TimeEntry) =>
  shift.clockOut !== null && !shift.approved;

export const mayChangeShift = (
  actor: Actor,
  shift: Pick<TimeEntry, 'userId' | 'approved'>,
) => can(actor, 'manageShop') || (shift.userId === actor.id && !shift.approved);

/** Everyone's shifts that began on these days, earliest first. */
export const shiftsBetween = (rows: Rows, from: string, to: string) =>
  sortedBy(
    daysOfPeriod({ from, to }).flatMap(day =>
      rows.where(TimeEntry, 'day', day),
    ),
    shift => shift.clockIn,
  );
