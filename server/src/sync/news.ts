import type { Member, Sql } from '../db/transaction';
import { stillAssigned } from '../store';
import type { Cursor } from './cursor';

/** What has happened in a shop since a cursor, short of the rows themselves. */
export interface News {
  head: number;
  token: string;
  canResume: boolean;
  entities: string[];
  receipts: string[];
  removedCount: number;
  isReassigned: boolean;
}

export async function readNews(
  sql: Sql,
  member: Member,
  cursor: Cursor | undefined,
): Promise<News | undefined> {
  const since = cursor?.head ?? stillAssigned;
  const text = `select seq as head, token,
             exists (select from commits where seq = $1 and token = $2) as "canResume",
             array(select distinct unnest(entities) from commits where seq > $3) as entities,
             to_json(array(select unnest(item_ids) from commits where seq > $1 and user_id::text = $4)) as receipts,
             (select coalesce(sum(cardinality(ids)), 0) from removals where seq > $1) as "removedCount",
             exists (
               select from assignments where to_seq > $1 and (from_seq > $1 or to_seq < ${stillAssigned})
             ) as "isReassigned"
           from commits order by seq desc limit 1`;
  const [news] = await sql.prepared<News>(text, [
    since,
    cursor?.token,
    cursor?.pass?.from || since,
    member.id,
  ]);
  return news;
}

/** For a reset: the receipts for all that the device may still have queued, or else the last hour's. */
export async function readRecentReceipts(
  sql: Sql,
  personId: string,
  queuedSince: string | undefined,
): Promise<string[]> {
  const { rows } = await sql.query<{ ids: string[] }>(
    `select to_json(item_ids) as ids from commits
     where user_id = $1 and latest_item_at >= coalesce($2, now() - interval '1 hour')
     order by latest_item_at desc limit $3`,
    [personId, queuedSince, queuedSince ? null : 10],
  );
  return rows.flatMap(row => row.ids);
}
