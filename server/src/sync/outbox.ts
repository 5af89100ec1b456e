import { limits, Refusal, valueOf, type ItemResult } from '@pilotlight/domain';
import type { Logger } from 'pino';
import type { Services } from '../services';
import { refusalFrom, type Author, type Loader, type Writing } from '../store';
import { readItem, refused, Verdict, type Batch, type Item } from './items';

/** The first part is short, because it is the one that finds the settings missing and runs again. */
const firstPartItems = 25;
const partItems = 125;

/** A long batch goes in parts, so that the rules judge one while the database writes the last. */
function* partsOf(items: Item[]) {
  yield items.slice(0, firstPartItems);
  for (let from = firstPartItems; from < items.length; from += partItems)
    yield items.slice(from, from + partItems);
}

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
  for (const item of items) foresee(loader, item);
  const [receipts] = await Promise.all([
    commit.sql.prepared<{ id: string }>(
      'select id from unnest($1::uuid[]) as id where (select true from receipts where item_id = id)',
      [queued.map(item => item.id)],
    ),
    loader.load(),
  ]);
  const batch: Batch = {
    author,
    now: new Date().toISOString(),
    appliedIds: new Set(receipts.map(({ id }) => id)),
    rowsLeft: limits.batchRows,
  };

  const results: ItemResult[] = [];
  for (const part of partsOf(items)) {
    const verdict = await writing.decide(
      rows => new Verdict(part, rows, batch),
    );
    commit.sql.send(
      'insert into receipts (shop_id, item_id) select $1, unnest($2::uuid[])',
      [author.shopId, [...verdict.appliedIds]],
    );
    for (const id of verdict.appliedIds) batch.appliedIds.add(id);
    batch.rowsLeft = verdict.rowsLeft;
    for (const fault of verdict.faults)
      log.error({ err: fault }, 'A rule failed');
    results.push(...verdict.results);
  }

  // A replayed item is acknowledged again, so its receipt is sure to be in the device's next pull.
  const latestItemAt = queued.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    batch.now,
  );
  commit.acknowledgement = {
    userId: author.id,
    itemIds: [...batch.appliedIds],
    latestItemAt,
  };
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
