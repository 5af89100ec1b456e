import { can, WarrantyClaim, type Person } from '@pilotlight/domain';
import { useRows } from '../../services/sync';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Claims: undefined;
      Claim: { claimId: string };
    }
  }
}

const allowed = (person: Person) => can(person, 'seeAllInvoices');

const useDraftCount = () =>
  useRows(rows => rows.where(WarrantyClaim, 'status', 'Draft').length, []);

export const warranty: Feature = {
  screens: {
    Claims: {
      path: 'claims',
      title: 'Warranty claims',
      allowed,
      load: () => import('./screens/ClaimsScreen'),
      menu: {
        section: 'Money',
        label: 'Warranty claims',
        icon: 'shield-checkmark-outline',
        hint: 'What to submit, and what providers owe',
        useCount: useDraftCount,
      },
    },
    Claim: {
      path: 'claims/:claimId',
      title: 'Warranty claim',
      allowed,
      shows: WarrantyClaim,
      load: () => import('./screens/ClaimScreen'),
    },
  },
};
