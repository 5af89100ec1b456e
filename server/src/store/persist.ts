import {
  groupedBy,
  isPresent,
  memoized,
  valueOf,
  type Entity,
  type Row,
  type RowChange,
} from '@pilotlight/domain';
import { snakeCase, tableOf } from '../db/tables';
import type { Commit } from './commit';

const layoutOf = memoized((entity: Entity) => {
  const table = tableOf(entity);
  const fields = [
    ...entity.fields.filter(name => name !== 'shopId'),
    'stamps',
  ].map(name => ({ name, column: snakeCase(name) }));
  const columns = [...fields.map(({ column }) => `"${column}"`), 'settled_at'];
  const assignments = [...columns, 'seq']
    .filter(column => column !== '"id"')
    .map(column => `${column} = excluded.${column}`);
  const insert = `insert into ${table} (shop_id, seq, ${columns.join()})
    select $1, $2, ${columns.join()} from json_populate_recordset(null::${table}, $3)`;
  const update = `${insert} on conflict (shop_id, id) do update set ${assignments.join()}`;
  return { fields, statements: { insert, update } };
});

function writeRows(
  { sql, shopId, seq }: Commit,
  entity: Entity,
  rows: Row[],
  mode: 'insert' | 'update',
) {
  if (rows.length === 0) return;
  const { fields, statements } = layoutOf(entity);
  const records = rows.map(row => {
    const record: Record<string, unknown> = {
      settled_at: entity.settledOn?.(row),
    };
    for (const { name, column } of fields) {
      const value = valueOf(row, name);
      if (value !== null) record[column] = value;
    }
    return record;
  });
  sql.send(statements[mode], [shopId, seq, JSON.stringify(records)]);
}

/** Writes row changes with at most three statements for each entity. */
export function persist(commit: Commit, changes: readonly RowChange[]) {
  for (const [entity, group] of groupedBy(changes, change => change.entity)) {
    const deleted = group
      .filter(change => !change.after)
      .map(change => change.id);
    if (deleted.length > 0) {
      commit.sql.send(`delete from ${tableOf(entity)} where id = any ($1)`, [
        deleted,
      ]);
      commit.noteRemoved(entity, deleted);
    }
    const rowsThat = (existed: boolean) =>
      group
        .filter(change => !!change.before === existed)
        .map(change => change.after)
        .filter(isPresent);
    writeRows(commit, entity, rowsThat(true), 'update');
    writeRows(commit, entity, rowsThat(false), 'insert');
    commit.noteChanged(entity);
  }
}
