import * as z from 'zod';
import { formatMoney } from '../amounts';
import { defineEntity, field, onlyWith, type RowOf } from '../core';

export const payTypes = ['hourly', 'salary', 'salaryPlusCommission'] as const;
export type PayType = (typeof payTypes)[number];

export const payTypeLabels: Record<PayType, string> = {
  hourly: 'Hourly',
  salary: 'Salary',
  salaryPlusCommission: 'Salary plus commission',
};

export const wageFields = {
  payType: z.enum(payTypes),
  hourlyRateCents: field.cents,
  /** For a year. */
  salaryCents: field.cents,
  overtimeExempt: z.boolean(),
  /** For hourly people. Salary plus commission always earns it. */
  earnsCommission: z.boolean(),
  /** Null when it has always held. */
  payStartsOn: field.day.nullable(),
};

export const wageForm = z.object(wageFields);
export type Pay = z.output<typeof wageForm>;

export const noPay: Pay = {
  payType: 'hourly',
  hourlyRateCents: 0,
  salaryCents: 0,
  overtimeExempt: false,
  earnsCommission: false,
  payStartsOn: null,
};

/** A person's latest pay, under the person's own id. It stands apart so that a row policy can guard it. */
export const Wage = defineEntity({
  name: 'wage',
  noun: 'pay',
  schema: z.object({
    id: field.id,
    ...wageFields,
    /** Oldest first. */
    earlierPay: z.array(wageForm),
  }),
  reach: onlyWith('runPayroll'),
  movesAsOne: wageForm.keyof().options,
});
export type Wage = RowOf<typeof Wage>;

export const payHistoryOf = (wage: Wage): Pay[] => [...wage.earlierPay, wage];

const payBegunBy = (wage: Wage, day: string) =>
  payHistoryOf(wage)
    .filter(pay => (pay.payStartsOn ?? '') <= day)
    .at(-1);

export const payOn = (wage: Wage, day: string): Pay =>
  payBegunBy(wage, day) ?? noPay;

/**
 * Terms with a day replace all pay from that day on. Terms alone correct the latest pay, and a
 * day alone moves its start.
 */
export function withPay(wage: Wage, change: Partial<Pay>): Wage {
  const { payStartsOn = wage.payStartsOn, ...terms } = change;
  const given = Object.entries(terms).filter(
    ([, value]) => value !== undefined,
  );
  const earlierPay = (given.length > 0 ? payHistoryOf(wage) : wage.earlierPay)
    .filter(pay => (pay.payStartsOn ?? '') < (payStartsOn ?? ''))
    .map(pay => wageForm.parse(pay));
  // Terms that are not given stay as they were on that day, so that a later raise is not brought forward.
  const kept =
    given.length > 0 && payStartsOn
      ? (payBegunBy(wage, payStartsOn) ?? wage.earlierPay[0] ?? wage)
      : wage;
  return {
    id: wage.id,
    ...wageForm.parse({ ...kept, ...Object.fromEntries(given), payStartsOn }),
    earlierPay,
  };
}

/** For an hour, or for a year. */
export const rateCentsOf = (wage: Pay) =>
  wage.payType === 'hourly' ? wage.hourlyRateCents : wage.salaryCents;

/** `$28.00 an hour` */
export const formatRate = (wage: Pay) =>
  `${formatMoney(rateCentsOf(wage))} ${wage.payType === 'hourly' ? 'an hour' : 'a year'}`;
