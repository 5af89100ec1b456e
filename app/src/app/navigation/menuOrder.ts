/** More's entries, the most used first. Any that is not named here follows, in its own section. */
const byImportance = [
  ...[
    'Dispatch',
    'Customers',
    'Leads',
    'Calendar',
    'Replies',
    'Jobs',
    'MyDay',
    'Parts',
    'CounterSale',
    'Alerts',
  ],
  ...['Money', 'Invoices', 'NeedsReview', 'Claims', 'Accounting'],
  ...['People', 'TimeClock', 'Timesheets', 'Payroll', 'History'],
  ...[
    'ShopSettings',
    'PriceList',
    'InvoiceSettings',
    'BookingSettings',
    'PayRules',
    'AddOns',
    'MailSettings',
    'Import',
    'Export',
  ],
  ...['Account', 'Sync'],
];

export const menuRank = (screen: string) =>
  byImportance.includes(screen)
    ? byImportance.indexOf(screen)
    : byImportance.length;
