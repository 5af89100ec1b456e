import { can, type Person } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AddOns: undefined;
      MailSettings: undefined;
    }
  }
}

const allowed = (person: Person) => can(person, 'manageShop');

export const addOns: Feature = {
  screens: {
    AddOns: {
      path: 'settings/add-ons',
      title: 'Add-ons',
      allowed,
      load: () => import('./screens/AddOnsScreen'),
      menu: {
        section: 'Settings',
        label: 'Add-ons',
        icon: 'extension-puzzle-outline',
        hint: 'Phone line, cards, accounting and files',
      },
    },
    MailSettings: {
      path: 'settings/email',
      title: 'Email',
      allowed,
      load: () => import('./screens/MailSettingsScreen'),
      menu: {
        section: 'Settings',
        label: 'Email',
        icon: 'mail-outline',
        hint: 'The server that sends your invoices',
      },
    },
  },
};
