import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Export: undefined;
    }
  }
}

export const shopExport: Feature = {
  screens: {
    Export: {
      path: 'export',
      title: 'Export',
      allowed: person => can(person, 'seeMoney'),
      load: () => import('./screens/ExportScreen'),
      menu: {
        section: 'Settings',
        label: 'Export',
        icon: 'download-outline',
        hint: 'Every record and photo, to keep',
      },
    },
  },
};
