import type { Sql } from '../db/transaction';

/** Drops the background work whose data holds any of these values, unless it is another shop's. */
export async function dropTasksNaming(
  sql: Sql,
  shopId: string,
  values: readonly string[],
) {
  for (const table of ['pgboss.job', 'pgboss.archive']) {
    await sql.query(
      `delete from ${table}
       where coalesce(data ->> 'shopId', $1) = $1 and jsonb_path_query_array(data, '$.*') ?| $2`,
      [shopId, values],
    );
  }
}
