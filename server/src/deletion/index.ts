import { changesOf, HandIn, type DeletionTerms } from '@pilotlight/domain';
import type { ServerFeature } from '../feature';
import { route } from '../http/route';
import { deleteOwnAccount } from './account';
import { eraseCustomerDetails, forgetErasedNumbers } from './customer';
import { censorHandIns } from './handIns';
import { forgetUntraceable } from './history';
import { deleteShop } from './shop';

const readTerms = route({
  method: 'get',
  path: '/deletion-terms',
  summary: 'Tell how long backups keep what is deleted',
  access: 'signedIn',
  handle: async ({
    services: { database, config },
  }): Promise<DeletionTerms> => ({
    backupDays: database.kind === 'embedded' ? config.backupDays : null,
  }),
});

export const deletionFeature: ServerFeature = {
  routes: [readTerms, deleteOwnAccount, eraseCustomerDetails, deleteShop],
  tasks: [forgetErasedNumbers],
  async afterWrite({ sql, shopId, changes }) {
    await forgetUntraceable(sql, shopId, changes);
    if (changesOf(HandIn, changes).length > 0) await censorHandIns(sql);
  },
};
