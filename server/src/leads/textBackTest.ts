import {
  isOpenAt,
  missedCallReply,
  shopOf,
  textBackTest,
} from '@pilotlight/domain';
import { asShop } from '../db/transaction';
import { route } from '../http/route';
import { Loader } from '../store';
import { sendText } from '../texts';

export const testTextBack = route({
  method: 'post',
  path: '/leads/test-text-back',
  summary: 'Text a number what a missed caller would get now',
  access: 'manageShop',
  body: textBackTest,
  async handle({ caller, body: { to }, services }) {
    const shop = await asShop(services.database, caller.shopId, sql =>
      new Loader(sql).settle(shopOf),
    );
    const body = missedCallReply(shop, {
      afterHours: !isOpenAt(shop, new Date().toISOString()),
    });
    await sendText(services, shop.id, { to, body, authorId: caller.id });
  },
});
