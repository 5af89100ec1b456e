import type { Feature } from '../core';
import {
  CommissionRule,
  deleteCommissionRule,
  editCommissionRule,
  setCommissionRule,
} from './commissionRule';
import {
  editOvertimeRule,
  OvertimeRule,
  setOvertimeRule,
} from './overtimeRule';
import { LateChange, PayPosting, PayrollRun } from './run';
import {
  deletePayrollRun,
  finalizePayrollRun,
  payStartsAfterFinalRuns,
  startPayrollRun,
} from './runRules';

export type { PayrollPast } from './calendar';
export { bearsOnCommission, isOnCommission } from './commission';
export * from './commissionRule';
export * from './overtimeRule';
export * from './payroll';
export { payPeriodAround } from './periods';
export { PayrollRun, type Earning, type PayLine } from './run';
export * from './runRules';
export * from './table';

export const payrollFeature: Feature = {
  entities: [OvertimeRule, CommissionRule, PayrollRun, PayPosting, LateChange],
  rules: [
    setOvertimeRule,
    editOvertimeRule,
    setCommissionRule,
    editCommissionRule,
    deleteCommissionRule,
    startPayrollRun,
    finalizePayrollRun,
    deletePayrollRun,
  ],
  reactions: [payStartsAfterFinalRuns],
};
