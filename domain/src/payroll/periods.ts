import { shareOf } from '../amounts';
import { distinct, sumOf } from '../core';
import {
  addDays,
  addMonths,
  daysBetween,
  daysFrom,
  formatDate,
  startOfMonth,
  startOfWeek,
} from '../dates';
import type { OvertimeTerms } from './overtimeRule';

export { takingsPeriod as payPeriodInput } from '../money';

/** Both days are included. */
export interface PayPeriod {
  from: string;
  to: string;
}

export const weeksInYear = 52;

const someSunday = '2023-01-01';

/** The name of each value of `weekStartsOn`. */
export const workweekStarts = daysFrom(someSunday, 7).map(day =>
  formatDate(day, 'dddd'),
);

export const periodLength = ({ from, to }: PayPeriod) =>
  daysBetween(from, to) + 1;

export const daysOfPeriod = (period: PayPeriod) =>
  daysFrom(period.from, periodLength(period));

export const periodsOverlap = (first: PayPeriod, second: PayPeriod) =>
  first.from <= second.to && second.from <= first.to;

/** `Jan 3 – Jan 9`, with the year unless it is today's. */
export const formatPayPeriod = ({ from, to }: PayPeriod, today = '') =>
  `${formatDate(from, 'MMM D')} – ${formatDate(to, to.slice(0, 4) === today.slice(0, 4) ? 'MMM D' : undefined)}`;

export function payPeriodAround(
  day: string,
  { payFrequency, weekStartsOn, periodStartsOn }: OvertimeTerms,
): PayPeriod {
  if (payFrequency === 'weekly') {
    const from = startOfWeek(day, weekStartsOn);
    return { from, to: addDays(from, 6) };
  }
  if (payFrequency === 'biweekly') {
    const anchor = periodStartsOn ?? startOfWeek(someSunday, weekStartsOn);
    const from = addDays(
      anchor,
      14 * Math.floor(daysBetween(anchor, day) / 14),
    );
    return { from, to: addDays(from, 13) };
  }
  const from = startOfMonth(day);
  const to = addDays(addMonths(from, 1), -1);
  if (payFrequency === 'monthly') return { from, to };
  const fifteenth = addDays(from, 14);
  return day <= fifteenth
    ? { from, to: fifteenth }
    : { from: addDays(fifteenth, 1), to };
}

/** A year's salary divided by the shop's pay periods. Part of a period is paid by its days. */
export function salaryFor(
  yearlyCents: number,
  span: PayPeriod,
  terms: OvertimeTerms,
): number {
  if (terms.payFrequency === 'weekly' || terms.payFrequency === 'biweekly') {
    return shareOf(yearlyCents, periodLength(span), weeksInYear * 7);
  }
  const periodsInYear = terms.payFrequency === 'monthly' ? 12 : 24;
  const starts = daysOfPeriod(span).map(
    day => payPeriodAround(day, terms).from,
  );
  return sumOf(distinct(starts), start =>
    shareOf(
      yearlyCents,
      starts.filter(other => other === start).length,
      periodsInYear * periodLength(payPeriodAround(start, terms)),
    ),
  );
}
