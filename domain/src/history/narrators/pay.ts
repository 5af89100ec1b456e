import {
  CommissionRule,
  OvertimeRule,
  payFrequencyLabels,
  PayrollRun,
} from '../../payroll';
import { personName } from '../../people';
import { formatDate, formatPeriod, weekdayName } from '../../dates';
import { TimeEntry } from '../../time';
import { narrate, type Happening, type Narrator } from '../narrator';

function shiftDeed({
  action,
  userId,
  row,
  before,
  after,
  name,
}: Happening<TimeEntry>) {
  if (action === 'added')
    return !after.clockOut && userId === row.userId && 'clocked in';
  if (after.approved) return `approved ${name}`;
  return (
    action === 'changed' &&
    before.clockOut === null &&
    userId === row.userId &&
    'clocked out'
  );
}

export const payNarrators: Narrator[] = [
  narrate(TimeEntry, {
    kind: 'pay',
    name: ({ userId, day }, rows) =>
      `${personName(rows, userId)}’s shift of ${formatDate(day, 'MMM D')}`,
    deed: shiftDeed,
    untold: ['breakStartedAt', 'day'],
    essentials: ['clockIn', 'clockOut'],
    labels: { clockIn: 'In', clockOut: 'Out' },
  }),
  narrate(OvertimeRule, {
    kind: 'pay',
    name: () => 'the overtime rule',
    spell: ({ weekStartsOn, payFrequency }) => ({
      weekStartsOn: weekStartsOn !== undefined && weekdayName(weekStartsOn),
      payFrequency: payFrequency && payFrequencyLabels[payFrequency],
    }),
  }),
  narrate(CommissionRule, {
    kind: 'pay',
    name: ({ jobType }) => `the commission for “${jobType}”`,
    essentials: ['pct', 'recallPct', 'helperSharePct'],
    labels: { pct: 'Rate', recallPct: 'On recalls' },
  }),
  narrate(PayrollRun, {
    kind: 'pay',
    name: ({ periodStart: from, periodEnd: to }) =>
      `the payroll for ${formatPeriod({ from, to })}`,
    deed: ({ after, name }) => after.status === 'Final' && `finalized ${name}`,
    untold: ['linesJson', 'terms', 'status', 'finalizedAt'],
    essentials: [],
  }),
];
