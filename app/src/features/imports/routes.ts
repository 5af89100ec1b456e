import { can, importPermissions, type ImportKind } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Import: { kind?: ImportKind } | undefined;
    }
  }
}

export const imports: Feature = {
  screens: {
    Import: {
      path: 'import',
      title: 'Import',
      load: () => import('./screens/ImportScreen'),
      allowed: person =>
        Object.values(importPermissions).some(permission =>
          can(person, permission),
        ),
      menu: {
        section: 'Settings',
        label: 'Import',
        icon: 'cloud-upload-outline',
        hint: 'Bring in a list from a spreadsheet',
      },
    },
  },
};
