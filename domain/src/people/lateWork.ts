import { can, permissionTable, type Permission } from '../access';
import { raiseAlert } from '../alerts';
import { demand, derivedId, type Change } from '../core';
import { msPerDay } from '../dates';
import { User } from './user';

/** A phone can stay out of signal, and so not know that it has lost a job or a permission, for about this long. */
export const lateWorkMs = 14 * msPerDay;

/**
 * Like `demand`, but honours a permission that the person still had when they acted.
 * Only their device says when that was, so the owners are told, and only money
 * already taken may arrive later than a phone stays out of signal.
 */
export function demandAtTheTime(change: Change, permission: Permission) {
  if (can(change.actor, permission)) return;
  const person = change.find(User, change.actor.id);
  const revokedAt = person?.revokedAt[permission];
  if (!revokedAt || change.at >= revokedAt)
    return demand(change.actor, permission);
  const isStale =
    Date.parse(change.arrivedAt) > Date.parse(revokedAt) + lateWorkMs;
  if (isStale && permission !== 'takePayments')
    return demand(change.actor, permission);

  raiseAlert(change, {
    id: derivedId(person.id, permission, revokedAt),
    to: 'manageShop',
    topic: 'person',
    recordId: person.id,
    title: `Late work from ${person.name} was accepted`,
    body: `Their device dates it before “${permissionTable[permission].label}” was switched off. History shows what they changed.`,
  });
}
