import { centsIn, formatMoney } from '../amounts';
import { sortedBy, type Rows } from '../core';
import { formatDate } from '../dates';
import {
  amountAskedFor,
  linesOf,
  taxLabel,
  totalsOf,
  type Document,
} from '../invoices';
import {
  Payment,
  paymentName,
  Refund,
  refundKindLabels,
  wasTaken,
} from '../payments';

export interface Sum {
  label: string;
  amount: string;
  isTotal: boolean;
}

const sum = (label: string, cents: number, isTotal = false): Sum => ({
  label,
  amount: formatMoney(cents),
  isTotal,
});

function movementsOn(rows: Rows, documentId: string) {
  const payments = rows
    .where(Payment, 'documentId', documentId)
    .filter(wasTaken);
  const refunds = payments
    .flatMap(({ id }) => rows.where(Refund, 'paymentId', id))
    .filter(refund => refund.status === 'succeeded');
  return sortedBy(
    [
      ...payments.map(payment => ({
        ...payment,
        name: paymentName(payment),
        cents: -payment.amountCents,
      })),
      ...refunds.map(refund => ({
        ...refund,
        name: refundKindLabels[refund.kind],
        cents: refund.amountCents,
      })),
    ],
    movement => movement.at,
  );
}

function paidSums(
  rows: Rows,
  { id, paidCents }: Document,
  withPayments: boolean,
): Sum[] {
  const movements = withPayments ? movementsOn(rows, id) : [];
  const isWholeList =
    movements.length > 0 && paidCents + centsIn(movements) === 0;
  if (isWholeList)
    return movements.map(({ name, day, cents }) =>
      sum(`${name}, ${formatDate(day)}`, cents),
    );
  return paidCents > 0 ? [sum('Paid', -paidCents)] : [];
}

/** What accepting an estimate would make due at once, or zero if it asks for no deposit. */
export const depositToAccept = ({
  kind,
  depositCents,
  totalCents,
}: Document) =>
  kind === 'estimate' ? Math.min(depositCents ?? 0, totalCents) : 0;

/** The one amount that the customer looks for. */
export function headlineSum(document: Document): Sum {
  const { kind, status, totalCents, balanceCents } = document;
  if (balanceCents < 0) return sum('Your credit', -balanceCents);
  if (kind === 'estimate') return sum('Estimate total', totalCents);
  if (status === 'Paid') return sum('Paid in full', totalCents);
  const askedCents = amountAskedFor(document);
  return sum(
    askedCents < balanceCents ? 'Deposit due' : 'Amount due',
    askedCents,
  );
}

export function sumsOf(
  rows: Rows,
  document: Document,
  withPayments: boolean,
): Sum[] {
  const { subtotalCents, taxes, totalCents } = totalsOf(
    linesOf(rows, document.id),
    document,
  );
  const { balanceCents, taxExempt } = document;
  const paid = paidSums(rows, document, withPayments);
  const sums = [
    sum('Subtotal', subtotalCents),
    ...taxes.map(tax => sum(taxLabel(tax), tax.taxCents)),
  ];
  if (taxes.length === 0) sums.push(sum(taxExempt ? 'Tax (exempt)' : 'Tax', 0));
  sums.push(sum('Total', totalCents, true), ...paid);
  if (paid.length > 0)
    sums.push(
      sum(
        balanceCents < 0 ? 'Credit' : 'Balance',
        Math.abs(balanceCents),
        true,
      ),
    );
  if (depositToAccept(document) > 0)
    sums.push(sum('Deposit on accepting', depositToAccept(document)));
  return sums;
}
