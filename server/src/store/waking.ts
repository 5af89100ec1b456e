import {
  groupedBy,
  Job,
  valueOf,
  type Entity,
  type Row,
  type RowChange,
} from '@pilotlight/domain';
import { columnOf, rowsWith, tableOf } from '../db/tables';
import { reassign } from './assignments';
import type { Commit } from './commit';
import { idsOf, membersOf, parentOf, rootsOf, type Selection } from './groups';
import type { Loader } from './loader';
import { shelfCutoff } from './shelving';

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

/** Whether the change is to a group that some device may have let go. */
function touchesOldWork(
  loader: Loader,
  cutoff: string,
  { entity, before, after }: RowChange,
): boolean {
  const isOld = (kind: Entity, row: Row | undefined) =>
    !!row &&
    (loader.isShelved(row) || (kind.settledOn?.(row) ?? cutoff) < cutoff);
  const [field, parent] = parentOf(entity) ?? [];
  const parentId = after && field && valueOf(after, field);
  return (
    isOld(entity, before) ||
    (!!parent &&
      typeof parentId === 'string' &&
      isOld(parent, loader.find(parent, parentId)))
  );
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
  const cutoff = shelfCutoff().toISOString();
  for (const [entity, group] of groupedBy(changes, change => change.entity)) {
    const select = (test: (change: RowChange) => boolean) => ({
      entity,
      ids: group.filter(test).map(change => change.id),
    });

    for (const roots of await rootsOf(
      commit.sql,
      select(change => touchesOldWork(loader, cutoff, change)),
    )) {
      await resend(commit, roots);
      if (roots.entity === Job) reassign(commit, roots.ids);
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
