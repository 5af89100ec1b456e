import isEqual from 'fast-deep-equal';
import {
  conflict,
  valueOf,
  type Censor,
  type Change,
  type Entity,
  type Row,
} from '../core';
import { Lead } from '../leads';
import { User } from '../people';
import { Conversation } from '../texts';
import {
  belongsToErased,
  blanksFor,
  detailFieldsOf,
  erasedWhole,
  isCustomersRecord,
  ownerLinks,
} from './details';
import { wasErasedSince } from './erasedNumber';

const phoneFields = new Map<Entity, string>([
  [Lead, 'fromPhone'],
  [Conversation, 'phone'],
]);

function refuseIfErased(change: Change, entity: Entity, row: Row) {
  const phone = valueOf(row, phoneFields.get(entity) ?? '');
  if (
    belongsToErased(change, entity, row) ||
    (typeof phone === 'string' && wasErasedSince(change, phone, change.at))
  ) {
    throw conflict(
      `This customer’s details were erased, so the ${entity.noun} cannot be kept.`,
    );
  }
}

function keepAccountDeleted(before: User | undefined, after: User) {
  if (before?.email === null && (after.email !== null || after.active)) {
    throw conflict(
      `${before.name} deleted their account. Add them as a new person.`,
    );
  }
}

/**
 * Lets no write bring back what was erased, whichever rule makes it. The rest
 * of the write stands, so a late payment counts, without its check number.
 */
export const keepErased: Censor = (change, entity, before, after) => {
  if (entity === User)
    keepAccountDeleted(before as User | undefined, after as User);
  if (!isCustomersRecord(entity)) return undefined;
  if (erasedWhole.includes(entity)) {
    if (!before) refuseIfErased(change, entity, after);
    return undefined;
  }

  const isSet = (name: string) =>
    !before || valueOf(before, name) !== valueOf(after, name);
  const isMoved = ownerLinks(entity).some(([name]) => isSet(name));
  const details = detailFieldsOf(entity).filter(name => isMoved || isSet(name));
  if (details.length === 0) return undefined;

  const blanks = blanksFor(entity, after);
  // Asked first, so that everyday writes load no customer.
  const bringsDetails = details.some(
    name => !isEqual(valueOf(after, name), blanks[name]),
  );
  return bringsDetails && belongsToErased(change, entity, after)
    ? blanks
    : undefined;
};
