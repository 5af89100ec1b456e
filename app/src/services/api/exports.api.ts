import { exportFileName } from '@pilotlight/domain';
import { downloadAs } from './download';

export const exportsApi = {
  download: (today: string) => downloadAs('/export', exportFileName(today)),
};
