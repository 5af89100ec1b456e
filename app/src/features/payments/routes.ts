import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TakePayment: { documentId: string };
    }
  }
}

export const payments: Feature = {
  screens: {
    TakePayment: {
      path: 'invoices/:documentId/pay',
      title: 'Take payment',
      allowed: person => can(person, 'takePayments'),
      load: () => import('./screens/TakePaymentScreen'),
    },
  },
};
