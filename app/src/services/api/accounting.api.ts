import {
  accountingFileName,
  type AccountingReport,
  type Period,
} from '@pilotlight/domain';
import { api } from '.';
import { saveDownload } from '../device/files';

export const accountingApi = {
  download: (report: AccountingReport, period: Period) =>
    api.authorized(
      `/accounting/${report}?from=${period.from}&to=${period.to}`,
      request =>
        saveDownload({ ...request, name: accountingFileName(report, period) }),
    ),
};
