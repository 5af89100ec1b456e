import {
  groupedBy,
  isPresent,
  valueOf,
  type Entity,
  type Row,
  type RowChange,
} from '@pilotlight/domain';
import { snakeCase, tableOf } from '../db/tables';
import type { Commit } from './commit';

async function writeRows(
  { sql, shopId, seq }: Commit,
  entity: Entity,
  rows: Row[],
  mode: 'insert' | 'update',
) {
  if (rows.length === 0) return;
  const fields = [
    ...entity.fields.filter(name => name !== 'shopId'),
    'stamps',
  ].map(name => [name, snakeCase(name)] as const);
  const records = rows.map(row => {
    const record: Record<string, unknown> = {
      settled_at: entity.settledOn?.(row),
    };
    for (const [name, column] of fields)
      record[column] = valueOf(row, name) ?? undefined;
    return record;
  });

  const table = tableOf(entity);
  const columns = [...fields.map(([, column]) => `"${column}"`), 'settled_at'];
  const assignments = [...columns, 'seq']
    .filter(column => column !== '"id"')
    .map(column => `${column} = excluded.${column}`);
  await sql.query({
    name: `${mode}-${table}`,
    text: `insert into ${table} (shop_id, seq, ${columns.join()})
           select $1, $2, ${columns.join()} from json_populate_recordset(null::${table}, $3)
           ${mode === 'update' ? `on conflict (shop_id, id) do update set ${assignments.join()}` : ''}`,
    values: [shopId, seq, JSON.stringify(records)],
  });
}

/** Writes row changes with at most three statements for each entity. */
export async function persist(commit: Commit, changes: readonly RowChange[]) {
  for (const [entity, group] of groupedBy(changes, change => change.entity)) {
    const deleted = group
      .filter(change => !change.after)
      .map(change => change.id);
    if (deleted.length > 0) {
      await commit.sql.query(
        `delete from ${tableOf(entity)} where id = any ($1)`,
        [deleted],
      );
      commit.noteRemoved(entity, deleted);
    }
    const rowsThat = (existed: boolean) =>
      group
        .filter(change => !!change.before === existed)
        .map(change => change.after)
        .filter(isPresent);
    await writeRows(commit, entity, rowsThat(true), 'update');
    await writeRows(commit, entity, rowsThat(false), 'insert');
    commit.noteChanged(entity);
  }
}
