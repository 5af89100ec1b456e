import {
  distinct,
  groupedBy,
  rulebook,
  type SyncPage,
} from '@pilotlight/domain';
import { rowsWith, tableOf } from '../db/tables';
import type { Member, Sql } from '../db/transaction';
import type { Selection } from '../store';
import { throughOwnJobs } from './ownRows';

const without = (ids: readonly string[], others: readonly string[]) => {
  const excluded = new Set(others);
  return ids.filter(id => !excluded.has(id));
};

async function idsFrom(sql: Sql, rows: string, values?: unknown[]) {
  const [found] = await sql.prepared<{ ids: string[] | null }>(
    `select json_agg(id) as ids from ${rows}`,
    values,
  );
  return found?.ids ?? [];
}

/**
 * The rows that came with the jobs that a person was put on, and went with those that they were
 * taken off. The row policies themselves are asked, as of then and now, so no entity needs code here.
 */
export async function reassignedRows(
  sql: Sql,
  member: Member,
  sinceSeq: number,
) {
  const entities = rulebook.entities.filter(
    entity => entity.reach(member) === 'some' && throughOwnJobs(entity),
  );
  const narrowJobs = (changedSince: number | '', asOf: number | '') =>
    sql.send(
      `select set_config('pilotlight.changed_since', $1, true), set_config('pilotlight.as_of', $2, true)`,
      [changedSince, asOf],
    );
  const visibleIds = (asOf: number | '') => {
    narrowJobs(sinceSeq, asOf);
    return Promise.all(
      entities.map(entity =>
        idsFrom(
          sql,
          `${tableOf(entity)} where ${throughOwnJobs(entity)} and seq <> 0`,
        ),
      ),
    );
  };
  const [then, now] = await Promise.all([visibleIds(sinceSeq), visibleIds('')]);
  narrowJobs('', '');

  const difference = (from: typeof now, less: typeof now): Selection[] =>
    entities
      .map((entity, index) => ({
        entity,
        ids: without(from[index] ?? [], less[index] ?? []),
      }))
      .filter(({ ids }) => ids.length > 0);
  return { gained: difference(now, then), lost: difference(then, now) };
}

/** The rows that were deleted or shelved since a commit. */
export async function removedRows(
  sql: Sql,
  member: Member,
  sinceSeq: number,
): Promise<Selection[]> {
  const removals = await sql.prepared<{ name: string; ids: string[] }>(
    'select entity as name, to_json(ids) as ids from removals where seq > $1',
    [sinceSeq],
  );
  return removals.flatMap(({ name, ids }) => {
    const entity = rulebook.entityNamed(name);
    return entity && entity.reach(member) !== 'none' ? { entity, ids } : [];
  });
}

/** Leaves out the rows that have come back, or that the person still sees through another job. */
export async function outOfSight(sql: Sql, gone: readonly Selection[]) {
  const removed: SyncPage['removed'] = {};
  await Promise.all(
    Array.from(
      groupedBy(gone, rows => rows.entity),
      async ([entity, selections]) => {
        const ids = distinct(selections.flatMap(rows => rows.ids));
        const present = rowsWith(entity, 'id', 'id', 'seq <> 0');
        const absent = without(ids, await idsFrom(sql, present, [ids]));
        if (absent.length > 0) removed[entity.name] = absent;
      },
    ),
  );
  return removed;
}
