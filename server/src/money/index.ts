import type { ServerFeature } from '../feature';
import { listTakings } from './routes';

export { readTakings } from './routes';

export const moneyFeature: ServerFeature = { routes: [listTakings] };
