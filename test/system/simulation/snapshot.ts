import type { Database } from '../../../server/src/db/database';
import { asServer } from '../../../server/src/db/transaction';

/**
 * Copies one shop's rows from every table, and gives a function that puts them back. To that
 * shop's devices this is a restored backup, while the other seeds on the server carry on.
 */
export async function snapshotShop(database: Database, shopId: string) {
  const tables = await asServer(database, async sql => {
    await sql.query('select from shops where id = $1 for no key update', [
      shopId,
    ]);
    const { rows: names } = await sql.query(
      `select table_name from information_schema.columns where table_schema = 'public' and column_name = 'shop_id'`,
    );
    const selects = names.map(
      ({ table_name: name }) =>
        `select '${name}' as name, json_agg(t)::text as rows from ${name} t where shop_id = $1`,
    );
    return (await sql.query(selects.join(' union all '), [shopId])).rows;
  });

  return () =>
    asServer(database, async sql => {
      await sql.query('select from shops where id = $1 for update', [shopId]);
      await sql.query(
        tables
          .map(({ name }) => `delete from ${name} where shop_id = '${shopId}'`)
          .join(';'),
      );
      for (const { name, rows } of tables) {
        if (rows)
          await sql.query(
            `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`,
            [rows],
          );
      }
    });
}
