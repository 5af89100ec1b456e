import {
  Customer,
  eraseCustomer,
  erasedNumberDays,
  field,
  isPresent,
  rulebook,
} from '@pilotlight/domain';
import { defineTask } from '../db/tasks';
import type { Sql } from '../db/transaction';
import { route } from '../http/route';
import type { Services } from '../services';
import { customerAttachments } from './catalog';
import { censorHandIns } from './handIns';
import { dropTasksNaming } from './waitingTasks';

/** Leaves one entry, which says who erased the customer and when. */
async function eraseHistory(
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
      await withFormerChildren(sql, shopId, [
        ...recordIds,
        ...duplicates.map(({ id }) => id),
      ]),
    ],
  );
}

/** A deleted address or invoice line is known only from the history, by its parent. */
async function withFormerChildren(sql: Sql, shopId: string, ids: string[]) {
  const { rows } = await sql.query<{ id: string }>(
    'select distinct row_id as id from history where shop_id = $1 and parent_id = any ($2)',
    [shopId, ids],
  );
  return [...ids, ...rows.map(({ id }) => id)];
}

export const eraseCustomerDetails = route({
  method: 'post',
  path: '/customers/:id/erase',
  summary:
    'Erase a customer’s details everywhere, and keep the amounts on their invoices',
  access: 'manageShop',
  params: field.onlyId,
  async handle({ caller, params: { id }, services }) {
    const { shopId } = caller;
    await services.writer.change(
      caller,
      change => ({
        customer: change.get(Customer, id),
        recordIds: eraseCustomer(change, rulebook, id),
      }),
      async (sql, { customer, recordIds }) => {
        await eraseHistory(sql, shopId, id, recordIds);
        const declines = { table: 'card_declines', column: 'id' };
        for (const { table, column } of [
          declines,
          ...(await customerAttachments(sql)),
        ]) {
          await sql.query(
            `delete from ${table} where shop_id = $1 and ${column} = any ($2)`,
            [shopId, recordIds],
          );
        }
        await censorHandIns(sql);
        // A task that holds only ids stays: it finds the erased rows, and it may be settling a card.
        await dropTasksNaming(
          sql,
          shopId,
          [...customer.phones, customer.email].filter(isPresent),
        );
      },
    );
  },
});

export const forgetErasedNumbers = defineTask<object, Services>({
  name: 'forget-erased-numbers',
  cron: '29 */6 * * *',
  run: (_data, { database }) =>
    database.pool.query(
      'delete from erased_numbers where at < now() - make_interval(days => $1)',
      [erasedNumberDays],
    ),
});
