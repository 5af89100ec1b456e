import {
  countOf,
  daysOverdue,
  documentKindLabels,
  formatMoney,
  formatShortDate,
  isOwed,
  localDay,
  type Document,
} from '@pilotlight/domain';

/** `today`, `Jan 7`, or with the year when it is another. */
function shortDay(day: string, today: string): string {
  return day === today ? 'today' : formatShortDate(day, today);
}

/** The date that matters most about a document: `3 days overdue`, `Due Jan 21`, `Issued today`. */
export function timingOf(
  document: Document,
  timezone: string,
  today: string,
): string {
  const { dueOn, issuedOn, createdAt } = document;
  const late = daysOverdue(document, today);
  if (late > 0) return countOf(late, 'day overdue', 'days overdue');
  if (isOwed(document)) {
    return dueOn ? `Due ${shortDay(dueOn, today)}` : 'Due on completion';
  }
  return issuedOn
    ? `Issued ${shortDay(issuedOn, today)}`
    : `Started ${shortDay(localDay(createdAt, timezone), today)}`;
}

/** The amount that matters most about a document. */
export function headlineOf(document: Document): {
  label: string;
  amount: string;
} {
  const { status, balanceCents, totalCents } = document;
  if (balanceCents < 0)
    return { label: 'Customer’s credit', amount: formatMoney(-balanceCents) };
  if (isOwed(document))
    return { label: 'Amount due', amount: formatMoney(balanceCents) };
  const kind = documentKindLabels[document.kind];
  return {
    label: status === 'Void' ? 'Canceled amount' : `${kind} total`,
    amount: formatMoney(totalCents),
  };
}

export const termsInWords = (days: number) =>
  days === 0 ? 'On receipt' : `Net ${days}`;
