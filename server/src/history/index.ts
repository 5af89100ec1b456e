import type { ServerFeature } from '../feature';
import { readHistory } from './routes';

export const historyFeature: ServerFeature = { routes: [readHistory] };
