import { loadable } from '../../shared/utils/loadable';

export { NewPasswordField } from './components/NewPasswordField';
export { FirstSyncScreen } from './screens/FirstSyncScreen';

export const ServerAddressScreen = loadable(
  () => import('./screens/ServerAddressScreen'),
);
