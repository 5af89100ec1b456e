import { randomUUID } from 'node:crypto';
import {
  addPart,
  editClaim,
  moveStock,
  recordSale,
  startClaim,
} from '@pilotlight/domain';

/** A drain pump that sells for $50.00. */
export const stocked = (onHand: number, values: object = {}) =>
  addPart.with({
    id: randomUUID(),
    sku: 'W10536347',
    name: 'Drain pump',
    priceCents: 5000,
    onHand,
    ...values,
  });

export const moved = (
  kind: any,
  partId: string,
  qty: number,
  values: object = {},
) => moveStock.with({ id: randomUUID(), kind, partId, qty, ...values });

export const sold = (documentId: string, values: object = {}) =>
  recordSale.with({ id: randomUUID(), documentId, ...values });

export const claimed = (
  invoice: { id: string; lineIds: string[] },
  values: object = {},
) =>
  startClaim.with({
    id: randomUUID(),
    documentId: invoice.id,
    lineIds: invoice.lineIds,
    provider: 'Hearthguard',
    claimNo: 'HG-20417',
    ...values,
  });

export const decided = (id: string, status: any, values: object = {}) =>
  editClaim.with({ id, status, ...values });

export const partLine = (partId: string, qty = 1) => ({
  category: 'part',
  description: 'Drain pump',
  unitCents: 5000,
  partId,
  qty,
});
