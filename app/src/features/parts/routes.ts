import { can, Part, type Person } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Parts: undefined;
      Part: { partId: string };
      Backorders: undefined;
    }
  }
}

const allowed = (person: Person) => can(person, 'manageParts');

export const parts: Feature = {
  screens: {
    Parts: {
      path: 'parts',
      title: 'Parts',
      allowed,
      load: () => import('./screens/PartsScreen'),
      menu: {
        section: 'Work',
        label: 'Parts',
        icon: 'cube-outline',
        hint: 'Stock, costs and backorders',
      },
    },
    Part: {
      path: 'parts/:partId',
      title: 'Part',
      allowed,
      shows: Part,
      load: () => import('./screens/PartScreen'),
    },
    Backorders: {
      path: 'backorders',
      title: 'Backorders',
      allowed,
      load: () => import('./screens/BackordersScreen'),
    },
  },
};
