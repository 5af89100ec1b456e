import * as z from 'zod';
import {
  defineEntity,
  defineRule,
  field,
  onlyWith,
  type Change,
  type RowOf,
} from '../core';

const optionalPct = field.percent.nullable().transform(pct => pct ?? 0);

export const commissionForm = z.object({
  pct: field.percent,
  recallPct: optionalPct,
  /** Of the commission, not of the labor. */
  helperSharePct: optionalPct,
});

const commissionFields = { jobType: field.name, ...commissionForm.shape };

export const CommissionRule = defineEntity({
  name: 'commissionRule',
  noun: 'commission rule',
  schema: z.object({ id: field.id, ...commissionFields }),
  reach: onlyWith('runPayroll'),
  audited: true,
});
export type CommissionRule = RowOf<typeof CommissionRule>;

export const isRuleFor = (jobType: string) => (rule: CommissionRule) =>
  rule.jobType.toLowerCase() === jobType.toLowerCase();

function replaceOthers(change: Change, { id, jobType }: CommissionRule) {
  for (const other of change.all(CommissionRule).filter(isRuleFor(jobType))) {
    if (other.id !== id) change.remove(CommissionRule, other.id);
  }
}

/** A job type has one, so it replaces any other. */
export const setCommissionRule = defineRule({
  entity: CommissionRule,
  op: 'create',
  needs: 'runPayroll',
  input: z.object({
    id: field.id,
    ...commissionFields,
    recallPct: optionalPct.default(0),
    helperSharePct: optionalPct.default(0),
  }),
  describe: ({ jobType }) => `Set the commission for ${jobType}`,
  apply(change, rule) {
    replaceOthers(change, change.insert(CommissionRule, rule));
  },
});

export const editCommissionRule = defineRule({
  entity: CommissionRule,
  op: 'update',
  needs: 'runPayroll',
  input: field.changesTo(commissionFields),
  apply(change, { id, ...values }) {
    replaceOthers(change, change.patch(CommissionRule, id, values));
  },
});

export const deleteCommissionRule = defineRule({
  entity: CommissionRule,
  op: 'delete',
  needs: 'runPayroll',
  input: field.onlyId,
  apply(change, { id }) {
    change.remove(CommissionRule, id);
  },
});
