import type { Feature } from '../../shared/navigation';
import { useUnreadAlertCount } from './hooks/useAlerts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Alerts: undefined;
    }
  }
}

export const alerts: Feature = {
  background: () => import('./components/AlertAnnouncer'),
  screens: {
    Alerts: {
      path: 'alerts',
      title: 'Alerts',
      load: () => import('./screens/AlertsScreen'),
      menu: {
        section: 'Work',
        label: 'Alerts',
        icon: 'notifications-outline',
        hint: 'What needs your attention',
        useCount: useUnreadAlertCount,
      },
    },
  },
};
