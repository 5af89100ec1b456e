import { isPresent, type Entity, type Rows } from '../core';
import { User } from '../people';
import type { FieldValues, Particular } from './entry';
import { narratorOf, recordName } from './narrators';
import { labelFor, nothing, spellValue } from './values';

const neverTold = ['id', 'shopId', 'createdAt', 'updatedAt', 'recordedOffline'];

function spell(entity: Entity, name: string, values: FieldValues, rows: Rows) {
  function nameBehind(id: string) {
    const linked = entity.links.find(([link]) => link === name)?.[1];
    for (const target of linked ? [linked] : ([User, entity] as Entity[])) {
      const row = rows.find(target, id);
      if (row)
        return (
          narratorOf(target).shortName?.(row) ?? recordName(target, row, rows)
        );
    }
    return linked && `A deleted ${linked.noun}`;
  }
  return (
    narratorOf(entity).spell?.(values)[name] ||
    spellValue(entity, name, values[name], rows, nameBehind)
  );
}

function toldFields(entity: Entity, values: FieldValues) {
  const { untold = [], labels } = narratorOf(entity);
  return Object.keys(values)
    .filter(name => !untold.includes(name) && !neverTold.includes(name))
    .map(name => ({ name, label: labels?.[name] ?? labelFor(name) }));
}

/** From what to what each field went. */
export function differences(
  entity: Entity,
  before: FieldValues,
  after: FieldValues,
  rows: Rows,
): Particular[] {
  return toldFields(entity, after).map(({ name, label }) => {
    const [from, to] = [before, after].map(values =>
      spell(entity, name, values, rows),
    );
    return to && to !== from ? { label, from, to } : { label, to: 'Changed' };
  });
}

/** What is worth telling of a whole row. */
export function facts(
  entity: Entity,
  values: FieldValues,
  rows: Rows,
): Particular[] {
  const { essentials } = narratorOf(entity);
  return toldFields(entity, values)
    .filter(({ name }) => essentials?.includes(name) ?? values[name] !== false)
    .map(({ name, label }) => {
      const to = spell(entity, name, values, rows);
      return to && to !== nothing ? { label, to } : undefined;
    })
    .filter(isPresent);
}
