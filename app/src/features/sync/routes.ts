import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sync: undefined;
    }
  }
}

export const sync: Feature = {
  background: () => import('./components/RefusalAlerts'),
  screens: {
    Sync: {
      path: 'sync',
      title: 'Sync',
      load: () => import('./screens/SyncScreen'),
      menu: {
        section: 'Account',
        label: 'Sync',
        icon: 'sync-outline',
        hint: 'What this device has yet to send',
      },
    },
  },
};
