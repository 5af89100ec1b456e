import {
  changesOf,
  Alert,
  alertNotice,
  isAlertFor,
  productName,
  User,
} from '@pilotlight/domain';
import { selectRows } from '../db/tables';
import { asShop, type Sql } from '../db/transaction';
import type { Written } from '../feature';
import { connectedServices, defineDelivery } from '../gateways';
import type { Services } from '../services';
import { whoOptedOut } from '../texts';
import { pushTokenOf } from './pushTokens';

async function audienceOf(sql: Sql, shopId: string, alert: Alert) {
  const people = await selectRows(sql, User, 'where shop_id = $1 and active', [
    shopId,
  ]);
  return people.filter(person => isAlertFor(alert, person));
}

/** Who may see an alert is asked again on every try, since permissions can change between them. */
const load = (
  { database }: Services,
  { shopId, alertId }: { shopId: string; alertId: string },
) =>
  asShop(database, shopId, async sql => {
    const [alert] = await selectRows(sql, Alert, 'where id = $1', [alertId]);
    return {
      alert,
      audience: alert ? await audienceOf(sql, shopId, alert) : [],
    };
  });

const wording = ({ config }: Services, { title, body }: Alert) =>
  [title, body, config.publicUrl && `${config.publicUrl}/app/alerts`]
    .filter(Boolean)
    .join('\n');

const mailAlert = defineDelivery({
  name: 'mail-alert',
  through: 'mail',
  ids: ['alertId', 'userId'],
  summary: 'An urgent alert by email',
  async deliver(mail, parcel, services) {
    const { alert, audience } = await load(services, parcel);
    const to = audience.find(({ id }) => id === parcel.userId)?.email;
    if (alert && to)
      await mail.send({
        to,
        subject: alert.title,
        text: wording(services, alert),
      });
  },
});

const textAlert = defineDelivery({
  name: 'text-alert',
  through: 'texts',
  ids: ['alertId'],
  summary: 'An urgent alert by text',
  async deliver(texts, parcel, services) {
    const { alert } = await load(services, parcel);
    const to = texts.alertPhone;
    if (!alert || !to || (await whoOptedOut(services, parcel.shopId, to)))
      return;
    await texts.send({
      id: alert.id,
      to,
      body: `${productName}: ${wording(services, alert)}`,
    });
  },
});

const pushAlert = defineDelivery({
  name: 'push-alert',
  through: 'push',
  ids: ['alertId'],
  summary: 'An alert by push',
  async deliver(push, parcel, services) {
    const { alert, audience } = await load(services, parcel);
    if (!alert) return;
    const { rows: sessions } = await asShop(
      services.database,
      parcel.shopId,
      sql =>
        sql.query<{ id: string }>(
          'select id from sessions where user_id = any ($1) and user_id <> all ($2)',
          [audience.map(({ id }) => id), alert.readBy],
        ),
    );
    const tokens = sessions.map(({ id }) => pushTokenOf(services, id));
    if (tokens.length > 0) await push.send(tokens, alertNotice.parse(alert));
  },
});

export const alertDeliveries = [mailAlert, textAlert, pushAlert];

export async function queueAlertDeliveries({
  sql,
  shopId,
  changes,
  services: { tasks },
}: Written) {
  for (const { before, after: alert } of changesOf(Alert, changes)) {
    if (before || !alert) continue;
    const parcel = { shopId, alertId: alert.id };
    const connected = await connectedServices(sql, shopId);
    if (connected.includes('push')) await tasks.queue(sql, pushAlert, parcel);
    if (!alert.urgent) continue;
    // The shop's alert number is an owner's, who is among those with any permission.
    if (connected.includes('phoneLine') && alert.permission)
      await tasks.queue(sql, textAlert, parcel);
    if (!connected.includes('mail')) continue;
    for (const { id } of await audienceOf(sql, shopId, alert))
      await tasks.queue(sql, mailAlert, { ...parcel, userId: id });
  }
}
