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
};

export const wageForm = z.object(wageFields);

/** A person's pay, under the person's own id. It stands apart so that a row policy can guard it. */
export const Wage = defineEntity({
  name: 'wage',
  noun: 'pay',
  schema: z.object({ id: field.id, ...wageFields }),
  reach: onlyWith('runPayroll'),
});
export type Wage = RowOf<typeof Wage>;

/** For an hour, or for a year. */
export const rateCentsOf = (wage: Wage) =>
  wage.payType === 'hourly' ? wage.hourlyRateCents : wage.salaryCents;

/** `$28.00 an hour` */
export const formatRate = (wage: Wage) =>
  `${formatMoney(rateCentsOf(wage))} ${wage.payType === 'hourly' ? 'an hour' : 'a year'}`;
