import { exportFileName } from '@pilotlight/domain';
import { api } from '.';
import { saveDownload } from '../device/files';

export const exportsApi = {
  download: (today: string) =>
    api.authorized('/export', request =>
      saveDownload({ ...request, name: exportFileName(today) }),
    ),
};
