import {
  concludeAttempt,
  findAttempt,
  notFound,
  reportUnsettled,
  type CardResult,
  type CardVerdict,
  type Change,
} from '@pilotlight/domain';
import { defineTask, type TaskDefinition } from '../db/tasks';
import { asServer, asShop } from '../db/transaction';
import {
  gatewaysOf,
  notConnected,
  type CardAttempt,
  type CardGateway,
} from '../gateways';
import type { Services } from '../services';
import { Loader, onBehalfOf, type Author } from '../store';

// Only the request that stored an attempt ever sends it to the processor. Everyone else, be it a
// second tap, a device that timed out or the background task, only asks what became of it.

interface AttemptKey {
  shopId: string;
  id: string;
}

/** A look-up closes an id that the processor has not seen, so it waits until the first call must be over. */
const firstCallSeconds = 12;

const neverArrived = 'The request did not get through, and no money moved.';

function readAttempt({ database }: Services, { shopId, id }: AttemptKey) {
  return asShop(
    database,
    shopId,
    async (sql): Promise<{ at: string; result: CardResult } | undefined> => {
      const attempt = await new Loader(sql).settle(rows =>
        findAttempt(rows, id),
      );
      if (!attempt) return undefined;
      const { at, status } = attempt;
      if (status === 'pending') return { at, result: { status } };
      if (status !== 'failed') return { at, result: { status: 'succeeded' } };
      const { rows } = await sql.query<{ reason: string }>(
        'select reason from card_declines where id = $1',
        [id],
      );
      return {
        at,
        result: { status, reason: rows[0]?.reason ?? neverArrived },
      };
    },
  );
}

function conclude(
  { writer }: Services,
  { shopId, id }: AttemptKey,
  verdict: CardVerdict,
) {
  return writer.change(
    onBehalfOf(shopId),
    change => concludeAttempt(change, id, verdict),
    async (sql, hasEnded) => {
      if (!hasEnded || verdict.status !== 'declined') return;
      await sql.query(
        'insert into card_declines (shop_id, id, reason) values ($1, $2, $3)',
        [shopId, id, verdict.reason],
      );
    },
  );
}

/** Gives whether the processor had a verdict. */
async function lookUp(services: Services, key: AttemptKey): Promise<boolean> {
  const { cards } = await gatewaysOf(services, key.shopId, { evenIfOff: true });
  const outcome = await cards?.lookUp(key.id);
  if (!outcome || outcome.status === 'unknown') return false;
  await conclude(services, key, outcome);
  return true;
}

type Settling = AttemptKey & { isReported?: boolean };

/** It never gives up: after each round of tries it starts another, and the office hears of the first. */
export const settleAttempt: TaskDefinition<Settling, Services> = defineTask<
  Settling,
  Services
>({
  name: 'settle-card',
  retryLimit: 7,
  timeoutSeconds: 60,
  async run(key, services) {
    const attempt = await readAttempt(services, key);
    if (attempt?.result.status === 'pending' && !(await lookUp(services, key)))
      throw new Error('The card processor has no verdict yet');
  },
  onGiveUp: ({ shopId, id, isReported }, { writer, tasks }) =>
    writer.change(
      onBehalfOf(shopId),
      change => isReported || reportUnsettled(change, id),
      sql =>
        tasks.queue(
          sql,
          settleAttempt,
          { shopId, id, isReported: true },
          { startAfterSeconds: 900 },
        ),
    ),
});

/** Where an attempt stands. If it is overdue, the processor is asked first. */
export async function resultOf(
  services: Services,
  key: AttemptKey,
): Promise<CardResult> {
  const attempt = await readAttempt(services, key);
  if (!attempt) throw notFound('card payment');
  const isOverdue =
    attempt.result.status === 'pending' &&
    Date.now() - Date.parse(attempt.at) > firstCallSeconds * 1000;
  return isOverdue && (await lookUp(services, key))
    ? resultOf(services, key)
    : attempt.result;
}

/** The one call to the processor that a new attempt is owed. A repeated attempt gets none. */
export type FirstCall = ((cards: CardGateway) => Promise<CardAttempt>) | null;

/** Stores an attempt and queues its settling in one transaction, and only then calls the processor. */
export async function runAttempt(
  services: Services,
  author: Author,
  id: string,
  begin: (change: Change) => FirstCall,
): Promise<CardResult> {
  const { writer, tasks, database } = services;
  const key = { shopId: author.shopId, id };
  const { cards } = await gatewaysOf(services, key.shopId);
  const firstCall = await writer.change(
    author,
    change => {
      const call = begin(change);
      if (call && !cards) throw notConnected('cardProcessor');
      return call;
    },
    async (sql, call) =>
      call &&
      tasks.queue(sql, settleAttempt, key, {
        startAfterSeconds: firstCallSeconds,
      }),
  );
  if (!firstCall || !cards) return resultOf(services, key);

  const outcome = await firstCall(cards);
  if (outcome.status === 'unknown') {
    await asServer(database, sql => tasks.queue(sql, settleAttempt, key));
    return { status: 'pending' };
  }
  // What is wrong with the shop's connection is told to its staff, and never to a customer.
  await conclude(
    services,
    key,
    outcome.status === 'notSent'
      ? {
          status: 'declined',
          reason: author.id ? outcome.reason : neverArrived,
        }
      : outcome,
  );
  return resultOf(services, key);
}
