import { sortedBy, type Rows } from '../core';
import { daysOverdue, Document, isOwed, owedCents } from '../invoices';

const ages = [
  { label: 'Not overdue', from: 0, to: 0 },
  { label: '1–30 days overdue', from: 1, to: 30 },
  { label: '31–60 days overdue', from: 31, to: 60 },
  { label: '61–90 days overdue', from: 61, to: 90 },
  { label: 'Over 90 days overdue', from: 91, to: Infinity },
];

/** What customers owe, by age. Unpaid invoices never leave a device, so this is whole there too. */
export function receivablesOf(rows: Rows, today: string) {
  const invoices = sortedBy(
    rows.all(Document).filter(isOwed),
    invoice => invoice.dueOn ?? today,
  );
  return {
    invoices,
    cents: owedCents(invoices),
    ages: ages.map(({ label, from, to }) => {
      const aged = invoices.filter(invoice => {
        const days = daysOverdue(invoice, today);
        return from <= days && days <= to;
      });
      return {
        label,
        isOverdue: from > 0,
        invoices: aged,
        cents: owedCents(aged),
      };
    }),
  };
}
