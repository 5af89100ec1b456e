import * as z from 'zod';
import {
  defineEntity,
  field,
  onlyWith,
  serverOnly,
  type RowOf,
  type Rows,
} from '../core';
import { User, Wage, type Pay } from '../people';
import { CommissionRule } from './commissionRule';
import { overtimeTerms, overtimeTermsOf } from './overtimeRule';

const payTerms = z.object({
  overtime: overtimeTerms,
  commission: z.array(CommissionRule.schema),
  wages: z.array(Wage.schema),
});
export type PayTerms = z.output<typeof payTerms>;

export const presentTerms = (rows: Rows): PayTerms =>
  payTerms.parse({
    overtime: overtimeTermsOf(rows),
    commission: rows.all(CommissionRule),
    wages: rows.all(Wage),
  });

export const runStatus = z.enum(['Draft', 'Final']);

/** A final one never changes. A draft only names its period: its figures are those of the preview. */
export const PayrollRun = defineEntity({
  name: 'payrollRun',
  noun: 'payroll run',
  schema: z.object({
    id: field.id,
    periodStart: field.day,
    periodEnd: field.day,
    status: runStatus,
    linesJson: z.string(),
    /** The wages and rules that it used. They also price whatever arrives late for its days. */
    terms: payTerms,
    finalizedAt: field.instant.nullable(),
  }),
  reach: onlyWith('runPayroll'),
  settledOn: run => run.periodEnd,
  audited: true,
});
export type PayrollRun = RowOf<typeof PayrollRun>;

/** A day or a job that has changed since a final run paid for it. The server notes these, and the next run clears them. */
export const LateChange = defineEntity({
  name: 'lateChange',
  noun: 'late change',
  schema: z.object({
    id: field.id,
    day: field.day.nullable(),
    jobId: field.id.nullable(),
  }),
  reach: serverOnly,
});

/** What a run paid, and for what. A later run pays what is then due, less the sum of these. */
export const PayPosting = defineEntity({
  name: 'payPosting',
  noun: 'payroll posting',
  schema: z.object({
    id: field.id,
    runId: field.id,
    userId: field.id,
    kind: z.enum(['hours', 'commission', 'commissionOvertime']),
    /** For hours, the first day of their run. Otherwise that of the workweek in which the job was done. */
    day: field.day,
    jobId: field.id.nullable(),
    cents: z.int(),
  }),
  links: { runId: PayrollRun, userId: User },
  reach: serverOnly,
});
export type Posting = Omit<RowOf<typeof PayPosting>, 'id' | 'runId'>;

/** One amount of a person's pay, and how it arose. It outlives erasures, so it names no customer. */
export interface Earning {
  userId: string;
  kind:
    'regular' | 'overtime' | 'commission' | 'commissionOvertime' | 'backPay';
  label: string;
  detail: string;
  cents: number;
  /** It corrects a run that is already final. */
  late: boolean;
}

/** What one step of the payroll shows, and what Finalize keeps of it. */
export interface Reckoning {
  earnings: Earning[];
  postings: Posting[];
}

export interface PayLine {
  userId: string;
  name: string;
  /** As it stood on the period's last day. */
  wage: Pay;
  regularHours: number;
  overtimeHours: number;
  /** Hourly pay for the regular hours, or salary. */
  regularCents: number;
  overtimeCents: number;
  commissionCents: number;
  commissionOvertimeCents: number;
  /** For hours that changed after their run was final. */
  backPayCents: number;
  grossCents: number;
  earnings: Earning[];
}
