import type { ServerFeature } from '../feature';
import { downloadPhoto, uploadPhoto } from './routes';

export { readPhotoFile, type PhotoFile } from './files';

export const photosFeature: ServerFeature = {
  routes: [uploadPhoto, downloadPhoto],
};
