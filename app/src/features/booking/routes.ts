import { can } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      BookJob:
        | {
            customerId?: string;
            applianceId?: string;
            techId?: string;
            date?: string;
            window?: string;
          }
        | undefined;
      BookingSettings: undefined;
    }
  }
}

export const booking: Feature = {
  screens: {
    BookJob: {
      path: 'book',
      title: 'Book a job',
      load: () => import('./screens/BookJobScreen'),
      allowed: person => can(person, 'dispatch'),
    },
    BookingSettings: {
      path: 'settings/booking-page',
      title: 'Booking page',
      load: () => import('./screens/BookingSettingsScreen'),
      allowed: person => can(person, 'manageShop'),
      menu: {
        section: 'Settings',
        label: 'Booking page',
        icon: 'globe-outline',
        hint: 'The link and QR code for booking online',
      },
    },
  },
};
