import type { ServerFeature } from '../feature';
import { listPayments } from './routes';

export const paymentsFeature: ServerFeature = { routes: [listPayments] };
