import * as z from 'zod';
import { Part } from '../catalog';
import {
  defineRule,
  demand,
  field,
  invalid,
  type Change,
  type Rows,
} from '../core';
import { seenTaxRates } from '../invoices';
import { fillBackorders } from './backorders';
import { PartCost } from './costs';
import { fitPart, jobTakingParts } from './fitting';
import {
  insertMovement,
  movementKind,
  PartMovement,
  type NewMovement,
} from './movement';
import { orderPart } from './orders';
import { takeOut } from './outgoing';

export const movementLabels: Record<PartMovement['kind'], string> = {
  receive: 'Received',
  use: 'Used',
  sell: 'Sold',
  return: 'Returned to supplier',
  backorder: 'Backordered',
  recount: 'Counted',
};

/** `2 × Drain pump` */
export const goodsOf = (
  rows: Rows,
  { qty, partId }: Pick<PartMovement, 'qty' | 'partId'>,
) => `${qty} × ${rows.find(Part, partId)?.name ?? 'a part'}`;

const atLeastOne = 'Must be at least 1.';
export const stockQty = field.count.min(1, atLeastOne);

function receive(
  change: Change,
  movement: NewMovement,
  costCents?: number | null,
) {
  const { id, partId, qty, at } = insertMovement(change, movement);
  if (typeof costCents === 'number') {
    change.insert(PartCost, { id, partId, qty, at, costCents });
  }
  fillBackorders(change, partId);
}

function returnToSupplier(change: Change, movement: NewMovement) {
  const { onHand } = change.get(Part, movement.partId);
  if (movement.qty > onHand) {
    throw invalid(`That is more than the ${onHand} in stock.`, 'qty');
  }
  insertMovement(change, movement);
}

function recount(change: Change, counted: NewMovement) {
  const { id, onHand } = change.patch(Part, counted.partId, {
    needsRecount: false,
  });
  insertMovement(change, { ...counted, qty: counted.qty - onHand });
  fillBackorders(change, id);
}

export const moveStock = defineRule({
  entity: PartMovement,
  op: 'create',
  needs: 'signedIn',
  input: z.object({
    id: field.id,
    partId: field.id,
    kind: movementKind,
    /** For a recount, how many are on the shelf. */
    qty: field.count.default(1),
    /** For a receipt, what each one cost. */
    costCents: field.cents.nullish(),
    /** For a use or a backorder. */
    jobId: field.id.nullish(),
    // The rest are for a use.
    documentId: field.id.optional(),
    unitCents: field.cents.optional(),
    taxRates: seenTaxRates.optional(),
  }),
  describe: (movement, rows) =>
    `${movementLabels[movement.kind]}: ${goodsOf(rows, movement)}`,
  apply(change, { jobId, costCents, ...input }) {
    const { id, partId, kind, qty } = input;
    if (qty === 0 && kind !== 'recount') throw invalid(atLeastOne, 'qty');
    if (kind === 'use' && jobId) return fitPart(change, { ...input, jobId });

    const movement = { id, partId, kind, qty };
    if (kind === 'backorder' && jobId) {
      return orderPart(change, jobTakingParts(change, jobId), movement);
    }

    demand(change.actor, 'manageParts');
    switch (kind) {
      case 'use':
      case 'backorder':
        throw invalid('Name the job that the part is for.', 'jobId');
      case 'sell':
        return takeOut(change, movement);
      case 'receive':
        return receive(change, movement, costCents);
      case 'return':
        return returnToSupplier(change, movement);
      case 'recount':
        return recount(change, movement);
    }
  },
});
