import { exportFileName, localDay, notFound, Shop } from '@pilotlight/domain';
import { confirmAccess } from '../auth';
import { selectRows } from '../db/tables';
import { asPerson } from '../db/transaction';
import type { RateLimit } from '../http/rateLimits';
import { route } from '../http/route';
import { filesOf } from './files';
import type { Read } from './records';
import { writeZip } from './zip';

const exportsByPerson: RateLimit = {
  name: 'export',
  most: 20,
  perSeconds: 3600,
};

export const exportShop = route({
  method: 'get',
  path: '/export',
  summary:
    'Download all that you may see of the shop, as a zip of CSV files and photos',
  access: 'seeMoney',
  async handle({ caller, services, response }) {
    await services.rateLimits.spend(
      exportsByPerson,
      `${caller.shopId} ${caller.id}`,
    );
    const read: Read = async work => {
      // A download can outlast the right to it.
      await confirmAccess(services, caller);
      return asPerson(services.database, caller, work, { withOlderJobs: true });
    };
    const [shop] = await read(sql => selectRows(sql, Shop));
    if (!shop) throw notFound(Shop.noun);

    response.attachment(
      exportFileName(localDay(new Date().toISOString(), shop.timezone)),
    );
    response.set('X-Accel-Buffering', 'no');
    // From here a failure cuts the connection, so that half a zip never passes for a whole one.
    response.flushHeaders();
    await writeZip(filesOf(read, shop, caller), response);
  },
});
