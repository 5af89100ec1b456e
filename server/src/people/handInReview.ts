import {
  decideHandIn,
  field,
  HandIn,
  handInDecision,
  notFound,
  previewQueue,
  workingSetDays,
  type HandedInItem,
} from '@pilotlight/domain';
import { selectRows } from '../db/tables';
import { defineTask } from '../db/tasks';
import { asShop, type Sql } from '../db/transaction';
import { route } from '../http/route';
import type { Services } from '../services';
import { Loader } from '../store';
import { applyOutbox } from '../sync';
import { heldItems } from './handingIn';

async function openHandIn(sql: Sql, id: string) {
  const [handIn] = await selectRows(sql, HandIn, 'where id = $1', [id]);
  const items = await heldItems(sql, id);
  if (!handIn || items.length === 0) throw notFound(HandIn.noun);
  const author = {
    id: handIn.userId,
    role: handIn.role,
    permissions: handIn.permissions,
  };

  const { rows } = await sql.query<{ outcome: string }>(
    'select outcome from hand_in_items where id = $1 and outcome is not null',
    [id],
  );
  const lines = rows[0]
    ? (JSON.parse(rows[0].outcome) as HandedInItem[])
    : await new Loader(sql).settle(shop => previewQueue(items, author, shop));
  return { author, items, lines };
}

export const readHandIn = route({
  method: 'get',
  path: '/hand-ins/:id',
  summary: 'Tell in plain words what a deactivated person’s device handed in',
  access: 'manageShop',
  params: field.onlyId,
  async handle({ caller, params, services }) {
    const { lines } = await asShop(services.database, caller.shopId, sql =>
      openHandIn(sql, params.id),
    );
    return { items: lines };
  },
});

export const decideOnHandIn = route({
  method: 'patch',
  path: '/hand-ins/:id',
  summary:
    'Accept or reject handed-in work. Accepting again retries what was refused',
  access: 'manageShop',
  params: field.onlyId,
  body: handInDecision,
  async handle({ caller, params: { id }, body: { status }, services }) {
    const { shopId } = caller;
    const { author, items, lines } = await asShop(
      services.database,
      shopId,
      sql => openHandIn(sql, id),
    );
    if (status === 'rejected') {
      await services.writer.change(caller, change =>
        decideHandIn(change, id, status),
      );
      return { items: lines };
    }

    // Applied first: after a crash here it is still waiting, and receipts make a second try harmless.
    const results = await applyOutbox(services, { ...author, shopId }, items);
    const outcome = lines.map((line, index) => ({
      ...line,
      problem: results[index]?.error?.message ?? null,
    }));
    await services.writer.change(
      caller,
      change => decideHandIn(change, id, status),
      sql =>
        sql.query(
          'update hand_in_items set outcome = $3 where shop_id = $1 and id = $2',
          [shopId, id, JSON.stringify(outcome)],
        ),
    );
    return { items: outcome };
  },
});

/** The items can quote customers' details, so they are not kept for long after the decision. */
export const forgetDecidedHandIns = defineTask<object, Services>({
  name: 'forget-decided-hand-ins',
  cron: '23 */6 * * *',
  async run(_data, { database }) {
    await database.pool.query(
      `delete from hand_in_items i using hand_ins h
       where (h.shop_id, h.id) = (i.shop_id, i.id) and h.decided_at < now() - make_interval(days => $1)`,
      [workingSetDays],
    );
  },
});
