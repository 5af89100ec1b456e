import { plainAmount } from '../amounts';
import { groupedBy, sumOf } from '../core';
import type { Period } from '../dates';
import {
  documentStatusLabel,
  lineCategories,
  lineCategoryLabels,
} from '../invoices';
import {
  summarizeTakings,
  takingMethodLabels,
  takingMethods,
  takingsByDay,
  type Taking,
} from '../money';
import { refundKindLabels } from '../payments';
import type { InvoiceEntry } from './entries';

export const accountingReports = [
  'invoices',
  'payments',
  'daily-totals',
] as const;
export type AccountingReport = (typeof accountingReports)[number];

export const accountingFileName = (
  report: AccountingReport,
  { from, to }: Period,
) => `${report}-${from}-to-${to}.csv`;

const salesHeadings = [
  ...lineCategories.map(category => lineCategoryLabels[category]),
  'Tax',
  'Total',
];

const salesOf = (invoices: readonly InvoiceEntry[]) =>
  [
    ...lineCategories.map(category =>
      sumOf(invoices, invoice => invoice.salesCents[category]),
    ),
    sumOf(invoices, invoice => invoice.taxCents),
    sumOf(invoices, invoice => invoice.totalCents),
  ].map(plainAmount);

export const invoicesTable = (invoices: readonly InvoiceEntry[]) => [
  [
    'Invoice',
    'Date',
    'Due',
    'Customer',
    'Status',
    ...salesHeadings,
    'Paid',
    'Balance',
  ],
  ...invoices.map(invoice => [
    invoice.number,
    invoice.issuedOn,
    invoice.dueOn,
    invoice.customer,
    documentStatusLabel(invoice.status),
    ...salesOf([invoice]),
    plainAmount(invoice.paidCents),
    plainAmount(invoice.balanceCents),
  ]),
];

const kindLabels: Record<Taking['kind'], string> = {
  payment: 'Payment',
  ...refundKindLabels,
};

export const paymentsTable = (takings: readonly Taking[]) => [
  ['Date', 'Type', 'Method', 'Payer', 'For', 'Amount'],
  ...takings.map(({ day, kind, method, payer, reference, cents }) => [
    day,
    kindLabels[kind],
    takingMethodLabels[method],
    payer,
    reference,
    plainAmount(cents),
  ]),
];

export function dailyTotalsTable(
  invoices: readonly InvoiceEntry[],
  takings: readonly Taking[],
  period: Period,
) {
  const issued = groupedBy(invoices, invoice => invoice.issuedOn);
  return [
    [
      'Date',
      ...salesHeadings,
      ...takingMethods.map(method => takingMethodLabels[method]),
      'Takings',
    ],
    ...takingsByDay(takings, period).map(daily => [
      daily.day,
      ...salesOf(issued.get(daily.day) ?? []),
      ...summarizeTakings(daily.takings).methods.map(({ cents }) =>
        plainAmount(cents),
      ),
      plainAmount(daily.cents),
    ]),
  ];
}
