import type { ServerFeature } from '../feature';
import { findOlderRecords } from './olderRecords';
import { pullChanges, pushOutbox } from './routes';
import { tidyEveryShop, tidyShop } from './tasks';

export { recordLimit, sendOlderRecords } from './olderRecords';
export { applyOutbox } from './outbox';

export const syncFeature: ServerFeature = {
  routes: [pushOutbox, pullChanges, findOlderRecords],
  tasks: [tidyShop, tidyEveryShop],
};
