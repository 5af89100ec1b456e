import { shareOf } from '../amounts';
import { distinct, sumOf } from '../core';
import {
  addDays,
  daysBetween,
  daysOfPeriod,
  monthAround,
  someSunday,
  startOfWeek,
  weekAround,
  weekdayOf,
  type Period,
} from '../dates';
import type { OvertimeTerms } from './overtimeRule';

export const weeksInYear = 52;

export function payPeriodAround(
  day: string,
  { payFrequency, weekStartsOn, periodStartsOn }: OvertimeTerms,
): Period {
  if (payFrequency === 'weekly') return weekAround(day, weekStartsOn);
  if (payFrequency === 'biweekly') {
    const anchor = periodStartsOn ?? startOfWeek(someSunday, weekStartsOn);
    const from = addDays(
      anchor,
      14 * Math.floor(daysBetween(anchor, day) / 14),
    );
    return { from, to: addDays(from, 13) };
  }
  const { from, to } = monthAround(day);
  if (payFrequency === 'monthly') return { from, to };
  const fifteenth = addDays(from, 14);
  return day <= fifteenth
    ? { from, to: fifteenth }
    : { from: addDays(fifteenth, 1), to };
}

export const weekdaysIn = (period: Period) =>
  daysOfPeriod(period).filter(day => weekdayOf(day) % 6 !== 0);

/** A year's salary divided by the shop's pay periods. Part of a period is paid by its weekdays. */
export function salaryFor(
  yearlyCents: number,
  span: Period,
  terms: OvertimeTerms,
): number {
  if (terms.payFrequency === 'weekly' || terms.payFrequency === 'biweekly') {
    return shareOf(yearlyCents, weekdaysIn(span).length, weeksInYear * 5);
  }
  const periodsInYear = terms.payFrequency === 'monthly' ? 12 : 24;
  const starts = weekdaysIn(span).map(day => payPeriodAround(day, terms).from);
  return sumOf(distinct(starts), start =>
    shareOf(
      yearlyCents,
      starts.filter(other => other === start).length,
      periodsInYear * weekdaysIn(payPeriodAround(start, terms)).length,
    ),
  );
}
