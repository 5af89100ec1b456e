import type { ServerFeature } from '../feature';
import { queueRetries } from '../gateways';
import { alertDeliveries, queueAlertDeliveries } from './deliveries';
import { getPushToken } from './pushTokens';

export const alertsFeature: ServerFeature = {
  routes: [getPushToken],
  tasks: alertDeliveries,
  async afterWrite(written) {
    await queueAlertDeliveries(written);
    await queueRetries(written, alertDeliveries);
  },
};
