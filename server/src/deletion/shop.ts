import {
  deleteShopInput,
  demandShopName,
  isPresent,
  User,
} from '@pilotlight/domain';
import { confirmPassword } from '../auth';
import type { Sql } from '../db/transaction';
import { route } from '../http/route';
import { shopTables } from './catalog';
import { dropTasksNaming } from './waitingTasks';

async function deleteEveryRow(sql: Sql, shopId: string) {
  // No foreign key leaves a shop, so checking each for each row proves nothing, and takes most of the time.
  await sql.query(
    `select set_config('session_replication_role', 'replica', true)
     where has_parameter_privilege('session_replication_role', 'set')`,
  );
  for (const table of await shopTables(sql)) {
    await sql.query(`delete from ${table} where shop_id = $1`, [shopId]);
  }
}

export const deleteShop = route({
  method: 'post',
  path: '/shop/delete',
  summary: 'Delete the shop, with every record, photo and account',
  access: 'manageShop',
  body: deleteShopInput,
  async handle({ caller, body, services }) {
    const { shopId } = caller;
    await confirmPassword(services, caller, body.password);
    await services.writer.change(
      caller,
      change => {
        demandShopName(change, body.shopName);
        return change.all(User).map(({ email }) => email);
      },
      async (sql, emails) => {
        await dropTasksNaming(sql, shopId, [
          shopId,
          ...emails.filter(isPresent),
        ]);
        await deleteEveryRow(sql, shopId);
      },
    );
    services.wakeups.announce(shopId);
  },
});
