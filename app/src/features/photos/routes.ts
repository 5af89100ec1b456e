import type { Feature } from '../../shared/navigation';

export const photos: Feature = {
  background: () => import('./components/PhotoUploads'),
  screens: {},
};
