import { can, Customer } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Customers: undefined;
      Customer: { customerId: string };
      Appliance: { applianceId: string };
    }
  }
}

export const customers: Feature = {
  background: () => import('./components/DirectoryKeeper'),
  screens: {
    Customers: {
      path: 'customers',
      title: 'Customers',
      load: () => import('./screens/CustomersScreen'),
      allowed: person => can(person, 'seeAllJobs'),
      menu: {
        section: 'Work',
        label: 'Customers',
        icon: 'people-outline',
        hint: 'Addresses, appliances and past jobs',
      },
    },
    Customer: {
      path: 'customers/:customerId',
      title: 'Customer',
      shows: Customer,
      load: () => import('./screens/CustomerScreen'),
    },
    Appliance: {
      path: 'appliances/:applianceId',
      title: 'Appliance',
      load: () => import('./screens/ApplianceScreen'),
    },
  },
};
