import { centsIn, divideRounded, formatMoney, shareOf } from '../amounts';
import {
  addDays,
  formatPeriod,
  msPerHour,
  periodLength,
  periodsOverlap,
  type Period,
} from '../dates';
import { User, type Wage } from '../people';
import { longestShiftDays, shiftsBetween } from '../time';
import { countOf } from '../words';
import type { PayCalendar } from './calendar';
import { decimalHours, hoursIn, multiplierPct, type Hours } from './hours';
import type { OvertimeTerms } from './overtimeRule';
import { salaryFor, weeksInYear } from './periods';
import { PayPosting, type Earning, type Posting, type Reckoning } from './run';

const salariedWeekHours = 40;

/** A salary already covers the regular hours. */
function payForHours(
  { regularMs, overtimeMs }: Hours,
  wage: Wage,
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

/** Someone who has left is paid up to their last shift. */
function salaryIn(
  { rows, terms }: PayCalendar,
  { from, to }: Period,
  wage: Wage,
) {
  const lastDay = rows.find(User, wage.id)?.active
    ? to
    : shiftsBetween(rows, from, addDays(to, 31))
        .filter(shift => shift.userId === wage.id)
        .at(-1)?.day;
  if (!lastDay) return undefined;
  const span = { from, to: lastDay < to ? lastDay : to };
  const days = periodLength(span);
  return {
    label: 'Salary',
    detail: `${countOf(days, 'day')} at ${formatMoney(wage.salaryCents)} a year`,
    cents: salaryFor(wage.salaryCents, span, terms.overtime),
  };
}

/** A person's hourly pay or salary, and their overtime, for days that no run has paid. */
export function wagesFor(
  calendar: PayCalendar,
  period: Period,
  wage: Wage,
): Reckoning & Hours {
  const { overtime } = calendar.terms;
  const hours = hoursIn(calendar.rows, period, wage, overtime);
  const pay = payForHours(hours, wage, overtime);
  const isHourly = wage.payType === 'hourly';
  const rate = isHourly
    ? formatMoney(wage.hourlyRateCents)
    : `(${formatMoney(shareOf(wage.salaryCents, 1, weeksInYear))} a week ÷ ${salariedWeekHours})`;
  const regular = isHourly
    ? hours.regularMs > 0 && {
        label: 'Regular hours',
        detail: `${decimalHours(hours.regularMs)} h × ${rate}`,
        cents: pay.regularCents,
      }
    : salaryIn(calendar, period, wage);

  const earnings: Earning[] = [];
  if (regular)
    earnings.push({
      userId: wage.id,
      kind: 'regular',
      ...regular,
      late: false,
    });
  if (hours.overtimeMs > 0) {
    earnings.push({
      userId: wage.id,
      kind: 'overtime',
      label: 'Overtime',
      detail: `${decimalHours(hours.overtimeMs)} h × ${rate} × ${overtime.multiplier}`,
      cents: pay.overtimeCents,
      late: false,
    });
  }
  return {
    ...hours,
    earnings,
    postings: [hoursPosting(wage.id, period, pay.cents)],
  };
}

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
  const dueCents = payForHours(hours, wage, overtime).cents;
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
