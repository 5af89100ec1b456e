import type { ServerFeature } from '../feature';
import { downloadPhoto, uploadPhoto } from './routes';

export { readPhotoFile } from './files';

export const photosFeature: ServerFeature = {
  routes: [uploadPhoto, downloadPhoto],
};
