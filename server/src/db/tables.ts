import { field, memoized, type Entity, type Row } from '@pilotlight/domain';
import * as z from 'zod';
import type { Sql } from './transaction';

// An entity's table and columns are its name and fields in snake case.

export const snakeCase = (name: string) =>
  name.replace(/([a-z])([A-Z]+)/g, '$1_$2').toLowerCase();

export const columnOf = memoized((name: string) => `"${snakeCase(name)}"`);

export const tableOf = memoized(
  ({ name }: Entity) =>
    `${snakeCase(name)
      .replace(/s$/, 'se')
      .replace(/(?<![aeiou])y$/, 'ie')}s`,
);

export const isoInstant = (column: string) =>
  `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export function isInstant(schema: unknown): boolean {
  return schema instanceof z.ZodNullable
    ? isInstant(schema.unwrap())
    : schema === field.instant;
}

const selectLists = new Map<string, string>();

/** The select list that gives an entity's rows: each declared field by name, and no other column. */
export function columnsOf(entity: Entity, alias = tableOf(entity)): string {
  const key = `${entity.name} ${alias}`;
  const list =
    selectLists.get(key) ??
    entity.fields
      .map(name => {
        const column = `${alias}.${columnOf(name)}`;
        return `${isInstant(entity.schema.shape[name]) ? isoInstant(column) : column} as "${name}"`;
      })
      .join();
  selectLists.set(key, list);
  return list;
}

/**
 * A FROM item named `r`, with the rows whose field holds one of the ids in $1. It makes one index
 * probe for each id: given `= any ($1)`, the planner may read the whole shop instead.
 */
export function rowsWith(
  entity: Entity,
  idField: string,
  columns = '*',
  condition = 'true',
) {
  const table = tableOf(entity);
  return `unnest($1::uuid[]) as wanted (value), lateral (
    select ${columns} from ${table} where ${table}.${columnOf(idField)} = wanted.value and ${condition} offset 0) r`;
}

/** `clauses` is the SQL that follows `select … from table`. */
export async function selectRows<R extends Row>(
  sql: Sql,
  entity: Entity<R>,
  clauses = '',
  values: unknown[] = [],
): Promise<R[]> {
  const { rows } = await sql.query<R>(
    `select ${columnsOf(entity)} from ${tableOf(entity)} ${clauses}`,
    values,
  );
  return rows;
}
