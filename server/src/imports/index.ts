import { customerImporter, partImporter } from '@pilotlight/domain';
import type { ServerFeature } from '../feature';
import { importRoute } from './routes';

export const importsFeature: ServerFeature = {
  routes: [
    importRoute('customers', customerImporter),
    importRoute('parts', partImporter),
  ],
};
