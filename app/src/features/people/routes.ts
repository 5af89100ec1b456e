import { can, HandIn, User, type Person } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';
import { useWaitingHandIns } from './hooks/useHandIns';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      People: undefined;
      AddPerson: undefined;
      Person: { userId: string };
      HandIn: { handInId: string };
      Account: undefined;
    }
  }
}

const allowed = (person: Person) => can(person, 'manageShop');

export const people: Feature = {
  screens: {
    People: {
      path: 'people',
      title: 'People',
      load: () => import('./screens/PeopleScreen'),
      allowed,
      menu: {
        section: 'Team',
        label: 'People',
        icon: 'shield-checkmark-outline',
        hint: 'Who works here, and what each may see',
        useCount: () => useWaitingHandIns().length,
      },
    },
    AddPerson: {
      path: 'people/new',
      title: 'Add a person',
      load: () => import('./screens/AddPersonScreen'),
      allowed,
    },
    Person: {
      path: 'people/:userId',
      title: 'Person',
      load: () => import('./screens/PersonScreen'),
      shows: User,
      allowed,
    },
    HandIn: {
      path: 'hand-ins/:handInId',
      title: 'Handed-in work',
      load: () => import('./screens/HandInScreen'),
      shows: HandIn,
      allowed,
    },
    Account: {
      path: 'account',
      title: 'My account',
      load: () => import('./screens/AccountScreen'),
      menu: {
        section: 'Account',
        label: 'My account',
        icon: 'person-circle-outline',
        hint: 'Password, devices and deletion',
      },
    },
  },
};
