import * as z from 'zod';
import { permissions, roles } from '../access';
import { raiseAlert } from '../alerts';
import {
  conflict,
  defineEntity,
  field,
  onlyWith,
  type Change,
  type RowOf,
} from '../core';
import { countOf } from '../words';
import { User } from './user';

export const mostItemsHandedIn = 10_000;

/** The unsent work of a deactivated person's device. None of it applies until an owner accepts it. */
export const HandIn = defineEntity({
  name: 'handIn',
  noun: 'handed-in work',
  schema: z.object({
    id: field.id,
    userId: field.id,
    /** The rights with which the work is judged. */
    role: z.enum(roles),
    permissions: z.array(z.enum(permissions)),
    itemCount: field.count,
    status: z.enum(['waiting', 'accepted', 'rejected']),
    at: field.instant,
    decidedAt: field.instant.nullable(),
  }),
  links: { userId: User },
  reach: onlyWith('manageShop'),
  settledOn: handIn => handIn.decidedAt,
});
export type HandIn = RowOf<typeof HandIn>;

export const handInDecision = z.object({
  status: z.enum(['accepted', 'rejected']),
});
export type HandInDecision = z.infer<typeof handInDecision>['status'];

export function receiveHandIn(
  change: Change,
  id: string,
  person: User,
  itemCount: number,
) {
  change.insert(HandIn, {
    id,
    userId: person.id,
    role: person.role,
    permissions: person.permissions,
    itemCount,
    status: 'waiting',
    at: change.at,
    decidedAt: null,
  });
  raiseAlert(change, {
    to: 'manageShop',
    topic: 'handIn',
    recordId: id,
    title: `${person.name}’s device handed in ${countOf(itemCount, 'change')}`,
    body: 'They are deactivated, so nothing counts until you accept it.',
  });
}

/** A rejection can be taken back, as it may have covered money. An acceptance cannot. */
export function decideHandIn(
  change: Change,
  id: string,
  status: HandInDecision,
): HandIn {
  const handIn = change.get(HandIn, id);
  if (handIn.status === status) return handIn;
  if (handIn.status === 'accepted')
    throw conflict('This work was already accepted.');
  return change.patch(HandIn, id, { status, decidedAt: change.at });
}
