import type { ImportKind } from '@pilotlight/domain';
import type { Database } from '../db/database';
import { asShop } from '../db/transaction';

const pageSize = 1000;
const beforeEveryId = '00000000-0000-0000-0000-000000000000';

const pages: Record<ImportKind, string> = {
  customers: `select id, name, phones, email, notes,
                     array(select line from addresses where customer_id = customers.id) as lines
              from customers where shop_id = $1 and id > $2 order by id limit $3`,
  parts:
    'select id, sku from parts where shop_id = $1 and id > $2 order by id limit $3',
};

/** What the shop already has. Each page is a transaction of its own, so that no other request waits long. */
export async function* existingRecords<Identity>(
  database: Database,
  shopId: string,
  kind: ImportKind,
) {
  for (let after: string | undefined = beforeEveryId; after;) {
    const values: unknown[] = [shopId, after, pageSize];
    const { rows } = await asShop(database, shopId, sql =>
      sql.query<Identity & { id: string }>(pages[kind], values),
    );
    yield rows;
    after = rows[pageSize - 1]?.id;
  }
}

/** Customers who live on under another id, and must not come back under their own. */
export async function mergedAwayIds(
  database: Database,
  shopId: string,
): Promise<string[]> {
  const { rows } = await asShop(database, shopId, sql =>
    sql.query<{ id: string }>(
      'select duplicate_id as id from duplicate_checks where same',
    ),
  );
  return rows.map(row => row.id);
}
