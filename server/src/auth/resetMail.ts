import { firstName, productName, resetMinutes, User } from '@pilotlight/domain';
import { selectRows } from '../db/tables';
import { defineTask } from '../db/tasks';
import { asServer } from '../db/transaction';
import { gatewaysOf, isWorthRetrying } from '../gateways';
import type { Services } from '../services';
import { issueCode } from './codes';

// A new code leaves the earlier ones working, or a stranger could cancel each as it arrived.
// Past this many no more are mailed, and those in the inbox are still good.
const mostLiveCodes = 5;

export const mailResetCode = defineTask<{ email: string }, Services>({
  name: 'mail-reset-code',
  retryLimit: 3,
  async run({ email }, services) {
    const { database, secrets } = services;
    const [user] = await asServer(database, sql =>
      selectRows(
        sql,
        User,
        `where email = $1 and active and $2 > (
         select count(*) from sign_in_codes c
         where (c.shop_id, c.user_id) = (users.shop_id, users.id) and c.expires_at > now())`,
        [email, mostLiveCodes],
      ),
    );
    const mail = user && (await gatewaysOf(services, user.shopId)).mail;
    if (!user || !mail) return;

    const { code, codeHash } = await asServer(database, sql =>
      issueCode(sql, secrets, user, 'reset'),
    );
    try {
      await mail.send({
        to: email,
        subject: `Reset your ${productName} password`,
        text: [
          `Hi ${firstName(user.name)}, enter this code in ${productName} to choose a new password:`,
          code,
          `It works once, for ${resetMinutes} minutes. If you did not ask for it, ignore this email: your password has not changed.`,
        ].join('\n\n'),
      });
    } catch (error) {
      await database.pool.query(
        'delete from sign_in_codes where code_hash = $1',
        [codeHash],
      );
      if (isWorthRetrying(error)) throw error;
    }
  },
});
