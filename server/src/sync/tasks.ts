import { defineTask } from '../db/tasks';
import { asServer } from '../db/transaction';
import type { Services } from '../services';
import { forgetOldCommits, onBehalfOf, shelveSettled } from '../store';

export const tidyShop = defineTask<{ shopId: string }, Services>({
  name: 'tidy-shop',
  run: ({ shopId }, { writer }) =>
    writer.locked(onBehalfOf(shopId), async ({ commit }) => {
      await shelveSettled(commit);
      await forgetOldCommits(commit);
    }),
});

export const tidyEveryShop = defineTask<object, Services>({
  name: 'tidy-every-shop',
  // Several times a day, because a shop's own computer may be asleep at night.
  cron: '17 */6 * * *',
  run: (_data, { database, tasks }) =>
    asServer(database, async sql => {
      const { rows } = await sql.query<{ id: string }>('select id from shops');
      for (const { id } of rows)
        await tasks.queue(sql, tidyShop, { shopId: id }, { singletonKey: id });
    }),
});
