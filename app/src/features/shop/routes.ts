import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ShopSettings: undefined;
    }
  }
}

export const shop: Feature = {
  screens: {
    ShopSettings: {
      path: 'settings/shop',
      title: 'Shop',
      load: () => import('./screens/ShopSettingsScreen'),
      allowed: person => can(person, 'manageShop'),
      menu: {
        section: 'Settings',
        label: 'Shop',
        icon: 'storefront-outline',
        hint: 'Details, hours, windows and job types',
      },
    },
  },
};
