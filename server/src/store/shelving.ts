import {
  Job,
  msPerDay,
  rulebook,
  workingSetDays,
  type Entity,
} from '@pilotlight/domain';
import { columnOf, tableOf } from '../db/tables';
import { reassign } from './assignments';
import type { Commit } from './commit';
import { membersOf, type Selection } from './groups';

/** A device that has been away for longer than this starts afresh. */
const catchUpDays = 90;

/** The spare day covers every time zone. */
export const shelfCutoff = () =>
  new Date(Date.now() - (workingSetDays + 2) * msPerDay);

async function settledGroups(
  { sql }: Commit,
  root: Entity,
  cutoff: Date,
): Promise<Selection[]> {
  const table = tableOf(root);
  const bond = root.keptTogetherBy
    ? `coalesce(${columnOf(root.keptTogetherBy)}, id)`
    : 'id';
  const { rows: bundles } = await sql.query<{ ids: string[] }>(
    `select json_agg(id) as ids from ${table}
     where seq > 0 ${root.travelsWith ? `and ${columnOf(root.travelsWith)} is null` : ''}
     group by ${bond} having bool_and(coalesce(settled_at < $1, false))`,
    [cutoff],
  );
  if (bundles.length === 0) return [];

  const groups = await membersOf(sql, {
    entity: root,
    ids: bundles.flatMap(bundle => bundle.ids),
  });
  const unsettled = new Set(
    groups
      .filter(({ entity }) => entity.settledOn)
      .flatMap(({ members }) =>
        members.filter(({ settledAt }) => !settledAt || settledAt >= cutoff),
      )
      .map(member => member.rootId),
  );
  const leaving = new Set(
    bundles.flatMap(({ ids }) =>
      ids.some(id => unsettled.has(id)) ? [] : ids,
    ),
  );
  return groups
    .map(({ entity, members }) => ({
      entity,
      ids: members
        .filter(member => leaving.has(member.rootId))
        .map(member => member.id),
    }))
    .filter(({ ids }) => ids.length > 0);
}

/** Takes groups that were settled before the cutoff out of the working set, and so off every device. */
export async function shelveSettled(commit: Commit, cutoff = shelfCutoff()) {
  for (const root of rulebook.entities.filter(entity => entity.settledOn)) {
    for (const { entity, ids } of await settledGroups(commit, root, cutoff)) {
      await commit.sql.query(
        `update ${tableOf(entity)} set seq = 0 where id = any ($1)`,
        [ids],
      );
      commit.noteRemoved(entity, ids);
      if (entity === Job) await reassign(commit, ids);
    }
  }
}

/** Drops what only a very old cursor would need. */
export async function forgetOldCommits({ sql, seq }: Commit) {
  await sql.query(
    `with dropped as (
       delete from commits where at < now() - make_interval(days => $1) and seq < $2 returning seq
     ), horizon as (
       select max(seq) as seq from dropped
     ), ended as (
       delete from assignments where to_seq <= (select seq from horizon)
     )
     delete from removals where seq <= (select seq from horizon)`,
    [catchUpDays, seq - 1],
  );
}
