import isEqual from 'fast-deep-equal';
import { centsIn, formatMoney, percentOf } from '../amounts';
import {
  distinct,
  groupedBy,
  sortedBy,
  valueOf,
  type RowChange,
  type Rows,
} from '../core';
import { daysOfPeriod, formatDate, startOfWeek } from '../dates';
import { Document, documentNumber } from '../invoices';
import { Job, Visit } from '../jobs';
import { payOn, type Pay } from '../people';
import type { PayCalendar } from './calendar';
import { isRuleFor } from './commissionRule';
import { laborMoves, type LaborMove } from './laborMoves';
import { billsOn, jobIdsPaidOn } from './paidLabor';
import { PayPosting, type Earning, type Posting, type Reckoning } from './run';
import { commissionShares } from './shares';

export const isOnCommission = (pay: Pay) =>
  pay.payType === 'salaryPlusCommission' ||
  (pay.payType === 'hourly' && pay.earnsCommission);

const lastDayWorked = (rows: Rows, job: Job) =>
  rows
    .where(Visit, 'jobId', job.id)
    .filter(visit => visit.outcome === 'completed')
    .map(visit => visit.date)
    .sort()
    .at(-1) ?? job.date;

function earnedBy(
  calendar: PayCalendar,
  job: Job,
  { laborBefore, laborAfter, pricedOn, isFinal }: LaborMove,
) {
  const rule = calendar
    .termsOn(pricedOn)
    .commission.find(isRuleFor(job.jobType));
  const leadId = job.techId;
  if (!rule || !leadId) return [];
  function earns(userId: string) {
    const wage = calendar.wageOn(pricedOn, userId);
    return wage && isOnCommission(payOn(wage, pricedOn));
  }
  const helperIds = job.helperIds
    .filter(id => id !== leadId && earns(id))
    .sort();
  const pct = job.isRecall ? rule.recallPct : rule.pct;
  const sharesOf = (laborCents: number) =>
    commissionShares(
      percentOf(laborCents, pct),
      rule.helperSharePct,
      leadId,
      helperIds,
    );

  // A difference of running totals, so that part payments add up to exactly what one payment earns.
  const before = sharesOf(laborBefore);
  const labor = `${formatMoney(Math.abs(laborAfter - laborBefore))} labor ${laborAfter < laborBefore ? 'refunded' : 'paid'}`;
  return sharesOf(laborAfter)
    .map(({ userId, cents, note }, index) => ({
      userId,
      cents: cents - (before[index]?.cents ?? 0),
      detail: `${pct}% of ${labor}${note}`,
      isFinal,
    }))
    .filter(share => earns(share.userId));
}

function commissionOn(calendar: PayCalendar, jobId: string): Reckoning[] {
  const { rows } = calendar;
  const invoices = rows
    .where(Document, 'jobId', jobId)
    .filter(document => document.kind === 'invoice');
  const bills = billsOn(rows, invoices);
  const paid = rows.where(PayPosting, 'jobId', jobId);
  const job = rows.find(Job, jobId);
  if (!job) return [];

  const due = laborMoves(calendar, bills).flatMap(move =>
    earnedBy(calendar, job, move),
  );
  const doneOn = lastDayWorked(rows, job);
  if (due.length + paid.length === 0) return [];

  const fresh = due
    .filter(share => !share.isFinal)
    .map(({ userId, cents, detail }) => ({
      userId,
      cents,
      detail,
      late: false,
    }));
  const corrections = distinct(
    [...due, ...paid].map(share => share.userId),
  ).map(userId => {
    const dueCents = centsIn(
      due.filter(share => share.isFinal && share.userId === userId),
    );
    const paidCents = centsIn(paid.filter(share => share.userId === userId));
    const detail = `The commission is now ${formatMoney(dueCents)}, less ${formatMoney(paidCents)} already paid`;
    return { userId, cents: dueCents - paidCents, detail, late: true };
  });
  const numbers = sortedBy(invoices, invoice => invoice.number ?? 0).map(
    documentNumber,
  );
  const label = `${job.jobType}${job.isRecall ? ' recall' : ''} on ${formatDate(doneOn, 'MMM D')}, ${numbers.join(', ')}`;

  // Posting all that is due against all that was paid also follows a job that has moved to another week.
  const week = startOfWeek(
    doneOn,
    calendar.termsOn(doneOn).overtime.weekStartsOn,
  );
  const postings = [
    ...due.map(({ userId, cents }) => ({ userId, day: week, cents })),
    ...paid.map(({ userId, day, cents }) => ({ userId, day, cents: -cents })),
  ].map((amount): Posting => ({ ...amount, kind: 'commission', jobId }));

  return [
    {
      earnings: [...fresh, ...corrections]
        .filter(earning => earning.cents !== 0)
        .map((earning): Earning => ({ ...earning, kind: 'commission', label })),
      postings: netByWeek(postings),
    },
  ];
}

/** One posting for each person and workweek. */
export function netByWeek(postings: readonly Posting[]): Posting[] {
  const weeks = groupedBy(postings, ({ userId, day }) => `${day} ${userId}`);
  return Array.from(weeks.values()).flatMap(week =>
    week[0] ? { ...week[0], cents: centsIn(week) } : [],
  );
}

/** Commission goes on the run of the day on which the money came in or went back. */
export function commissionsFor(calendar: PayCalendar): Reckoning[] {
  const jobIds = calendar.unpaid
    .flatMap(daysOfPeriod)
    .flatMap(day => jobIdsPaidOn(calendar.rows, day).sort());
  return distinct([...jobIds, ...calendar.past.lateJobIds]).flatMap(jobId =>
    commissionOn(calendar, jobId),
  );
}

const decidingFields: (keyof Job)[] = [
  'techId',
  'helperIds',
  'jobType',
  'isRecall',
  'date',
  'status',
];

/** Whether a change to a job may alter who earns what on it. */
export const bearsOnCommission = ({ before, after }: RowChange) =>
  before &&
  after &&
  decidingFields.some(
    name => !isEqual(valueOf(before, name), valueOf(after, name)),
  );
