import { saveDownload } from '../device/files';
import { api } from '.';

export const downloadAs = (path: string, name: string) =>
  api.authorized(path, request => saveDownload({ ...request, name }));
