import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMs,
  addShift,
  instantAt,
  msPerHour,
  setCommissionRule,
  setOvertimeRule,
} from '@pilotlight/domain';

/** An instant on the clock of the test shops. */
export const inChicago = (day: string, time: string) =>
  instantAt(day, time, 'America/Chicago');

/** A finished shift, from 07:00 unless `start` says otherwise. */
export function shift(
  day: string,
  hours: number,
  { start = '07:00', ...values }: Record<string, any> = {},
) {
  const clockIn = inChicago(day, start);
  const clockOut = addMs(clockIn, Math.round(hours * msPerHour));
  return addShift.with({ id: randomUUID(), clockIn, clockOut, ...values });
}

/** One shift a day from the first, of each length in turn. A length of 0 is a day off. */
export const shiftsFrom = (
  first: string,
  lengths: number[],
  values: object = {},
) =>
  lengths.flatMap((hours, index) =>
    hours ? shift(addDays(first, index), hours, values) : [],
  );

export const overtimeRule = (values: object = {}) =>
  setOvertimeRule.with({
    id: randomUUID(),
    weeklyHours: 40,
    multiplier: 1.5,
    ...values,
  });

export const commissionRule = (pct: number, values: object = {}) =>
  setCommissionRule.with({
    id: randomUUID(),
    jobType: 'Repair',
    pct,
    ...values,
  });
