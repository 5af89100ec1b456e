import {
  entitiesInHistory,
  rulebook,
  type HistoryFilter,
  type LoggedChange,
  type Row,
  type RowChange,
} from '@pilotlight/domain';
import { columnOf, isoInstant, tableOf } from '../db/tables';
import type { Sql } from '../db/transaction';

const ownerLinks = ['customerId', 'userId', 'partId'];

/** A record, what belongs to it, and all that has ever travelled with those. */
export async function familyOf(sql: Sql, recordId: string): Promise<string[]> {
  const belongings = entitiesInHistory().flatMap(entity =>
    entity.links
      .filter(([name]) => ownerLinks.includes(name))
      .map(
        ([name]) =>
          `union all select id from ${tableOf(entity)} where ${columnOf(name)} = $1`,
      ),
  );
  const family = new Set<string>();
  let { rows } = await sql.query<Row>(
    `select $1::uuid as id ${belongings.join(' ')}`,
    [recordId],
  );
  while (rows.length > 0) {
    const generation = rows.map(({ id }) => id).filter(id => !family.has(id));
    for (const id of generation) family.add(id);
    ({ rows } = await sql.query<Row>(
      'select distinct row_id as id from history where parent_id = any ($1)',
      [generation],
    ));
  }
  return [...family];
}

export interface LogSearch extends Omit<HistoryFilter, 'recordId'> {
  rowIds?: string[];
  /** The id of the last change already read. */
  before?: string;
  limit: number;
}

/** Logged changes, the last to reach the server first: a device's clock cannot bury one in the past. */
export async function readLog(
  sql: Sql,
  { userId, kind, rowIds, before, limit }: LogSearch,
): Promise<LoggedChange[]> {
  const values: unknown[] = [];
  const bind = (value: unknown) => `$${values.push(value)}`;
  const conditions = [
    userId && `user_id = ${bind(userId)}`,
    rowIds && `row_id = any (${bind(rowIds)})`,
  ];
  if (before) {
    const [seq, position] = before.split('.').map(bind);
    conditions.push(
      `seq <= ${seq} and (seq < ${seq} or position < ${position})`,
    );
  }

  // A search for each entity of a kind can follow an index, however rare the kind is.
  const names = entitiesInHistory(kind).map(entity => entity.name);
  if (names.length === 0) return [];
  const ofEntities =
    kind && !rowIds
      ? names.map(name => `entity = ${bind(name)}`)
      : [`entity = any (${bind(names)})`];
  const newestFirst = `order by seq desc, position desc limit ${limit}`;
  // A record's few changes are found by row and then sorted, never by walking back through them all.
  const searches = ofEntities.map(
    ofEntity =>
      `(select * from history where ${[ofEntity, ...conditions].filter(Boolean).join(' and ')} ${rowIds ? 'offset 0' : newestFirst})`,
  );

  const { rows } = await sql.query<LoggedChange>(
    `select seq || '.' || position as id, entity, row_id as "rowId", user_id as "userId",
       ${isoInstant('at')} as at, before, after, overruled,
       (select ${isoInstant('c.at')} from commits c where c.seq = page.seq) as "arrivedAt"
     from (select * from (${searches.join(' union all ')}) found ${newestFirst}) page
     ${newestFirst}`,
    values,
  );
  return rows;
}

/** Those of these changes' rows that were deleted since, as changes that would put them back. */
export async function deletedAmong(
  sql: Sql,
  log: readonly LoggedChange[],
): Promise<RowChange[]> {
  const { rows } = await sql.query<{ name: string; id: string; row: Row }>(
    `select entity as name, row_id as id, before as row from history
     where row_id = any ($1) and before is not null and after is null`,
    [log.map(change => change.rowId)],
  );
  return rows.flatMap(({ name, id, row }) => {
    const entity = rulebook.entityNamed(name);
    return entity ? { entity, id, before: undefined, after: row } : [];
  });
}
