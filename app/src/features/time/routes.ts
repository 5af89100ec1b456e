import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TimeClock: undefined;
      Timesheets: { date?: string } | undefined;
    }
  }
}

export const time: Feature = {
  screens: {
    TimeClock: {
      path: 'time-clock',
      title: 'Time Clock',
      load: () => import('./screens/TimeClockScreen'),
      menu: {
        section: 'Team',
        label: 'Time Clock',
        icon: 'time-outline',
        hint: 'Clock in and out, and see your hours',
      },
    },
    Timesheets: {
      path: 'timesheets',
      title: 'Timesheets',
      allowed: person => can(person, 'runPayroll'),
      load: () => import('./screens/TimesheetsScreen'),
      menu: {
        section: 'Team',
        label: 'Timesheets',
        icon: 'checkmark-done-outline',
        hint: 'Everyone’s hours, week by week',
      },
    },
  },
};
