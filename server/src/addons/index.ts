import type { ServerFeature } from '../feature';
import {
  listConnections,
  removeConnection,
  saveConnection,
  testConnection,
} from './connections';

export const addOnsFeature: ServerFeature = {
  routes: [listConnections, saveConnection, removeConnection, testConnection],
};
