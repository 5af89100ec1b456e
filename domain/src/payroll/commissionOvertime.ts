import { centsIn, divideRounded, formatMoney } from '../amounts';
import { distinct, sortedBy } from '../core';
import { addDays, daysOfPeriod, formatDate, weekdayOf } from '../dates';
import { longestShiftDays } from '../time';
import type { PayCalendar } from './calendar';
import { netByWeek } from './commission';
import { decimalHours, hoursIn, multiplierPct } from './hours';
import { PayPosting, type Posting, type Reckoning } from './run';

// Commission is part of the regular rate of the week in which it was earned, whenever it is paid
// (29 CFR 778.118 and 778.119). It has paid for every hour once, so overtime hours get only the premium.

function premiumFor(
  calendar: PayCalendar,
  { userId, day, cents: newCents }: Posting,
): Reckoning[] {
  const { rows } = calendar;
  const wage = calendar.wageOn(day, userId);
  if (!wage) return [];
  const terms = {
    ...calendar.termsOn(day).overtime,
    weekStartsOn: weekdayOf(day),
  };
  const { regularMs, overtimeMs } = hoursIn(
    rows,
    { from: day, to: addDays(day, 6) },
    wage,
    terms,
  );
  const posted = (kind: Posting['kind']) =>
    centsIn(
      rows
        .where(PayPosting, 'day', day)
        .filter(paid => paid.userId === userId && paid.kind === kind),
    );

  const commissionCents = posted('commission') + newCents;
  const premiumPct = multiplierPct(terms) - 100n;
  const dueCents =
    overtimeMs &&
    divideRounded(
      BigInt(commissionCents) * BigInt(overtimeMs) * premiumPct,
      BigInt(regularMs + overtimeMs) * 100n,
    );
  const paidCents = posted('commissionOvertime');
  if (dueCents === paidCents) return [];

  const amount = {
    userId,
    kind: 'commissionOvertime',
    cents: dueCents - paidCents,
  } as const;
  const sum = `${formatMoney(commissionCents)} ÷ ${decimalHours(regularMs + overtimeMs)} h × ${Number(premiumPct) / 100} × ${decimalHours(overtimeMs)} h overtime`;
  const earning = {
    ...amount,
    label: `Overtime on commission, week of ${formatDate(day, 'MMM D')}`,
    detail: paidCents
      ? `${sum}, less ${formatMoney(paidCents)} already paid`
      : sum,
    late: calendar.stretchOn(addDays(day, 6))?.runId !== undefined,
  };
  return [{ earnings: [earning], postings: [{ ...amount, day, jobId: null }] }];
}

/** Looks at each week that has new commission, or has commission from before and may have new hours. */
export function commissionOvertimeFor(
  calendar: PayCalendar,
  commission: readonly Posting[],
): Reckoning[] {
  const withNewHours = [
    ...calendar.unpaid,
    ...calendar.past.lateDays.map(day => ({
      from: day,
      to: addDays(day, longestShiftDays),
    })),
  ];
  const earlier = distinct(
    withNewHours.flatMap(({ from, to }) =>
      daysOfPeriod({ from: addDays(from, -6), to }),
    ),
  )
    .flatMap(day => calendar.rows.where(PayPosting, 'day', day))
    .filter(paid => paid.kind === 'commission')
    .map(paid => ({ ...paid, cents: 0 }));
  return sortedBy(
    netByWeek([...commission, ...earlier]),
    week => week.day,
  ).flatMap(week => premiumFor(calendar, week));
}
