import { can, Document, seesPrices } from '@pilotlight/domain';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Invoices: undefined;
      Document: { documentId: string };
      PriceList: undefined;
      InvoiceSettings: undefined;
    }
  }
}

export const invoices: Feature = {
  screens: {
    Invoices: {
      path: 'invoices',
      title: 'Invoices',
      allowed: person => can(person, 'seeAllInvoices'),
      load: () => import('./screens/InvoicesScreen'),
      menu: {
        section: 'Money',
        label: 'Invoices',
        icon: 'receipt-outline',
        hint: 'Estimates, and who owes what',
        topBar: true,
      },
    },
    Document: {
      path: 'invoices/:documentId',
      title: 'Invoice',
      shows: Document,
      allowed: seesPrices,
      load: () => import('./screens/DocumentScreen'),
    },
    PriceList: {
      path: 'settings/prices',
      title: 'Price list',
      allowed: person => can(person, 'manageShop'),
      load: () => import('./screens/PriceListScreen'),
      menu: {
        section: 'Settings',
        label: 'Price list',
        icon: 'pricetags-outline',
        hint: 'Fees and flat-rate repairs',
      },
    },
    InvoiceSettings: {
      path: 'settings/invoices',
      title: 'Tax and terms',
      allowed: person => can(person, 'manageShop'),
      load: () => import('./screens/InvoiceSettingsScreen'),
      menu: {
        section: 'Settings',
        label: 'Tax and terms',
        icon: 'calculator-outline',
        hint: 'Tax rates, due dates and the invoice footer',
      },
    },
  },
};
