import {
  groupedBy,
  valueOf,
  type Entity,
  type Row,
  type RowChange,
} from '@pilotlight/domain';
import { columnOf, rowsWith, tableOf } from '../db/tables';
import type { Commit } from './commit';
import {
  idsOf,
  membersOf,
  parentRowOf,
  rootsOf,
  type Selection,
} from './groups';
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
  }
}

async function wakeCompanions(commit: Commit, { entity, ids }: Selection) {
  if (!entity.keptTogetherBy || ids.length === 0) return;
  const [table, bond] = [tableOf(entity), columnOf(entity.keptTogetherBy)];
  const { rows } = await commit.sql.query<Row>(
    `select id from ${table}
     where seq = 0 and ${bond} = any (array(select ${bond} from ${rowsWith(entity, 'id')}))`,
    [ids],
  );
  await resend(commit, { entity, ids: rows.map(row => row.id) });
}

function touchesShelf(loader: Loader, { entity, before, after }: RowChange) {
  const [, parent] = (after && parentRowOf(loader, entity, after)) ?? [];
  return [before, parent].some(row => row && loader.isShelved(row));
}

const bondOf = (entity: Entity, row: object | undefined) =>
  (row && entity.keptTogetherBy && valueOf(row, entity.keptTogetherBy)) || null;

/** An appliance that is itself new has no earlier jobs. */
const hasNewBond = (loader: Loader, { entity, after }: RowChange) =>
  entity.links.some(
    ([field, target]) =>
      field === entity.keptTogetherBy &&
      loader.isKnownAbsent(target, String(bondOf(entity, after))),
  );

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
      await wakeCompanions(commit, roots);
    }

    const isRebonded = ({ before, after }: RowChange) =>
      !!after && bondOf(entity, before) !== bondOf(entity, after);
    const joiners = select(
      change => isRebonded(change) && !hasNewBond(loader, change),
    );
    await wakeCompanions(commit, joiners);
    // A job that moves to another appliance leaves one history and joins another.
    await resend(
      commit,
      select(change => !!change.before && isRebonded(change)),
      { withdraw: true },
    );
  }
}
