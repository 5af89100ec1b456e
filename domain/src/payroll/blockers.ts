import { distinct, sortedBy } from '../core';
import { formatPeriod, periodLength, type Period } from '../dates';
import { personName } from '../people';
import { awaitsApproval, shiftsBetween, type TimeEntry } from '../time';
import { countOf } from '../words';
import type { PayCalendar } from './calendar';
import type { PayLine } from './run';
import { runsWithLateHours } from './wages';

const longestRunDays = 62;
const mostNamed = 3;

/** A reason why a period cannot be finalized, with the days on which to look for it. */
export interface PayrollBlocker extends Period {
  reason:
    | 'openShifts'
    | 'unapprovedShifts'
    | 'overlap'
    | 'tooLong'
    | 'notBegun'
    | 'nothingToPay';
  message: string;
}

function timeBlockers(calendar: PayCalendar): PayrollBlocker[] {
  const { rows } = calendar;
  const shifts = sortedBy<Period>(
    [...calendar.unpaid, ...runsWithLateHours(calendar)],
    days => days.from,
  ).flatMap(({ from, to }) => shiftsBetween(rows, from, to));
  function blocker(
    reason: PayrollBlocker['reason'],
    state: string,
    found: TimeEntry[],
  ) {
    const [first, last] = [found[0], found.at(-1)];
    if (!first || !last) return [];
    const names = distinct(found.map(shift => personName(rows, shift.userId)));
    const who =
      names.length > mostNamed ? `${names.length} people` : names.join(', ');
    const message = `${countOf(found.length, 'shift')} ${state}: ${who}.`;
    return [{ reason, message, from: first.day, to: last.day }];
  }
  return [
    ...blocker(
      'openShifts',
      'still on the clock',
      shifts.filter(shift => !shift.clockOut),
    ),
    ...blocker(
      'unapprovedShifts',
      'not yet approved',
      shifts.filter(awaitsApproval),
    ),
  ];
}

export function blockersOf(
  calendar: PayCalendar,
  period: Period,
  lines: readonly PayLine[],
  today: string,
): PayrollBlocker[] {
  const blockers = timeBlockers(calendar);
  const run = calendar.overlapped.at(-1);
  if (run) {
    blockers.push({
      reason: 'overlap',
      message: `These days overlap the final run of ${formatPeriod(run, today)}. Days already paid are left out of the figures.`,
      from: run.from,
      to: run.to,
    });
  }
  if (periodLength(period) > longestRunDays) {
    blockers.push({
      reason: 'tooLong',
      message: `One run covers at most ${longestRunDays} days.`,
      ...period,
    });
  }
  if (period.from > today) {
    blockers.push({
      reason: 'notBegun',
      message: 'This period has not begun.',
      ...period,
    });
  }
  if (blockers.length === 0 && lines.every(line => line.grossCents === 0)) {
    blockers.push({
      reason: 'nothingToPay',
      message: 'Nobody has any pay for these days.',
      ...period,
    });
  }
  return blockers;
}
