import type { Feature } from '../core';
import { addPhoto, deletePhoto, jobsListTheirPhotos, Photo } from './photo';

export * from './file';
export * from './photo';

export const photosFeature: Feature = {
  entities: [Photo],
  rules: [addPhoto, deletePhoto],
  reactions: [jobsListTheirPhotos],
};
