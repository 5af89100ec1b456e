import {
  deleteAccount,
  deleteAccountInput,
  isPresent,
  User,
} from '@pilotlight/domain';
import { confirmPassword } from '../auth';
import type { Sql } from '../db/transaction';
import { route } from '../http/route';
import { dropTasksNaming } from './waitingTasks';

async function forgetLogin(sql: Sql, { shopId, id, email }: User) {
  const person = [shopId, id];
  await sql.query(
    'delete from passwords where shop_id = $1 and user_id = $2',
    person,
  );
  // A session can no longer read anything. It stays so that its device can hand in money that it still holds.
  await sql.query(
    `update sessions set device_name = '' where shop_id = $1 and user_id = $2`,
    person,
  );
  await sql.query(
    `update history
     set before = before::jsonb - 'email', after = after::jsonb - 'email', overruled = overruled::jsonb - 'email'
     where shop_id = $1 and row_id = $2 and entity = $3`,
    [...person, User.name],
  );
  await dropTasksNaming(sql, shopId, [email].filter(isPresent));
}

export const deleteOwnAccount = route({
  method: 'post',
  path: '/account/delete',
  summary: 'Delete your own account. Pay and job records keep only your name',
  access: 'signedIn',
  body: deleteAccountInput,
  async handle({ caller, body, services }) {
    await confirmPassword(services, caller, body.password);
    await services.writer.change(
      caller,
      change => {
        const user = change.get(User, caller.id);
        deleteAccount(change, user.id);
        return user;
      },
      forgetLogin,
    );
  },
});
