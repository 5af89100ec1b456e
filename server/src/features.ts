import { authFeature } from './auth';
import type { ServerFeature } from './feature';
import { paymentsFeature } from './payments';
import { peopleFeature } from './people';
import { photosFeature } from './photos';
import { syncFeature } from './sync';

export const features: ServerFeature[] = [
  authFeature,
  paymentsFeature,
  peopleFeature,
  photosFeature,
  syncFeature,
];
