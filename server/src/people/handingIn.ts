import {
  conflict,
  derivedId,
  field,
  HandIn,
  mostItemsHandedIn,
  notAfter,
  outboxItemInput,
  receiveHandIn,
  type OutboxItem,
} from '@pilotlight/domain';
import * as z from 'zod';
import {
  findSession,
  presentedToken,
  refreshTokenBody,
  signedOut,
} from '../auth';
import { asShop, type Sql } from '../db/transaction';
import { publicRoute } from '../http/route';
import { onBehalfOf } from '../store';

export async function heldItems(sql: Sql, handInId: string) {
  const { rows } = await sql.query<{ items: string }>(
    'select items from hand_in_items where id = $1',
    [handInId],
  );
  return rows.flatMap(({ items }) => JSON.parse(items) as OutboxItem[]);
}

async function appliedAmong(sql: Sql, items: { id: string }[]) {
  const { rows } = await sql.query<{ id: string }>(
    'select item_id as id from receipts where item_id = any ($1)',
    [items.map(({ id }) => id)],
  );
  return new Set(rows.map(({ id }) => id));
}

export const handInQueue = publicRoute({
  method: 'post',
  path: '/auth/hand-in',
  summary: 'Hand in a deactivated person’s unsent work, once for each device',
  largeBody: true,
  body: refreshTokenBody.extend({
    userId: field.id,
    items: z.array(z.unknown()).max(mostItemsHandedIn),
  }),
  async handle({ body, services, request }) {
    const session = await findSession(services, presentedToken(request, body));
    if (session?.user.id !== body.userId) throw signedOut();
    const { user, sessionId } = session;
    if (user.active)
      throw conflict('Your account is active. Sign in to send your work.');

    const now = new Date().toISOString();
    const sent = body.items
      .flatMap(item => outboxItemInput.safeParse(item).data ?? [])
      .map(item => ({
        ...item,
        updatedAt: notAfter(now, item.updatedAt),
      }));
    const applied = await asShop(services.database, user.shopId, sql =>
      appliedAmong(sql, sent),
    );
    const items = sent.filter(item => !applied.has(item.id));

    // A repeat after a lost reply finds the same id, stores nothing, and gets the same answer.
    const id = derivedId(sessionId, 'handIn', String(user.accessVersion));
    await services.writer.change(
      onBehalfOf(user.shopId),
      change => {
        const isNew = items.length > 0 && !change.find(HandIn, id);
        if (isNew) receiveHandIn(change, id, user, items.length);
        return isNew;
      },
      async (sql, isNew) =>
        isNew &&
        sql.query(
          'insert into hand_in_items (shop_id, id, items) values ($1, $2, $3)',
          [user.shopId, id, JSON.stringify(items)],
        ),
    );
    const held = await asShop(services.database, user.shopId, sql =>
      heldItems(sql, id),
    );
    return {
      receivedIds: [...new Set([...applied, ...held.map(item => item.id)])],
    };
  },
});
