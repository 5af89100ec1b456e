import * as z from 'zod';
import {
  conflict,
  defineRule,
  demand,
  field,
  forbidden,
  invalid,
  type Change,
} from '../core';
import { msPerHour, msPerMinute } from '../dates';
import { shopDay } from '../shop';
import {
  longestShiftDays,
  mayChangeShift,
  shiftFields,
  TimeEntry,
} from './timeEntry';
import { msBetween, workedMs } from './worked';

function demandChange(
  { actor }: Change,
  shift: Pick<TimeEntry, 'userId' | 'approved'>,
) {
  if (mayChangeShift(actor, shift)) return;
  throw forbidden(
    shift.userId === actor.id
      ? 'Only an owner can approve a shift, or change one that is approved.'
      : 'Only an owner can change someone else’s time.',
  );
}

function checkShift({ clockIn, clockOut, breakMinutes, approved }: TimeEntry) {
  if (clockOut === null) {
    if (approved)
      throw invalid('A shift can be approved once it has ended.', 'approved');
    return;
  }
  const lengthMs = msBetween(clockIn, clockOut);
  if (lengthMs === 0)
    throw invalid('A shift must end after it begins.', 'clockOut');
  if (lengthMs > longestShiftDays * 24 * msPerHour) {
    throw invalid(
      `A shift cannot last over ${longestShiftDays} days. Enter the time at which it really ended.`,
      'clockOut',
    );
  }
  if (breakMinutes * msPerMinute > lengthMs) {
    throw invalid('The break cannot be longer than the shift.', 'breakMinutes');
  }
}

const breakEndedAt = (
  { breakMinutes, breakStartedAt }: TimeEntry,
  at: string,
) => ({
  breakStartedAt: null,
  breakMinutes:
    breakMinutes +
    Math.floor(msBetween(breakStartedAt ?? at, at) / msPerMinute),
});

/** Clocks in, or logs a whole shift. One that overlaps another is kept, and the shared time counts once. */
export const addShift = defineRule({
  entity: TimeEntry,
  op: 'create',
  needs: 'signedIn',
  input: z.object({
    id: field.id,
    userId: field.id.optional(),
    clockIn: shiftFields.clockIn.optional(),
    clockOut: shiftFields.clockOut.default(null),
    breakMinutes: shiftFields.breakMinutes.default(0),
    approved: shiftFields.approved.default(false),
  }),
  describe: ({ clockOut }) => (clockOut ? 'Added a shift' : 'Clocked in'),
  apply(
    change,
    { userId = change.actor.id ?? undefined, clockIn = change.at, ...values },
  ) {
    if (!userId) throw invalid('Say whose shift it is.', 'userId');
    const shift = {
      ...values,
      userId,
      clockIn,
      breakStartedAt: null,
      day: shopDay(change, clockIn),
    };
    demandChange(change, shift);
    checkShift(change.insert(TimeEntry, shift));
  },
});

export const editShift = defineRule({
  entity: TimeEntry,
  op: 'update',
  needs: 'signedIn',
  input: field.changesTo({
    ...shiftFields,
    /** Starts or ends a break. */
    onBreak: z.boolean(),
    /** The time worked as the approver saw it, so that nobody approves hours unseen. */
    seenMs: z.int(),
  }),
  neverMerged: ['seenMs'],
  describe({ approved, onBreak, clockOut }) {
    if (approved) return 'Approved a shift';
    if (onBreak !== undefined)
      return onBreak ? 'Started a break' : 'Ended a break';
    return clockOut ? 'Clocked out' : 'Corrected a shift';
  },
  apply(change, { id, onBreak, seenMs, ...values }) {
    const before = change.get(TimeEntry, id);
    demandChange(change, before);
    if (values.approved) demand(change.actor, 'manageShop');
    if (seenMs !== undefined && seenMs !== workedMs(before)) {
      throw conflict(
        'That shift has changed since you saw it. Check it, and approve it again.',
      );
    }
    if (onBreak) {
      if (before.clockOut) {
        throw conflict('That shift has ended. Open it to add the break.');
      }
      change.patch(TimeEntry, id, {
        breakStartedAt: before.breakStartedAt ?? change.at,
      });
    }
    if (onBreak === false || values.clockOut) {
      change.patch(
        TimeEntry,
        id,
        breakEndedAt(before, values.clockOut ?? change.at),
      );
    }
    const day = values.clockIn && shopDay(change, values.clockIn);
    checkShift(change.patch(TimeEntry, id, { ...values, day }));
  },
});

export const approvalOf = (shift: TimeEntry) =>
  editShift.with({ id: shift.id, approved: true, seenMs: workedMs(shift) });

export const deleteShift = defineRule({
  entity: TimeEntry,
  op: 'delete',
  needs: 'signedIn',
  input: field.onlyId,
  apply(change, { id }) {
    demandChange(change, change.get(TimeEntry, id));
    change.remove(TimeEntry, id);
  },
});
