import * as z from 'zod';
import { shareOf } from '../amounts';
import {
  defineEntity,
  field,
  groupedBy,
  onlyWith,
  sortedBy,
  sumOf,
  type RowOf,
  type Rows,
} from '../core';
import { Document, linesOf } from '../invoices';
import { Job } from '../jobs';

export const claimStatuses = [
  'Draft',
  'Submitted',
  'Approved',
  'Denied',
  'Paid',
] as const;
export type ClaimStatus = (typeof claimStatuses)[number];

export const claimFields = {
  /** Blank on a draft that was made in the field. */
  provider: field.label,
  claimNo: field.label,
  status: z.enum(claimStatuses),
  denialReason: field.line.nullable(),
  /** What became of the amount that the provider did not pay. */
  denialAction: z.enum(['billCustomer', 'writeOff']).nullable(),
};

export const WarrantyClaim = defineEntity({
  name: 'warrantyClaim',
  noun: 'warranty claim',
  schema: z.object({
    id: field.id,
    jobId: field.id.nullable(),
    documentId: field.id,
    ...claimFields,
    lineIds: z.array(field.id),
    /** What its lines would add to the customer's total, tax included. Fixed once it is no longer a draft. */
    claimedCents: field.cents,
    /** The labor in that, before tax and after discounts. */
    laborCents: field.cents,
    paidCents: field.cents,
    submittedOn: field.day.nullable(),
    /** The shop's own day on which the provider's money came. */
    paidOn: field.day.nullable(),
    /** When it was paid or denied. */
    closedAt: field.instant.nullable(),
    createdAt: field.instant,
  }),
  links: { jobId: Job, documentId: Document },
  travelsWith: 'documentId',
  settledOn: claim => claim.closedAt,
  reach: onlyWith('seeAllInvoices'),
  audited: true,
});
export type WarrantyClaim = RowOf<typeof WarrantyClaim>;

export const claimsOf = (rows: Rows, documentId: string) =>
  sortedBy(
    rows.where(WarrantyClaim, 'documentId', documentId),
    claim => claim.createdAt,
    claim => claim.id,
  );

export const claimedLines = (
  rows: Rows,
  { documentId, lineIds }: WarrantyClaim,
) => linesOf(rows, documentId).filter(line => lineIds.includes(line.id));

export const providerName = ({ provider }: WarrantyClaim) =>
  provider || 'No provider yet';

export const isWithProvider = ({ status }: WarrantyClaim) =>
  status === 'Submitted' || status === 'Approved';

/** The labor that the provider has paid for, in proportion when it paid short. */
export const claimPaidLaborCents = ({
  laborCents,
  paidCents,
  claimedCents,
}: WarrantyClaim) =>
  paidCents > 0 ? shareOf(laborCents, paidCents, claimedCents) : 0;

/** What each provider still owes, the most first. Open claims never leave a device, so this is whole there too. */
export function owedByProviders(rows: Rows) {
  const groups = groupedBy(
    rows.all(WarrantyClaim).filter(isWithProvider),
    claim => claim.provider.toLowerCase(),
  );
  const debts = Array.from(groups, ([id, claims]) => ({
    id,
    provider: claims[0]?.provider ?? id,
    count: claims.length,
    cents: sumOf(claims, claim => claim.claimedCents),
  }));
  return sortedBy(debts, debt => -debt.cents);
}
