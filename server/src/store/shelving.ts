import {
  Job,
  msPerDay,
  rulebook,
  workingSetDays,
  type Entity,
} from '@pilotlight/domain';
import { columnOf, tableOf } from '../db/tables';
import { unassign } from './assignments';
import type { Commit } from './commit';
import { idsOf, membersOf } from './groups';

interface Root {
  id: string;
  /** Roots with the same bundle stay or leave together. */
  bundle: string;
  isSettled: boolean;
}

/** A device that has been away for longer than this starts afresh. */
const catchUpDays = 90;

/** The spare day covers every time zone. */
export const shelfCutoff = () =>
  new Date(Date.now() - (workingSetDays + 2) * msPerDay);

/** The groups of the working set whose every row was settled before the cutoff. */
async function settledGroups({ sql }: Commit, root: Entity, cutoff: Date) {
  const bond = root.keptTogetherBy
    ? `coalesce(${columnOf(root.keptTogetherBy)}, id)`
    : 'id';
  const { rows: roots } = await sql.query<Root>(
    `select id, ${bond} as bundle, coalesce(settled_at < $1, false) as "isSettled" from ${tableOf(root)}
     where seq > 0 ${root.travelsWith ? `and ${columnOf(root.travelsWith)} is null` : ''}`,
    [cutoff],
  );
  const settled = new Set(
    roots.filter(row => row.isSettled).map(row => row.id),
  );
  const groups = await membersOf(sql, { entity: root, ids: [...settled] });
  for (const { members } of groups.filter(({ entity }) => entity.settledOn)) {
    for (const { settledAt, rootId } of members)
      if (!settledAt || settledAt >= cutoff) settled.delete(rootId);
  }
  const liveBundles = new Set(
    roots.filter(({ id }) => !settled.has(id)).map(({ bundle }) => bundle),
  );
  const leaving = new Set(
    roots.filter(({ bundle }) => !liveBundles.has(bundle)).map(({ id }) => id),
  );
  return {
    leaving: groups.map(({ entity, members }) =>
      idsOf({
        entity,
        members: members.filter(({ rootId }) => leaving.has(rootId)),
      }),
    ),
    settledIds: [...settled],
  };
}

/** Takes groups that were settled before the cutoff out of the working set, and so off every device. */
export async function shelveSettled(commit: Commit, cutoff = shelfCutoff()) {
  for (const root of rulebook.entities.filter(entity => entity.settledOn)) {
    const { leaving, settledIds } = await settledGroups(commit, root, cutoff);
    for (const { entity, ids } of leaving) {
      if (ids.length === 0) continue;
      await commit.sql.query(
        `update ${tableOf(entity)} set seq = 0 where id = any ($1)`,
        [ids],
      );
      commit.noteRemoved(entity, ids);
    }
    // A job that stays for a later one on its appliance is now an earlier visit, to its own crew too.
    if (root === Job) unassign(commit, settledIds);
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
