import * as z from 'zod';
import {
  checked,
  conflict,
  defineRule,
  field,
  sortedBy,
  invalid,
  whenChanged,
  type Change,
  type Rows,
} from '../core';
import { finalizePayroll } from './payroll';
import { formatDate, periodInput, type Period } from '../dates';
import { Wage } from '../people';
import { LateChange, PayrollRun, presentTerms, runStatus } from './run';

/** Makes the run that follows all the final ones, and pays what has changed since those. */
export function closePayPeriod(
  change: Change,
  terms: Period & { id?: string; grossCents?: number },
): PayrollRun {
  const late = change.all(LateChange);
  for (const { id } of late) change.remove(LateChange, id);
  return finalizePayroll(change, terms, {
    runs: sortedBy(
      change.where(PayrollRun, 'status', 'Final'),
      run => run.periodEnd,
    ).map(run => ({
      runId: run.id,
      from: run.periodStart,
      to: run.periodEnd,
    })),
    lateDays: late.flatMap(({ day }) => day ?? []).sort(),
    lateJobIds: late.flatMap(({ jobId }) => jobId ?? []).sort(),
  });
}

function draftRun(change: Change, id: string): PayrollRun {
  const run = change.get(PayrollRun, id);
  if (run.status === 'Final') throw conflict('A final run never changes.');
  return run;
}

export const startPayrollRun = defineRule({
  entity: PayrollRun,
  op: 'create',
  needs: 'runPayroll',
  input: z.object({
    id: field.id,
    periodStart: field.day,
    periodEnd: field.day,
    status: runStatus.default('Draft'),
  }),
  apply(change, run) {
    const period = checked(periodInput, {
      from: run.periodStart,
      to: run.periodEnd,
    });
    change.insert(PayrollRun, {
      ...run,
      status: 'Draft',
      linesJson: '[]',
      terms: presentTerms(change),
      finalizedAt: null,
    });
    if (run.status === 'Final')
      closePayPeriod(change, { ...period, id: run.id });
  },
});

export const finalizePayrollRun = defineRule({
  entity: PayrollRun,
  op: 'update',
  needs: 'runPayroll',
  input: z.object({
    id: field.id,
    status: z.literal('Final', 'A run can only go from Draft to Final.'),
  }),
  neverMerged: ['status'],
  apply(change, { id }) {
    const { periodStart: from, periodEnd: to } = draftRun(change, id);
    closePayPeriod(change, { id, from, to });
  },
});

export const deletePayrollRun = defineRule({
  entity: PayrollRun,
  op: 'delete',
  needs: 'runPayroll',
  input: field.onlyId,
  apply: (change, { id }) => change.remove(PayrollRun, draftRun(change, id).id),
});

export const lastPaidDay = (rows: Rows) =>
  rows
    .where(PayrollRun, 'status', 'Final')
    .map(run => run.periodEnd)
    .sort()
    .at(-1);

/** A final run is not priced again, so pay that started within it would never be paid in full. */
export const payStartsAfterFinalRuns = whenChanged(
  Wage,
  (change, before, after) => {
    const day = after?.payStartsOn;
    if (!day || day === before?.payStartsOn) return;
    const paidThrough = lastPaidDay(change);
    if (paidThrough && day <= paidThrough) {
      throw invalid(
        `Payroll is final through ${formatDate(paidThrough)}. Choose a later day.`,
        'payStartsOn',
      );
    }
  },
);
