import type { ServerFeature } from '../feature';
import { listOlderClaims } from './routes';

export const warrantyFeature: ServerFeature = { routes: [listOlderClaims] };
