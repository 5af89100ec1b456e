import { distinct } from '../core';
import { addDays, type Period } from '../dates';
import { payHistoryOf, payOn, type Pay, type Wage } from '../people';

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

export const paySpansOf = (wage: Wage, period: Period): PaySpan[] =>
  cutAtPayChanges(period, [wage]).map(days => ({
    ...days,
    pay: payOn(wage, days.from),
  }));
