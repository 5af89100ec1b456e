import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CounterSale: undefined;
    }
  }
}

export const counter: Feature = {
  screens: {
    CounterSale: {
      path: 'counter',
      title: 'Counter sale',
      allowed: person =>
        can(person, 'seeAllInvoices') && can(person, 'writeInvoices'),
      load: () => import('./screens/CounterSaleScreen'),
      menu: {
        section: 'Work',
        label: 'Counter sale',
        icon: 'storefront-outline',
        hint: 'Sell parts and appliances',
      },
    },
  },
};
