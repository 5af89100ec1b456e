import { defineTask } from '../db/tasks';
import type { Services } from '../services';
import { idleDays } from './sessions';

export const forgetExpiredSignIns = defineTask<object, Services>({
  name: 'forget-expired-sign-ins',
  cron: '41 * * * *',
  async run(_data, { database, rateLimits }) {
    await database.pool.query(
      'delete from sessions where last_seen_at < now() - make_interval(days => $1)',
      [idleDays],
    );
    await database.pool.query(
      'delete from sign_in_codes where expires_at < now()',
    );
    await rateLimits.forgetExpired();
  },
});
