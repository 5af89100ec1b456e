import { distinct } from '../core';
import { addDays, type Period } from '../dates';
import {
  payHistoryOf,
  payOn,
  rateCentsOf,
  type Pay,
  type Wage,
} from '../people';

/** The period, cut at each day on which one of these wages changes. */
export function cutAtPayChanges(
  { from, to }: Period,
  wages: readonly Wage[],
): Period[] {
  const changes = wages
    .flatMap(payHistoryOf)
    .flatMap(pay => pay.payStartsOn ?? [])
    .filter(day => day > from && day <= to);
  return distinct([from, ...changes])
    .sort()
    .map((start, index, starts) => {
      const next = starts[index + 1];
      return { from: start, to: next ? addDays(next, -1) : to };
    });
}

export interface PaySpan extends Period {
  pay: Pay;
}

const paysAlike = (first: Pay, second: Pay) =>
  (first.payType === 'hourly') === (second.payType === 'hourly') &&
  rateCentsOf(first) === rateCentsOf(second) &&
  first.overtimeExempt === second.overtimeExempt;

/** One for each rate. A change of commission alone starts none, so the salary is rounded once. */
export function paySpansOf(wage: Wage, period: Period): PaySpan[] {
  const spans: PaySpan[] = [];
  for (const days of cutAtPayChanges(period, [wage])) {
    const pay = payOn(wage, days.from);
    const last = spans.at(-1);
    if (last && paysAlike(last.pay, pay)) last.to = days.to;
    else spans.push({ ...days, pay });
  }
  return spans;
}
