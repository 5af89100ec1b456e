import {
  payrollFileName,
  type PayPeriod,
  type Payroll,
} from '@pilotlight/domain';
import { api } from '.';
import { saveDownload } from '../device/files';

export const payrollApi = {
  preview: ({ from, to }: PayPeriod, signal?: AbortSignal) =>
    api.get<Payroll>('/payroll/preview', { params: { from, to }, signal }),

  finalize: ({ from, to }: PayPeriod, grossCents: number) =>
    api.post<Payroll>('/payroll/runs', { from, to, grossCents }),

  download: (period: PayPeriod) =>
    api.authorized(
      `/payroll/csv?from=${period.from}&to=${period.to}`,
      request => saveDownload({ ...request, name: payrollFileName(period) }),
    ),
};
