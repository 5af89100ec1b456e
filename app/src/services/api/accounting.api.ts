import {
  accountingFileName,
  type AccountingReport,
  type TakingsPeriod,
} from '@pilotlight/domain';
import { api } from '.';
import { saveDownload } from '../device/files';

export const accountingApi = {
  download: (report: AccountingReport, period: TakingsPeriod) =>
    api.authorized(
      `/accounting/${report}?from=${period.from}&to=${period.to}`,
      request =>
        saveDownload({ ...request, name: accountingFileName(report, period) }),
    ),
};
