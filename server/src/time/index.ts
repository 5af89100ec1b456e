import type { ServerFeature } from '../feature';
import { findShifts } from './routes';

export const timeFeature: ServerFeature = { routes: [findShifts] };
