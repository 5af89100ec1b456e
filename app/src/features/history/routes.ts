import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: { recordId?: string; userId?: string } | undefined;
    }
  }
}

export const history: Feature = {
  screens: {
    History: {
      path: 'history',
      title: 'History',
      load: () => import('./screens/HistoryScreen'),
      allowed: person => can(person, 'manageShop'),
      menu: {
        section: 'Team',
        label: 'History',
        icon: 'footsteps-outline',
        hint: 'Who changed what, and when',
      },
    },
  },
};
