import type { Actor } from '../access';
import {
  field,
  Overlay,
  valueOf,
  type Entity,
  type Row,
  type Rows,
  type Rulebook,
} from '../core';
import { dialableNumber } from '../phones';
import type { OutboxItem } from '../sync';
import {
  belongsToErased,
  erasedText,
  harmlessFields,
  isCustomersRecord,
  ownerLinks,
} from './details';
import { wasErasedSince } from './erasedNumber';

const isId = (value: unknown): value is string =>
  field.id.safeParse(value).success;
const isDate = (value: string) =>
  field.day.safeParse(value).success || field.instant.safeParse(value).success;

/** The id and owners that an unchecked payload names. */
function idsIn(entity: Entity, payload: object): Record<string, string> {
  const names = ['id', ...ownerLinks(entity).map(([name]) => name)];
  return Object.fromEntries(
    names.flatMap(name => {
      const value = valueOf(payload, name);
      return isId(value) ? [[name, value.toLowerCase()]] : [];
    }),
  );
}

function isAboutErased(
  rows: Rows,
  entity: Entity,
  { op, payload, updatedAt }: OutboxItem,
): boolean {
  const ids = idsIn(entity, payload);
  const stored = rows.find(entity, ids.id);
  const namesErasedNumber = Object.values(payload).some(value => {
    const phone = typeof value === 'string' && dialableNumber(value);
    return phone && wasErasedSince(rows, phone, updatedAt);
  });
  // A row that is gone may have gone with its customer, and the edit could never apply.
  const isOrphan = op === 'update' && !stored;
  return (
    namesErasedNumber ||
    isOrphan ||
    belongsToErased(rows, entity, { ...stored, ...ids })
  );
}

/** Takes erased customers' details out of handed-in work, and leaves it fit to apply. Other items stay as they are. */
export function withoutErased(
  items: readonly OutboxItem[],
  actor: Actor,
  rulebook: Rulebook,
  rows: Rows,
): OutboxItem[] {
  const harmless = harmlessFields(rulebook.entities);
  const blank = (name: string, value: unknown) => {
    if (name === 'lat' || name === 'lng') return null;
    const isDetail =
      typeof value === 'string' &&
      !harmless.includes(name) &&
      !isId(value) &&
      !isDate(value);
    return isDetail ? erasedText : value;
  };

  // The items are tried out, because later ones name rows that earlier ones make.
  const trial = new Overlay(rows);
  const theirs = new Set<string | undefined>();
  return items.map(item => {
    const entity = rulebook.entityNamed(item.entity);
    if (!entity || !item.payload || !isCustomersRecord(entity)) return item;
    const ids = idsIn(entity, item.payload);
    const isTheirs =
      Object.values(ids).some(id => theirs.has(id)) ||
      isAboutErased(trial, entity, item);
    try {
      const occasion = {
        id: item.id,
        actor,
        at: item.updatedAt,
        onServer: true,
      };
      trial.absorb(
        rulebook.judge(rulebook.check(item, actor), trial, occasion).changes,
      );
    } catch {
      if (isTheirs) theirs.add(ids.id);
    }
    return isTheirs
      ? {
          ...item,
          payload: JSON.parse(JSON.stringify(item.payload, blank)) as Row,
        }
      : item;
  });
}
