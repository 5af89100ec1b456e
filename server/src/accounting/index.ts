import type { ServerFeature } from '../feature';
import { queueRetries } from '../gateways';
import { accountingDeliveries, queueAccountingFeed } from './feed';
import { downloadAccountingReport } from './reports';

export const accountingFeature: ServerFeature = {
  routes: [downloadAccountingReport],
  tasks: accountingDeliveries,
  async afterWrite(written) {
    await queueAccountingFeed(written);
    await queueRetries(written, accountingDeliveries);
  },
};
