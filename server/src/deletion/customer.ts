import {
  Customer,
  eraseCustomer,
  erasedNumberDays,
  field,
  isPresent,
  reviveForErasure,
  rulebook,
} from '@pilotlight/domain';
import { defineTask } from '../db/tasks';
import { asShop } from '../db/transaction';
import { route } from '../http/route';
import type { Services } from '../services';
import { customerAttachments } from './catalog';
import { censorHandIns } from './handIns';
import { eraseHistory, wasDeleted } from './history';
import { dropTasksNaming } from './waitingTasks';

export const eraseCustomerDetails = route({
  method: 'post',
  path: '/customers/:id/erase',
  summary:
    'Erase a customer’s details everywhere, a deleted one’s too, and keep the amounts on their invoices',
  access: 'manageShop',
  params: field.onlyId,
  async handle({ caller, params, services: { database, writer } }) {
    const { shopId } = caller;
    const id = (await asShop(database, shopId, sql =>
      wasDeleted(sql, params.id),
    ))
      ? await writer.change(caller, change =>
          reviveForErasure(change, params.id),
        )
      : params.id;
    await writer.change(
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
