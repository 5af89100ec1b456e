import { distinct, groupedBy, rulebook, type Entity } from '@pilotlight/domain';
import { tableOf } from '../db/tables';
import { valuesOf, type Member, type Sql } from '../db/transaction';
import type { Selection } from '../store';

const without = (ids: readonly string[], others: readonly string[]) => {
  const excluded = new Set(others);
  return ids.filter(id => !excluded.has(id));
};

function visibleIds(sql: Sql, entities: readonly Entity[]) {
  return valuesOf<string[] | null>(
    sql,
    entities.map(
      entity =>
        `select json_agg(id) from ${tableOf(entity)} where ${entity.directory ? 'true' : 'seq > 0'}`,
    ),
  );
}

/**
 * The rows that a person has gained and lost by being put on jobs and taken off them. The row
 * policies themselves are asked, as of the earlier commit and as of now, so no entity needs code here.
 */
export async function reassignedRows(
  sql: Sql,
  member: Member,
  sinceSeq: number,
) {
  const entities = rulebook.entities.filter(
    entity => entity.reach(member) === 'some',
  );
  await sql.query(`select set_config('pilotlight.as_of', $1, true)`, [
    sinceSeq,
  ]);
  const then = await visibleIds(sql, entities);
  await sql.query(`set local pilotlight.as_of = ''`);
  const now = await visibleIds(sql, entities);

  const difference = (from: typeof now, less: typeof now): Selection[] =>
    entities
      .map((entity, index) => ({
        entity,
        ids: without(from[index] ?? [], less[index] ?? []),
      }))
      .filter(({ ids }) => ids.length > 0);
  return { gained: difference(now, then), lost: difference(then, now) };
}

/** The rows that were deleted or shelved since a commit, and have not come back. */
export async function removedRows(
  sql: Sql,
  member: Member,
  sinceSeq: number,
): Promise<Selection[]> {
  const { rows } = await sql.query<{ entity: string; ids: string[] }>(
    'select entity, to_json(ids) as ids from removals where seq > $1',
    [sinceSeq],
  );
  const removed: Selection[] = [];
  for (const [name, removals] of groupedBy(rows, row => row.entity)) {
    const entity = rulebook.entityNamed(name);
    if (!entity || entity.reach(member) === 'none') continue;
    const ids = distinct(removals.flatMap(removal => removal.ids));
    const [present] = await valuesOf<string[] | null>(
      sql,
      [
        `select json_agg(id) from ${tableOf(entity)} where id = any ($1) and seq <> 0`,
      ],
      [ids],
    );
    removed.push({ entity, ids: without(ids, present ?? []) });
  }
  return removed;
}
