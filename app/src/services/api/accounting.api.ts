import {
  accountingFileName,
  type AccountingReport,
  type Period,
} from '@pilotlight/domain';
import { downloadAs } from './download';

export const accountingApi = {
  download: (report: AccountingReport, period: Period) =>
    downloadAs(
      `/accounting/${report}?from=${period.from}&to=${period.to}`,
      accountingFileName(report, period),
    ),
};
