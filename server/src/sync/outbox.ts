import {
  Refusal,
  valueOf,
  type ItemResult,
  type Overlay,
} from '@pilotlight/domain';
import type { Logger } from 'pino';
import type { Services } from '../services';
import {
  refusalFrom,
  shelfCutoff,
  shelveSettled,
  type Author,
  type Loader,
  type Writing,
} from '../store';
import { readItem, refused, Verdict, type Item } from './items';

const scouts = 25;

/** Asks up front for the rows that the items name, which saves the rules a run. */
function foresee(loader: Loader, { action }: Item) {
  if (action instanceof Refusal) return;
  const { rule, input } = action;
  loader.find(rule.entity, input.id);
  for (const [field, target] of rule.entity.links) {
    const id = valueOf(input, field);
    if (typeof id === 'string') loader.find(target, id);
  }
}

async function applyItems(
  writing: Writing,
  author: Author,
  items: Item[],
  log: Logger,
): Promise<ItemResult[]> {
  const { commit, loader } = writing;
  const queued = items.flatMap(item => item.queued ?? []);
  const { rows: receipts } = await commit.sql.query<{ id: string }>({
    name: 'find-receipts',
    text: 'select id from unnest($1::uuid[]) as id where (select true from receipts where item_id = id)',
    values: [queued.map(item => item.id)],
  });
  const now = new Date().toISOString();
  const judge = (batch: Item[]) => (rows: Overlay) =>
    new Verdict(
      batch,
      rows,
      author,
      now,
      new Set(receipts.map(({ id }) => id)),
    );

  for (const item of items) foresee(loader, item);
  // A few items find the settings that all will need, so that a long batch can often be run just once.
  if (items.length > 4 * scouts)
    await loader.settle(judge(items.slice(0, scouts)));
  const { results, deeds, appliedIds, faults } = await writing.decide(
    judge(items),
  );

  for (const fault of faults) log.error({ err: fault }, 'A rule failed');
  await commit.sql.query({
    name: 'add-receipts',
    text: 'insert into receipts (shop_id, item_id) select $1, unnest($2::uuid[])',
    values: [author.shopId, deeds.map(deed => deed.occasion.id)],
  });
  // A replayed item is acknowledged again, so its receipt is sure to be in the device's next pull.
  const latestItemAt = queued.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    now,
  );
  commit.acknowledgement = {
    userId: author.id,
    itemIds: [...appliedIds],
    latestItemAt,
  };

  const cutoff = shelfCutoff().toISOString();
  if (deeds.some(deed => deed.occasion.at < cutoff))
    await shelveSettled(commit);
  return results;
}

async function applyBatch(
  services: Services,
  author: Author,
  items: Item[],
): Promise<ItemResult[]> {
  try {
    return await services.writer.locked(author, writing =>
      applyItems(writing, author, items, services.log),
    );
  } catch (error) {
    const refusal = refusalFrom(error);
    if (!refusal) throw error;
    if (items.length <= 1) return items.map(item => refused(item, refusal));
    // The database objects to some item. Halving finds which, and lets the others through.
    const half = Math.ceil(items.length / 2);
    return [
      ...(await applyBatch(services, author, items.slice(0, half))),
      ...(await applyBatch(services, author, items.slice(half))),
    ];
  }
}

/** Applies a device's queued writes in order, in one transaction, with a result for each. */
export function applyOutbox(
  services: Services,
  author: Author,
  items: readonly unknown[],
): Promise<ItemResult[]> {
  return applyBatch(
    services,
    author,
    items.map(item => readItem(item, author)),
  );
}
