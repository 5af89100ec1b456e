import { can, permissionTable, type Permission } from '../access';
import { raiseAlert } from '../alerts';
import { demand, derivedId, type Change } from '../core';
import { User } from './user';

/**
 * Like `demand`, but honours a permission that the person still had when they acted.
 * Only their device says when that was, so the owners are told.
 */
export function demandAtTheTime(change: Change, permission: Permission) {
  if (can(change.actor, permission)) return;
  const person = change.find(User, change.actor.id);
  const revokedAt = person?.revokedAt[permission];
  if (!revokedAt || change.at >= revokedAt)
    return demand(change.actor, permission);

  raiseAlert(change, {
    id: derivedId(person.id, permission, revokedAt),
    at: revokedAt,
    to: 'manageShop',
    topic: 'person',
    recordId: person.id,
    title: `Late work from ${person.name} was accepted`,
    body: `Their device dates it before “${permissionTable[permission].label}” was switched off. History shows what they changed.`,
  });
}
