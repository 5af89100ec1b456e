import { Job } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Jobs: undefined;
      Job: { jobId: string };
    }
  }
}

export const jobs: Feature = {
  screens: {
    Jobs: {
      path: 'jobs',
      title: 'Jobs',
      load: () => import('./screens/JobsScreen'),
      menu: {
        section: 'Work',
        label: 'Jobs',
        icon: 'construct-outline',
        hint: 'Find open and recent work',
      },
    },
    Job: {
      path: 'jobs/:jobId',
      title: 'Job',
      shows: Job,
      load: () => import('./screens/JobScreen'),
    },
  },
};
