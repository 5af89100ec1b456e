import type { ServerFeature } from '../feature';
import { textOnMyWay } from './onMyWay';

export const jobsFeature: ServerFeature = { routes: [textOnMyWay] };
