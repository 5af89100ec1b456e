import type { ServerFeature } from '../feature';
import { exportShop } from './routes';

export const exportsFeature: ServerFeature = { routes: [exportShop] };
