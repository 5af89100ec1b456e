import { sortedBy, valueOf, type Entity, type Row, type Rows } from '../core';
import type { Period } from '../dates';
import { Document, documentTitle, payerName } from '../invoices';
import {
  Payment,
  paymentMethodLabels,
  paymentMethods,
  Refund,
  wasTaken,
} from '../payments';
import { WarrantyClaim } from '../warranty';

export const takingMethods = [...paymentMethods, 'warranty'] as const;
export type TakingMethod = (typeof takingMethods)[number];

export const takingMethodLabels: Record<TakingMethod, string> = {
  ...paymentMethodLabels,
  warranty: 'Warranty',
};

/** Money that came in, or went back out. */
export interface Taking {
  id: string;
  kind: 'payment' | Refund['kind'];
  method: TakingMethod;
  /** Negative when it went out. */
  cents: number;
  /** The shop's own day. */
  day: string;
  at: string;
  /** Who took it, or handed it back. Null when nobody at the shop touched it. */
  personId: string | null;
  documentId: string | null;
  payer: string;
  /** Such as `Invoice #0042`. */
  reference: string;
}

/** An entity whose rows move money. */
export interface TakingSource<R extends Row = Row> {
  entity: Entity<R>;
  /** The field that holds the shop's day on which the money moved. */
  dayField: string;
  /** Null if this row moved none. */
  takingOf(row: R, rows: Rows): Taking | null;
}

function paidToward(
  rows: Rows,
  { documentId, method }: Pick<Taking, 'documentId' | 'method'>,
) {
  const invoice = rows.find(Document, documentId);
  return {
    method,
    documentId,
    payer: invoice ? payerName(rows, invoice) : 'Unknown payer',
    reference: invoice ? documentTitle(invoice) : 'No invoice',
  };
}

const payments: TakingSource<Payment> = {
  entity: Payment,
  dayField: 'day',
  takingOf(payment, rows) {
    if (!wasTaken(payment)) return null;
    const { id, day, at, amountCents, takenById } = payment;
    return {
      id,
      day,
      at,
      kind: 'payment',
      cents: amountCents,
      personId: takenById,
      ...paidToward(rows, payment),
    };
  },
};

const refunds: TakingSource<Refund> = {
  entity: Refund,
  dayField: 'day',
  takingOf(
    { id, day, at, kind, status, amountCents, givenById, paymentId },
    rows,
  ) {
    const payment = rows.find(Payment, paymentId);
    if (!payment || status !== 'succeeded') return null;
    return {
      id,
      day,
      at,
      kind,
      cents: -amountCents,
      personId: givenById,
      ...paidToward(rows, payment),
    };
  },
};

const claims: TakingSource<WarrantyClaim> = {
  entity: WarrantyClaim,
  dayField: 'paidOn',
  takingOf({ id, paidOn, closedAt, paidCents, documentId, provider }, rows) {
    if (!paidOn || !closedAt || paidCents === 0) return null;
    return {
      id,
      day: paidOn,
      at: closedAt,
      kind: 'payment',
      cents: paidCents,
      personId: null,
      ...paidToward(rows, { documentId, method: 'warranty' }),
      payer: provider,
    };
  },
};

/** All that counts in takings, on a device and on the server alike. */
export const takingSources: readonly TakingSource[] = [
  payments,
  refunds,
  claims,
];

/** Newest first. The server passes `rowsOf`, so as to read only the period's rows. */
export function takingsIn(
  rows: Rows,
  { from, to }: Period,
  rowsOf: (entity: Entity) => readonly Row[] = entity => rows.all(entity),
): Taking[] {
  const takings = takingSources.flatMap(source =>
    rowsOf(source.entity).flatMap(row => {
      const day = valueOf(row, source.dayField);
      const isInPeriod = typeof day === 'string' && from <= day && day <= to;
      return (isInPeriod && source.takingOf(row, rows)) || [];
    }),
  );
  return sortedBy(
    takings,
    taking => taking.day,
    taking => taking.at,
    taking => taking.id,
  ).reverse();
}
