import * as z from 'zod';
import {
  defineEntity,
  defineRule,
  field,
  onlyWith,
  type RowOf,
  type Rows,
} from '../core';

export const payFrequencies = [
  'weekly',
  'biweekly',
  'semimonthly',
  'monthly',
] as const;

export const payFrequencyLabels: Record<
  (typeof payFrequencies)[number],
  string
> = {
  weekly: 'Every week',
  biweekly: 'Every two weeks',
  semimonthly: 'Twice a month',
  monthly: 'Every month',
};

const between = (least: number, most: number) => {
  const error = `Enter a number from ${least} to ${most}.`;
  return z
    .number(error)
    .min(least, error)
    .max(most, error)
    .multipleOf(0.01, 'Use at most two decimals.');
};

export const overtimeTerms = z.object({
  weeklyHours: between(1, 168),
  dailyHours: between(1, 24).nullable(),
  multiplier: between(1, 10),
  /** Sunday is 0. */
  weekStartsOn: z.int().min(0).max(6),
  payFrequency: z.enum(payFrequencies),
  /** The first day of any two-week pay period. */
  periodStartsOn: field.day.nullable(),
});
export type OvertimeTerms = z.output<typeof overtimeTerms>;

export const OvertimeRule = defineEntity({
  name: 'overtimeRule',
  noun: 'overtime rule',
  schema: overtimeTerms.extend({ id: field.id }),
  reach: onlyWith('runPayroll'),
  audited: true,
});
export type OvertimeRule = RowOf<typeof OvertimeRule>;

const usualTerms: OvertimeTerms = {
  weeklyHours: 40,
  dailyHours: null,
  multiplier: 1.5,
  weekStartsOn: 0,
  payFrequency: 'weekly',
  periodStartsOn: null,
};

export const overtimeTermsOf = (rows: Rows): OvertimeTerms =>
  rows.all(OvertimeRule)[0] ?? usualTerms;

/** A shop has one, so it replaces any other. The workweek and pay periods stay unless they are given. */
export const setOvertimeRule = defineRule({
  entity: OvertimeRule,
  op: 'create',
  needs: 'runPayroll',
  input: field.changesTo(overtimeTerms.shape),
  apply(change, values) {
    const { weekStartsOn, payFrequency, periodStartsOn } =
      overtimeTermsOf(change);
    for (const { id } of change.all(OvertimeRule)) {
      if (id !== values.id) change.remove(OvertimeRule, id);
    }
    change.upsert(OvertimeRule, {
      ...usualTerms,
      weekStartsOn,
      payFrequency,
      periodStartsOn,
      ...values,
    });
  },
});

export const editOvertimeRule = defineRule({
  entity: OvertimeRule,
  op: 'update',
  needs: 'runPayroll',
  input: field.changesTo(overtimeTerms.shape),
  apply(change, { id, ...values }) {
    change.patch(OvertimeRule, id, values);
  },
});
