import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Accounting: undefined;
    }
  }
}

export const accounting: Feature = {
  screens: {
    Accounting: {
      path: 'accounting',
      title: 'Accounting',
      allowed: person => can(person, 'seeMoney'),
      load: () => import('./screens/AccountingScreen'),
      menu: {
        section: 'Money',
        label: 'Accounting',
        icon: 'calculator-outline',
        hint: 'Files for your bookkeeper',
      },
    },
  },
};
