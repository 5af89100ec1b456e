import { formatCode } from '@pilotlight/domain';
import { hashPassword, randomCode, replacePassword } from '../auth';
import type { Config } from '../config';
import { appliedMigrations, pendingAfter } from '../db/migrate';
import { asServer } from '../db/transaction';
import { OperatorError } from '../operatorError';
import { withExistingDatabase } from './withDatabase';

const newPassword = () => formatCode(randomCode(16)).toLowerCase();

export function resetPasswordCommand(config: Config, email: string) {
  return withExistingDatabase(config, async database => {
    const pending = await pendingAfter(
      await appliedMigrations(database.pool),
      'database',
    );
    if (pending.length)
      throw new OperatorError(
        'Start the server once first, so that it upgrades the database.',
      );

    const password = newPassword();
    const hash = await hashPassword(password);
    const { name } = await asServer(database, async sql => {
      const { rows } = await sql.query<{
        id: string;
        shopId: string;
        name: string;
      }>(
        'select id, shop_id as "shopId", name from users where email = $1 and active',
        [email.trim().toLowerCase()],
      );
      const [user] = rows;
      if (!user)
        throw new OperatorError(`No active account has the email ${email}.`);
      await replacePassword(sql, user, hash);
      return user;
    });
    console.log(
      `${name} is signed out everywhere. The new password is ${password}`,
    );
  });
}
