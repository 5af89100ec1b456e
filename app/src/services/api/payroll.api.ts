import { payrollFileName, type Payroll, type Period } from '@pilotlight/domain';
import { api } from '.';
import { downloadAs } from './download';

export const payrollApi = {
  preview: ({ from, to }: Period, signal?: AbortSignal) =>
    api.get<Payroll>('/payroll/preview', { params: { from, to }, signal }),

  finalize: ({ from, to }: Period, grossCents: number) =>
    api.post<Payroll>('/payroll/runs', { from, to, grossCents }),

  download: (period: Period) =>
    downloadAs(
      `/payroll/csv?from=${period.from}&to=${period.to}`,
      payrollFileName(period),
    ),
};
