import * as z from 'zod';
import { can, type Actor } from '../access';
import {
  defineEntity,
  field,
  whenChanged,
  type Change,
  type RowOf,
} from '../core';
import { Document } from '../invoices';
import { Job } from '../jobs';
import { Part } from './part';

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
  reach: actor => (seesAllMovements(actor) ? 'all' : 'some'),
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

/** What a movement adds to the shelf. A use counts in full, and its open backorder makes up what the shelf lacked. */
export function stockEffect({ kind, qty, status }: PartMovement): number {
  if (kind === 'backorder') return status === 'open' ? qty : 0;
  if (status === 'closed') return 0;
  return kind === 'receive' || kind === 'recount' ? qty : -qty;
}

/** The only place where `onHand` changes. It works by difference, because no device holds every movement. */
export const stockFollowsMovements = whenChanged(
  PartMovement,
  (change, before, after) => {
    if (!after) return;
    const { id, onHand } = change.get(Part, after.partId);
    change.patch(Part, id, {
      onHand: onHand + stockEffect(after) - (before ? stockEffect(before) : 0),
    });
  },
);
