export { JobPhotos } from './components/JobPhotos';
export { PhotoGrid } from './components/PhotoGrid';
export { RefusedPhotos } from './components/RefusedPhotos';
export { useWaitingPhotos } from './hooks/usePhotoQueue';
