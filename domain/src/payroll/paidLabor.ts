import { centsIn, shareOf } from '../amounts';
import { isPresent, sumOf, type Rows } from '../core';
import { Document, isIssuedInvoice, lineCents, LineItem } from '../invoices';
import { Payment, Refund, wasTaken } from '../payments';
import { claimPaidLaborCents, WarrantyClaim } from '../warranty';

/** What one payer owes for a job, and the money that they have paid or had back. */
export interface Bill {
  laborCents: number;
  totalCents: number;
  receipts: { day: string; cents: number }[];
}

const laborIn = (lines: readonly LineItem[]) =>
  Math.max(
    0,
    sumOf(
      lines.filter(line => line.category === 'labor'),
      lineCents,
    ),
  );

function customersBill(rows: Rows, invoice: Document): Bill {
  const payments = rows
    .where(Payment, 'documentId', invoice.id)
    .filter(wasTaken);
  const refunds = payments
    .filter(payment => payment.refundedCents > 0)
    .flatMap(payment => rows.where(Refund, 'paymentId', payment.id))
    .filter(refund => refund.status === 'succeeded');
  return {
    laborCents: laborIn(
      rows
        .where(LineItem, 'documentId', invoice.id)
        .filter(line => !line.covered),
    ),
    totalCents: invoice.totalCents,
    receipts: [
      ...payments.map(({ day, amountCents }) => ({ day, cents: amountCents })),
      ...refunds.map(({ day, amountCents }) => ({ day, cents: -amountCents })),
    ],
  };
}

const providersBills = (rows: Rows, invoice: Document): Bill[] =>
  rows.where(WarrantyClaim, 'documentId', invoice.id).map(claim => ({
    laborCents: claimPaidLaborCents(claim),
    totalCents: claim.paidCents,
    receipts: claim.paidOn
      ? [{ day: claim.paidOn, cents: claim.paidCents }]
      : [],
  }));

export const billsOn = (rows: Rows, invoices: readonly Document[]): Bill[] =>
  invoices
    .filter(isIssuedInvoice)
    .flatMap(invoice => [
      customersBill(rows, invoice),
      ...providersBills(rows, invoice),
    ]);

/** Labor after discounts and before tax, in proportion to how much of each bill was paid by the end of a day. */
export const laborPaidBy = (bills: readonly Bill[], day: string) =>
  sumOf(bills, ({ laborCents, totalCents, receipts }) => {
    const paidCents = Math.min(
      totalCents,
      centsIn(receipts.filter(receipt => receipt.day <= day)),
    );
    return paidCents > 0 ? shareOf(laborCents, paidCents, totalCents) : 0;
  });

/** The jobs for which money came in or went back on a day. */
export const jobIdsPaidOn = (rows: Rows, day: string): string[] =>
  [
    ...rows.where(Payment, 'day', day),
    ...rows.where(WarrantyClaim, 'paidOn', day),
    ...rows
      .where(Refund, 'day', day)
      .map(refund => rows.find(Payment, refund.paymentId)),
  ]
    .map(money => rows.find(Document, money?.documentId)?.jobId)
    .filter(isPresent);
