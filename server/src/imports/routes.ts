import {
  importLimits,
  importPermissions,
  importQuery,
  type Importer,
  type ImportKind,
} from '@pilotlight/domain';
import type { RateLimit } from '../http/rateLimits';
import { route } from '../http/route';
import { runImport } from './run';

const filesPerShop: RateLimit = {
  name: 'imports',
  most: 1000,
  perSeconds: 3600,
};

export const importRoute = <
  Role extends string,
  Identity,
  Draft extends Identity,
>(
  kind: ImportKind,
  importer: Importer<Role, Identity, Draft>,
) =>
  route({
    method: 'post',
    path: `/imports/${kind}`,
    summary: `Import ${kind} from the bytes of a CSV or xlsx file, or preview that with dryRun`,
    access: importPermissions[kind],
    query: importQuery,
    bytes: importLimits.fileBytes,
    async handle({ caller, query, request, services }) {
      await services.rateLimits.spend(filesPerShop, caller.shopId);
      return runImport(services, caller, importer, {
        ...query,
        kind,
        bytes: request.body ?? Buffer.alloc(0),
      });
    },
  });
