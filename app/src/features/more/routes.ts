import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      More: undefined;
    }
  }
}

export const more: Feature = {
  screens: {
    More: {
      path: 'more',
      title: 'More',
      load: () => import('./screens/MoreScreen'),
    },
  },
};
