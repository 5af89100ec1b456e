import { rulebook, type Entity } from '@pilotlight/domain';
import { tableOf } from '../db/tables';
import type { Member, Sql } from '../db/transaction';
import { accessChanged } from '../store';
import { outOfSight, reassignedRows, removedRows } from './comingsAndGoings';
import {
  decodeCursor,
  encodeCursor,
  highestId,
  startPass,
  viewOf,
  type Cursor,
  type Pass,
} from './cursor';
import { readNews, readRecentReceipts, type News } from './news';
import { throughOwnJobs } from './ownRows';
import { RowsAsJson, type Page } from './page';

/** Past this many, starting afresh is cheaper than listing what has gone. */
const mostRemovals = 50_000;

export interface PullRequest {
  since?: string;
  queuedSince?: string;
  limit: number;
}

function rowsAfter(entity: Entity, member: Member, pass: Pass) {
  const own =
    pass.from === 0 &&
    entity.reach(member) === 'some' &&
    throughOwnJobs(entity);
  // `+ 0` keeps the planner off the index of all rows, when a technician's few are found sooner through their jobs.
  const seq = own ? 'seq + 0' : 'seq';
  return `where ${own || 'true'} and ${seq} > 0 and (${seq}, id) > ($1, $2) and ${seq} <= $3 order by ${seq}, id`;
}

/** Adds up to `limit` rows of a pass, and returns where it stopped, if it did. */
async function walk(
  sql: Sql,
  changes: RowsAsJson,
  member: Member,
  pass: Pass,
  wanted: (entity: Entity) => boolean,
  limit: number,
): Promise<Pass | undefined> {
  let room = limit;
  for (const [entityIndex, entity] of rulebook.entities.entries()) {
    if (entityIndex < pass.entityIndex || !wanted(entity)) continue;
    const after =
      entityIndex === pass.entityIndex
        ? [pass.lastSeq, pass.lastId]
        : [pass.from, highestId];
    const nextRows = rowsAfter(entity, member, pass);
    const count = await changes.add(sql, entity, `${nextRows} limit $4`, [
      ...after,
      pass.to,
      room,
    ]);
    if (count === room) {
      const { rows } = await sql.query<Pick<Pass, 'lastSeq' | 'lastId'>>(
        `select seq as "lastSeq", id as "lastId" from ${tableOf(entity)} ${nextRows} offset $4 limit 1`,
        [...after, pass.to, room - 1],
      );
      return { ...pass, entityIndex, ...rows[0] };
    }
    room -= count;
  }
  return undefined;
}

/** Adds the rows that the person has gained without their changing, and returns those that have gone. */
async function reconcile(
  sql: Sql,
  changes: RowsAsJson,
  member: Member,
  cursor: Cursor,
  news: News,
) {
  const gone =
    news.removedCount > 0 ? await removedRows(sql, member, cursor.head) : [];
  if (news.isReassigned) {
    const { gained, lost } = await reassignedRows(sql, member, cursor.head);
    await Promise.all(
      gained.map(rows => changes.addById(sql, rows, cursor.head)),
    );
    gone.push(...lost);
  }
  return outOfSight(sql, gone);
}

/**
 * Reads the next page for a cursor, from one snapshot. Rows can change between pages, so
 * passes follow each other until one ends at the newest commit. Only then is `more` false.
 */
export async function pull(
  sql: Sql,
  member: Member,
  { since, queuedSince, limit }: PullRequest,
): Promise<Page> {
  const view = viewOf(member);
  const presented = decodeCursor(since);
  const news = await readNews(
    sql,
    member,
    presented?.view === view ? presented : undefined,
  );
  if (!news) throw accessChanged();
  const { head, token } = news;
  const cursor =
    news.canResume && news.removedCount <= mostRemovals ? presented : undefined;

  const changes = new RowsAsJson();
  const removed = cursor
    ? await reconcile(sql, changes, member, cursor, news)
    : {};
  const receipts = cursor
    ? news.receipts
    : await readRecentReceipts(sql, member.id, queuedSince);

  const current = cursor?.pass ?? startPass(cursor?.head ?? 0, head);
  const wanted = (entity: Entity) =>
    entity.reach(member) !== 'none' &&
    (current.from === 0 || news.entities.includes(entity.name));
  const pass =
    (await walk(sql, changes, member, current, wanted, limit)) ??
    (current.to < head ? startPass(current.to, head) : undefined);
  return {
    changes,
    removed,
    receipts,
    cursor: encodeCursor({ head, token, view, pass }),
    more: !!pass,
    reset: !cursor,
  };
}
