import * as z from 'zod';
import { can, type Actor } from '../access';
import { Part, seesParts } from '../catalog';
import {
  defineEntity,
  field,
  whenChanged,
  type Change,
  type RowOf,
} from '../core';
import { Document } from '../invoices';
import { Job } from '../jobs';

export const movementKind = z.enum([
  'receive',
  'use',
  'sell',
  'return',
  'backorder',
  'recount',
]);

export const seesAllMovements = (actor: Actor) =>
  can(actor, 'manageParts') || can(actor, 'seeAllInvoices');

/** A use or a sale has the id of the invoice line that bills it. */
export const PartMovement = defineEntity({
  name: 'partMovement',
  noun: 'stock movement',
  schema: z.object({
    id: field.id,
    partId: field.id,
    kind: movementKind,
    /** For a recount, how far the count was off, either way. For an open backorder, how many are still to come. */
    qty: z.int(),
    jobId: field.id.nullable(),
    documentId: field.id.nullable(),
    /** Only a backorder is ever open. A closed use or sale was put back. */
    status: z.enum(['open', 'fulfilled', 'closed']),
    at: field.instant,
  }),
  links: { partId: Part, jobId: Job, documentId: Document },
  travelsWith: 'jobId',
  settledOn: ({ status, at }) => (status === 'open' ? null : at),
  reach(actor) {
    if (seesAllMovements(actor)) return 'all';
    return seesParts(actor) ? 'some' : 'none';
  },
  audited: true,
});
export type PartMovement = RowOf<typeof PartMovement>;

export type NewMovement = Pick<PartMovement, 'id' | 'partId' | 'kind' | 'qty'> &
  Partial<PartMovement>;

export const insertMovement = (change: Change, movement: NewMovement) =>
  change.insert(PartMovement, {
    jobId: null,
    documentId: null,
    status: 'fulfilled',
    at: change.at,
    ...movement,
  });

/** A backorder that someone asked for, where the others follow from a use or a sale. */
export const isOrder = ({ kind, jobId, documentId }: PartMovement) =>
  kind === 'backorder' && jobId !== null && documentId === null;

/** What a movement adds to the shelf. A use counts in full, and its open backorder makes up what the shelf lacked. */
export function stockEffect(movement: PartMovement): number {
  const { kind, qty, status } = movement;
  if (isOrder(movement)) return status === 'fulfilled' ? -qty : 0;
  if (kind === 'backorder') return status === 'open' ? qty : 0;
  if (status === 'closed') return 0;
  return kind === 'receive' || kind === 'recount' ? qty : -qty;
}

/** The only place where `onHand` changes. It works by difference, because no device holds every movement. */
export const stockFollowsMovements = whenChanged(
  PartMovement,
  (change, before, after) => {
    const movement = after ?? before;
    if (!movement || (!after && !isOrder(movement))) return;
    const { id, onHand } = change.get(Part, movement.partId);
    change.patch(Part, id, {
      onHand:
        onHand +
        (after ? stockEffect(after) : 0) -
        (before ? stockEffect(before) : 0),
    });
  },
);
