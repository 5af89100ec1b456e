import * as z from 'zod';
import { permissions, roles } from '../access';
import {
  defineEntity,
  everyone,
  field,
  onlyWith,
  type RowOf,
  type Rows,
} from '../core';

const capacity = field.count.max(100, 'That is too many.');

export const userFields = {
  name: field.name,
  email: field.email,
  role: z.enum(roles),
  permissions: z.array(z.enum(permissions)).max(50),
  capacityAM: capacity,
  capacityPM: capacity,
  active: z.boolean(),
};

export const User = defineEntity({
  name: 'user',
  noun: 'person',
  schema: z.object({
    id: field.id,
    shopId: field.id,
    ...userFields,
    /** Null once the person has deleted their account. */
    email: field.email.nullable(),
    /** Tokens that carry an older version are refused. */
    accessVersion: z.int(),
    /** When each permission was last taken away, for work that was done before and arrives after. */
    revokedAt: z.partialRecord(z.enum(permissions), field.instant),
  }),
  reach: everyone,
  audited: true,
});
export type User = RowOf<typeof User>;

export const personName = (rows: Rows, id: string) =>
  rows.find(User, id)?.name ?? 'Someone';

export const personForm = z
  .object(userFields)
  .omit({ permissions: true, active: true });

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
