import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';
import { useOpenReviewCount } from './hooks/useOpenReviewCount';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Money: undefined;
      NeedsReview: undefined;
    }
  }
}

export const money: Feature = {
  screens: {
    Money: {
      path: 'money',
      title: 'Money today',
      allowed: person => can(person, 'seeMoney'),
      load: () => import('./screens/MoneyScreen'),
      menu: {
        section: 'Money',
        label: 'Money today',
        icon: 'wallet-outline',
        hint: 'Takings, and what is outstanding',
      },
    },
    NeedsReview: {
      path: 'needs-review',
      title: 'Needs review',
      allowed: person => can(person, 'seeAllInvoices'),
      load: () => import('./screens/NeedsReviewScreen'),
      menu: {
        section: 'Money',
        label: 'Needs review',
        icon: 'flag-outline',
        hint: 'Overpayments and other money to sort out',
        useCount: useOpenReviewCount,
      },
    },
  },
};
