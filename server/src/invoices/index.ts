import type { ServerFeature } from '../feature';
import { searchDocuments } from './routes';

export const invoicesFeature: ServerFeature = { routes: [searchDocuments] };
