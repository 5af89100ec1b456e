import {
  groupedBy,
  Job,
  valueOf,
  type Entity,
  type RowChange,
} from '@pilotlight/domain';
import { columnOf, tableOf } from '../db/tables';
import { reassign } from './assignments';
import type { Commit } from './commit';
import { idsOf, membersOf, parentOf, rootsOf, type Selection } from './groups';
import type { Loader } from './loader';

/** Sends whole groups out again. With `withdraw`, devices that may no longer see them drop them. */
async function resend(
  commit: Commit,
  roots: Selection,
  { withdraw = false } = {},
) {
  if (roots.ids.length === 0) return;
  for (const { entity, ids } of (await membersOf(commit.sql, roots)).map(
    idsOf,
  )) {
    await commit.sql.query(
      `update ${tableOf(entity)} set seq = $2 where id = any ($1) and seq <> $2`,
      [ids, commit.seq],
    );
    commit.noteChanged(entity);
    if (withdraw) commit.noteRemoved(entity, ids);
    if (entity === Job) await reassign(commit, ids);
  }
}

async function shelvedCompanions(
  { sql }: Commit,
  { entity, ids }: Selection,
): Promise<Selection> {
  if (!entity.keptTogetherBy || ids.length === 0) return { entity, ids: [] };
  const [table, bond] = [tableOf(entity), columnOf(entity.keptTogetherBy)];
  const { rows } = await sql.query<{ id: string }>(
    `select id from ${table}
     where seq = 0 and ${bond} = any (array(select ${bond} from ${table} where id = any ($1)))`,
    [ids],
  );
  return { entity, ids: rows.map(row => row.id) };
}

function touchesShelf(
  loader: Loader,
  { entity, id, after }: RowChange,
): boolean {
  const [field, parent] = parentOf(entity) ?? [];
  return (
    loader.isShelved(entity, id) ||
    !!(
      after &&
      field &&
      parent &&
      loader.isShelved(parent, valueOf(after, field))
    )
  );
}

const bondOf = (entity: Entity, row: object | undefined) =>
  (row && entity.keptTogetherBy && valueOf(row, entity.keptTogetherBy)) || null;

/** Brings back to the working set every group that these changes touch or join. */
export async function wakeGroups(
  commit: Commit,
  loader: Loader,
  changes: readonly RowChange[],
) {
  for (const [entity, group] of groupedBy(changes, change => change.entity)) {
    const select = (test: (change: RowChange) => boolean) => ({
      entity,
      ids: group.filter(test).map(change => change.id),
    });

    for (const roots of await rootsOf(
      commit.sql,
      select(change => touchesShelf(loader, change)),
    )) {
      await resend(commit, roots);
      await resend(commit, await shelvedCompanions(commit, roots));
    }

    const isRebonded = ({ before, after }: RowChange) =>
      !!after && bondOf(entity, before) !== bondOf(entity, after);
    await resend(commit, await shelvedCompanions(commit, select(isRebonded)));
    // A job that moves to another appliance leaves one history and joins another.
    await resend(
      commit,
      select(change => !!change.before && isRebonded(change)),
      { withdraw: true },
    );
  }
}
