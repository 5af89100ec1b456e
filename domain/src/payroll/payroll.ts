import { centsIn } from '../amounts';
import {
  conflict,
  demand,
  groupedBy,
  sortedBy,
  sumOf,
  type Change,
  type Rows,
} from '../core';
import type { Period } from '../dates';
import { payOn, User, wageForm, type Pay } from '../people';
import { shopDay } from '../shop';
import { blockersOf, type PayrollBlocker } from './blockers';
import { PayCalendar, type PayrollPast } from './calendar';
import { commissionsFor } from './commission';
import { commissionOvertimeFor } from './commissionOvertime';
import { decimalHours, type Hours } from './hours';
import { PayPosting, PayrollRun, type Earning, type PayLine } from './run';
import { backPayFor, runsWithLateHours, wagesFor } from './wages';

export interface Payroll extends Period {
  status: PayrollRun['status'];
  finalizedAt: string | null;
  lines: PayLine[];
  blockers: PayrollBlocker[];
}

export const grossPayOf = (lines: readonly PayLine[]) =>
  sumOf(lines, line => line.grossCents);

/** Whether some of the person's hours earn nothing. */
export const lacksRate = ({ regularHours, regularCents, earnings }: PayLine) =>
  regularHours > 0 &&
  (regularCents === 0 ||
    earnings.some(({ kind, cents }) => kind === 'regular' && cents === 0));

function payLine(
  user: User,
  wage: Pay,
  hours: Hours[],
  earnings: Earning[],
): PayLine {
  const centsFor = (kind: Earning['kind']) =>
    centsIn(earnings.filter(earning => earning.kind === kind));
  return {
    userId: user.id,
    name: user.name,
    wage,
    regularHours: decimalHours(sumOf(hours, some => some.regularMs)),
    overtimeHours: decimalHours(sumOf(hours, some => some.overtimeMs)),
    regularCents: centsFor('regular'),
    overtimeCents: centsFor('overtime'),
    commissionCents: centsFor('commission'),
    commissionOvertimeCents: centsFor('commissionOvertime'),
    backPayCents: centsFor('backPay'),
    grossCents: centsIn(earnings),
    earnings,
  };
}

function reckon(calendar: PayCalendar, period: Period) {
  const { rows, terms, unpaid } = calendar;
  const people = terms.wages.map(wage => ({
    wage,
    worked: unpaid.flatMap(days => wagesFor(calendar, days, wage)),
  }));
  const commissions = commissionsFor(calendar);
  const steps = [
    ...people.flatMap(person => person.worked),
    ...runsWithLateHours(calendar).flatMap(run =>
      terms.wages.flatMap(wage => backPayFor(calendar, run, wage.id)),
    ),
    ...commissions,
    ...commissionOvertimeFor(
      calendar,
      commissions.flatMap(step => step.postings),
    ),
  ];
  const earnings = groupedBy(
    steps.flatMap(step => step.earnings),
    earning => earning.userId,
  );
  const lines = people.flatMap(({ wage, worked }) => {
    const user = rows.find(User, wage.id);
    const earned = earnings.get(wage.id);
    return user && (user.active || earned)
      ? payLine(
          user,
          wageForm.parse(payOn(wage, period.to)),
          worked,
          earned ?? [],
        )
      : [];
  });
  return {
    lines: sortedBy(
      lines,
      line => line.name.toLowerCase(),
      line => line.userId,
    ),
    postings: steps
      .flatMap(step => step.postings)
      .filter(posting => posting.cents !== 0),
  };
}

export const payrollOfRun = (run: PayrollRun): Payroll => ({
  from: run.periodStart,
  to: run.periodEnd,
  status: run.status,
  finalizedAt: run.finalizedAt,
  lines: JSON.parse(run.linesJson) as PayLine[],
  blockers: [],
});

/** The final run of exactly these days, or else what a run of them would pay now. */
export function previewPayroll(
  rows: Rows,
  period: Period,
  past: PayrollPast,
  now: string,
): Payroll {
  const same = past.runs.find(
    ({ from, to }) => from === period.from && to === period.to,
  );
  const run = rows.find(PayrollRun, same?.runId);
  if (run) return payrollOfRun(run);
  const calendar = new PayCalendar(rows, period, past);
  const { lines } = reckon(calendar, period);
  return {
    ...period,
    status: 'Draft',
    finalizedAt: null,
    lines,
    blockers: blockersOf(calendar, period, lines, shopDay(rows, now)),
  };
}

/** Given the `grossCents` that the person saw, it refuses to make any other total final. */
export function finalizePayroll(
  change: Change,
  {
    id = change.idFor('run'),
    grossCents,
    ...period
  }: Period & { id?: string; grossCents?: number },
  past: PayrollPast,
): PayrollRun {
  demand(change.actor, 'runPayroll');
  const calendar = new PayCalendar(change, period, past);
  const { lines, postings } = reckon(calendar, period);
  const blockers = blockersOf(
    calendar,
    period,
    lines,
    shopDay(change, change.arrivedAt),
  );
  if (blockers.length > 0)
    throw conflict(blockers.map(blocker => blocker.message).join(' '));
  if (grossCents !== undefined && grossCents !== grossPayOf(lines)) {
    throw conflict(
      'The figures have changed since you saw them. Check them, and finalize again.',
    );
  }

  const run = change.upsert(PayrollRun, {
    id,
    periodStart: period.from,
    periodEnd: period.to,
    status: 'Final',
    linesJson: JSON.stringify(lines),
    terms: calendar.terms,
    finalizedAt: change.arrivedAt,
  });
  postings.forEach((posting, index) =>
    change.insert(PayPosting, {
      ...posting,
      id: change.idFor(`posting/${index}`),
      runId: run.id,
    }),
  );
  return run;
}
