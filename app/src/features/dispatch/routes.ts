import { can, type Person } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Dispatch: { date?: string } | undefined;
      Calendar: { date?: string; view?: string } | undefined;
    }
  }
}

const allowed = (person: Person) => can(person, 'seeAllJobs');

export const dispatch: Feature = {
  screens: {
    Dispatch: {
      path: 'dispatch',
      title: 'Dispatch',
      load: () => import('./screens/DispatchScreen'),
      allowed,
      menu: {
        section: 'Work',
        label: 'Dispatch',
        icon: 'grid-outline',
        hint: 'Who goes where, and when',
        topBar: true,
      },
    },
    Calendar: {
      path: 'calendar',
      title: 'Calendar',
      load: () => import('./screens/CalendarScreen'),
      allowed,
      menu: {
        section: 'Work',
        label: 'Calendar',
        icon: 'calendar-outline',
        hint: 'How full each week and month is',
        topBar: true,
      },
    },
  },
};
