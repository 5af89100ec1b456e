import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DeleteAccount: undefined;
      DeleteShop: undefined;
    }
  }
}

export const deletion: Feature = {
  screens: {
    DeleteAccount: {
      path: 'account/delete',
      title: 'Delete my account',
      load: () => import('./screens/DeleteAccountScreen'),
    },
    DeleteShop: {
      path: 'delete-shop',
      title: 'Delete the shop',
      load: () => import('./screens/DeleteShopScreen'),
      allowed: person => can(person, 'manageShop'),
    },
  },
};
