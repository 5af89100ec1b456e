import {
  Customer,
  demandOwnOpenJob,
  derivedId,
  field,
  invalid,
  Job,
  localDay,
  notFound,
  onMyWayText,
  Shop,
  textableNumber,
  User,
  type Entity,
  type Row,
} from '@pilotlight/domain';
import { selectRows } from '../db/tables';
import { asPerson, type Sql } from '../db/transaction';
import { route } from '../http/route';
import { sendText } from '../texts';

async function read<R extends Row>(
  sql: Sql,
  entity: Entity<R>,
  id: string,
): Promise<R> {
  const [row] = await selectRows(sql, entity, 'where id = $1', [id]);
  if (!row) throw notFound(entity.noun);
  return row;
}

export const textOnMyWay = route({
  method: 'post',
  path: '/jobs/:id/on-my-way',
  summary:
    'Text the customer of your own job, from the shop’s line, that you are on the way',
  access: 'signedIn',
  params: field.onlyId,
  async handle({ caller, params, services }) {
    const text = await asPerson(services.database, caller, async sql => {
      const job = await read(sql, Job, params.id);
      demandOwnOpenJob(caller, job);
      const to = textableNumber(await read(sql, Customer, job.customerId));
      if (!to) throw invalid('This customer has no number that can be texted.');

      const shop = await read(sql, Shop, caller.shopId);
      const sender = await read(sql, User, caller.id);
      const today = localDay(new Date().toISOString(), shop.timezone);
      return {
        // One text for one trip, however often it is asked for.
        id: derivedId('onMyWay', job.id, today, job.window, sender.id, to),
        to,
        body: onMyWayText({ senderName: sender.name, shopName: shop.name }),
        customerId: job.customerId,
        authorId: sender.id,
      };
    });
    await sendText(services, caller.shopId, text);
  },
});
