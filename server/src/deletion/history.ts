import {
  Alert,
  Customer,
  erasedWhole,
  rulebook,
  type RowChange,
} from '@pilotlight/domain';
import type { Sql } from '../db/transaction';

const isDeletion = 'before is not null and after is null';

const namingCustomer = rulebook.entities
  .filter(({ audited, fields }) => audited && fields.includes('customerId'))
  .map(({ name }) => name);

export async function wasDeleted(sql: Sql, customerId: string) {
  const { rowCount } = await sql.query(
    `select from history where row_id = $1 and entity = $2 and ${isDeletion}`,
    [customerId, Customer.name],
  );
  return !!rowCount;
}

/** A deleted record is known only from the history: a job by the customer that it named, an address or a line by its parent. */
async function withFormerRecords(sql: Sql, shopId: string, ids: string[]) {
  const { rows } = await sql.query<{ id: string }>(
    `with recursive family (id) as (
       select unnest($2::uuid[])
       union
       select row_id from history
       where shop_id = $1 and entity = any ($3) and ${isDeletion} and (before ->> 'customerId')::uuid = any ($2)
       union
       select row_id from history join family on parent_id = family.id where shop_id = $1
     )
     select id from family`,
    [shopId, ids, namingCustomer],
  );
  return rows.map(({ id }) => id);
}

/** Leaves one entry, which says who erased the customer and when. */
export async function eraseHistory(
  sql: Sql,
  shopId: string,
  customerId: string,
  recordIds: string[],
) {
  const { rows: duplicates } = await sql.query<{ id: string }>(
    `with recursive merged (id) as (
       select $2::uuid
       union
       select duplicate_id from duplicate_checks join merged on existing_id = merged.id where shop_id = $1 and same
     )
     select id from merged`,
    [shopId, customerId],
  );
  const isErasure = `row_id = $2 and after ->> 'erased' is not null`;
  await sql.query(
    `update history set before = '{"erased":false}', after = '{"erased":true}' where shop_id = $1 and ${isErasure}`,
    [shopId, customerId],
  );
  await sql.query(
    `delete from history where shop_id = $1 and (row_id = any ($3) or parent_id = any ($3)) and not (${isErasure})`,
    [
      shopId,
      customerId,
      await withFormerRecords(sql, shopId, [
        ...recordIds,
        ...duplicates.map(({ id }) => id),
      ]),
    ],
  );
}

/** Nothing would lead a later erasure to the leads, texts and alerts that go with a deleted customer, so their history goes at once. */
export async function forgetUntraceable(
  sql: Sql,
  shopId: string,
  changes: readonly RowChange[],
) {
  const removed = changes.filter(({ after }) => !after);
  if (!removed.some(({ entity }) => entity === Customer)) return;
  await sql.query(
    'delete from history where shop_id = $1 and row_id = any ($2)',
    [
      shopId,
      removed
        .filter(
          ({ entity }) => entity === Alert || erasedWhole.includes(entity),
        )
        .map(({ id }) => id),
    ],
  );
}
