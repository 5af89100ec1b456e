import type { ServerFeature } from '../feature';
import { queueRetries } from '../gateways';
import {
  listConnections,
  removeConnection,
  saveConnection,
  testConnection,
} from './connections';
import { copyDeliveries, queueCopies } from './copies';

export const addOnsFeature: ServerFeature = {
  routes: [listConnections, saveConnection, removeConnection, testConnection],
  tasks: copyDeliveries,
  async afterWrite(written) {
    await queueCopies(written);
    await queueRetries(written, copyDeliveries);
  },
};
