import type { ServerFeature } from '../feature';
import { noteLateChanges } from './lateChanges';
import { addPayrollRun, downloadPayroll, showPayroll } from './routes';

export const payrollFeature: ServerFeature = {
  routes: [showPayroll, downloadPayroll, addPayrollRun],
  afterWrite: noteLateChanges,
};
