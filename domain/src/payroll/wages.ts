import { centsIn, divideRounded, formatMoney, shareOf } from '../amounts';
import { sumOf, type Rows } from '../core';
import {
  addDays,
  formatPeriod,
  msPerHour,
  periodsOverlap,
  type Period,
} from '../dates';
import { User, type Pay, type Wage } from '../people';
import { longestShiftDays, shiftsBetween } from '../time';
import { countOf } from '../words';
import type { PayCalendar } from './calendar';
import {
  decimalHours,
  hoursIn,
  isExempt,
  multiplierPct,
  type Hours,
} from './hours';
import type { OvertimeTerms } from './overtimeRule';
import { paySpansOf, type PaySpan } from './paySpans';
import { salaryFor, weekdaysIn, weeksInYear } from './periods';
import { PayPosting, type Earning, type Posting, type Reckoning } from './run';

const salariedWeekHours = 40;
const longestAbsenceDays = 31;

/** A salary already covers the regular hours. */
function payForHours(
  { regularMs, overtimeMs }: Hours,
  wage: Pay,
  terms: OvertimeTerms,
) {
  const isHourly = wage.payType === 'hourly';
  const rate = isHourly
    ? { cents: wage.hourlyRateCents, hours: 1 }
    : { cents: wage.salaryCents, hours: weeksInYear * salariedWeekHours };
  const regularCents = isHourly ? shareOf(rate.cents, regularMs, msPerHour) : 0;
  const overtimeCents = divideRounded(
    BigInt(rate.cents) * BigInt(overtimeMs) * multiplierPct(terms),
    BigInt(rate.hours * msPerHour) * 100n,
  );
  return { regularCents, overtimeCents, cents: regularCents + overtimeCents };
}

const hoursPosting = (
  userId: string,
  { from }: Period,
  cents: number,
): Posting => ({
  userId,
  kind: 'hours',
  day: from,
  jobId: null,
  cents,
});

/** Someone who has left is paid up to their last shift or, if they need not or do not clock in, until they were deactivated. */
function lastDayOfSalary(
  rows: Rows,
  { from, to, pay }: PaySpan,
  userId: string,
) {
  const user = rows.find(User, userId);
  if (user?.active) return to;
  if (user?.deactivatedOn && isExempt(pay)) return user.deactivatedOn;
  const lastShift = shiftsBetween(
    rows,
    addDays(from, -longestAbsenceDays),
    addDays(to, longestAbsenceDays),
  )
    .filter(shift => shift.userId === userId)
    .at(-1);
  return lastShift?.day ?? user?.deactivatedOn;
}

function salaryIn(
  { rows, terms }: PayCalendar,
  whole: PaySpan,
  userId: string,
) {
  const { from, to, pay } = whole;
  const lastDay = lastDayOfSalary(rows, whole, userId);
  if (!lastDay || lastDay < from) return undefined;
  const span = { from, to: lastDay < to ? lastDay : to };
  const weekdays = weekdaysIn(span).length;
  return (
    weekdays > 0 && {
      label: 'Salary',
      detail: `${countOf(weekdays, 'weekday')} at ${formatMoney(pay.salaryCents)} a year`,
      cents: salaryFor(pay.salaryCents, span, terms.overtime),
    }
  );
}

function wagesIn(calendar: PayCalendar, span: PaySpan, wage: Wage) {
  const { overtime } = calendar.terms;
  const { pay } = span;
  const hours = hoursIn(calendar.rows, span, wage, overtime);
  const due = payForHours(hours, pay, overtime);
  const isHourly = pay.payType === 'hourly';
  const rate = isHourly
    ? formatMoney(pay.hourlyRateCents)
    : `(${formatMoney(shareOf(pay.salaryCents, 1, weeksInYear))} a week ÷ ${salariedWeekHours})`;
  const regular = isHourly
    ? hours.regularMs > 0 && {
        label: 'Regular hours',
        detail: `${decimalHours(hours.regularMs)} h × ${rate}`,
        cents: due.regularCents,
      }
    : salaryIn(calendar, span, wage.id);

  const amounts: Omit<Earning, 'userId' | 'late'>[] = [];
  if (regular) amounts.push({ kind: 'regular', ...regular });
  if (hours.overtimeMs > 0) {
    amounts.push({
      kind: 'overtime',
      label: 'Overtime',
      detail: `${decimalHours(hours.overtimeMs)} h × ${rate} × ${overtime.multiplier}`,
      cents: due.overtimeCents,
    });
  }
  return { hours, amounts, centsForHours: due.cents };
}

/** A person's hourly pay or salary, and their overtime, for days that no run has paid: once for each rate that they had. */
export const wagesFor = (
  calendar: PayCalendar,
  period: Period,
  wage: Wage,
): (Reckoning & Hours)[] =>
  paySpansOf(wage, period).map((span, _, spans) => {
    const { hours, amounts, centsForHours } = wagesIn(calendar, span, wage);
    const days = spans.length > 1 ? `, ${formatPeriod(span, period.to)}` : '';
    return {
      ...hours,
      earnings: amounts.map(amount => ({
        ...amount,
        label: amount.label + days,
        userId: wage.id,
        late: false,
      })),
      postings: [hoursPosting(wage.id, period, centsForHours)],
    };
  });

/** A changed shift bears on those that it runs into, and on the rest of their workweek. */
export const runsWithLateHours = ({ past }: PayCalendar) => {
  const reached = past.lateDays.map(day => ({
    from: day,
    to: addDays(day, longestShiftDays + 6),
  }));
  return past.runs.filter(run =>
    reached.some(days => periodsOverlap(run, days)),
  );
};

/** What a final run's hours come to now, on its own terms, less all that was paid for them. */
export function backPayFor(
  calendar: PayCalendar,
  run: Period,
  userId: string,
): Reckoning[] {
  const { rows } = calendar;
  const wage = calendar.wageOn(run.from, userId);
  if (!wage) return [];
  const { overtime } = calendar.termsOn(run.from);
  const hours = hoursIn(rows, run, wage, overtime);
  const dueCents = sumOf(
    paySpansOf(wage, run),
    span =>
      payForHours(hoursIn(rows, span, wage, overtime), span.pay, overtime)
        .cents,
  );
  const paidCents = centsIn(
    rows
      .where(PayPosting, 'day', run.from)
      .filter(paid => paid.kind === 'hours' && paid.userId === userId),
  );
  const cents = dueCents - paidCents;
  if (cents === 0) return [];
  const earning: Earning = {
    userId,
    kind: 'backPay',
    label: `Hours of ${formatPeriod(run)}`,
    detail: `Now ${decimalHours(hours.regularMs)} h regular and ${decimalHours(hours.overtimeMs)} h overtime: ${formatMoney(dueCents)}, less ${formatMoney(paidCents)} already paid`,
    cents,
    late: true,
  };
  return [
    { earnings: [earning], postings: [hoursPosting(userId, run, cents)] },
  ];
}
