import { loadable } from '../../shared/utils/loadable';

export { FirstSyncScreen } from './screens/FirstSyncScreen';

export const ServerAddressScreen = loadable(
  () => import('./screens/ServerAddressScreen'),
);
