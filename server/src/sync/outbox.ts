import {
  limits,
  Refusal,
  valueOf,
  type Action,
  type ItemResult,
  type Row,
} from '@pilotlight/domain';
import type { Logger } from 'pino';
import type { Services } from '../services';
import { refusalFrom, type Author, type Loader, type Writing } from '../store';
import { readItem, refused, Verdict, type Batch, type Item } from './items';

/** The first part is short, because it is the one that finds the settings missing and runs again. */
const firstPartItems = 25;
const partItems = 250;

/** A long batch goes in parts, so that the rules judge one while the database writes the last. */
function partsOf(sent: readonly unknown[]) {
  const parts = [sent.slice(0, firstPartItems)];
  for (let from = firstPartItems; from < sent.length; from += partItems)
    parts.push(sent.slice(from, from + partItems));
  return parts;
}

/** Asks up front for the rows that the items name, which saves the rules a run. */
function foresee(loader: Loader, { rule, input }: Action) {
  loader.find(rule.entity, input.id);
  for (const [field, target] of rule.entity.links) {
    const id = valueOf(input, field);
    if (typeof id === 'string') loader.find(target, id);
  }
}

/** Checks a part's items, and fetches their rows and any receipts that they already have. */
async function prepare(
  { commit, loader }: Writing,
  batch: Batch,
  part: readonly unknown[],
): Promise<Item[]> {
  const items = part.map(sent => readItem(sent, batch.author));
  for (const { action, queued } of items) {
    if (!(action instanceof Refusal)) foresee(loader, action);
    if (queued && queued.updatedAt > batch.latestItemAt)
      batch.latestItemAt = queued.updatedAt;
  }
  const [receipts] = await Promise.all([
    commit.sql.prepared<Row>(
      'select id from unnest($1::uuid[]) as id where (select true from receipts where item_id = id)',
      [items.flatMap(item => item.queued?.id ?? [])],
    ),
    loader.load(),
  ]);
  for (const { id } of receipts) batch.appliedIds.add(id);
  return items;
}

async function applyPart(writing: Writing, batch: Batch, items: Item[]) {
  const verdict = await writing.decide(rows => new Verdict(items, rows, batch));
  const { sql, shopId } = writing.commit;
  sql.send(
    'insert into receipts (shop_id, item_id) select $1, unnest($2::uuid[])',
    [shopId, [...verdict.appliedIds]],
  );
  for (const id of verdict.appliedIds) batch.appliedIds.add(id);
  batch.rowsLeft = verdict.rowsLeft;
  return verdict;
}

async function applyItems(
  writing: Writing,
  author: Author,
  sent: readonly unknown[],
  log: Logger,
): Promise<ItemResult[]> {
  const { commit } = writing;
  const now = new Date().toISOString();
  const batch: Batch = {
    author,
    now,
    appliedIds: new Set(),
    rowsLeft: limits.batchRows,
    latestItemAt: now,
  };
  const results: ItemResult[] = [];

  const parts = partsOf(sent);
  const prepareNext = () => {
    const part = parts.shift();
    return part && prepare(writing, batch, part);
  };
  for (let items = await prepareNext(); items;) {
    const [verdict, next] = await Promise.all([
      applyPart(writing, batch, items),
      prepareNext(),
    ]);
    for (const fault of verdict.faults)
      log.error({ err: fault }, 'A rule failed');
    results.push(...verdict.results);
    if (next) commit.checkLinksSoFar();
    items = next;
  }

  // A replayed item is acknowledged again, so its receipt is sure to be in the device's next pull.
  commit.acknowledgement = {
    userId: author.id,
    itemIds: [...batch.appliedIds],
    latestItemAt: batch.latestItemAt,
  };
  return results;
}

/** Applies a device's queued writes in order, in one transaction, with a result for each. */
export async function applyOutbox(
  services: Services,
  author: Author,
  sent: readonly unknown[],
): Promise<ItemResult[]> {
  try {
    return await services.writer.locked(author, writing =>
      applyItems(writing, author, sent, services.log),
    );
  } catch (error) {
    const refusal = refusalFrom(error);
    if (!refusal) throw error;
    if (sent.length <= 1)
      return sent.map(item => refused(readItem(item, author), refusal));
    // The database objects to some item. Halving finds which, and lets the others through.
    const half = Math.ceil(sent.length / 2);
    return [
      ...(await applyOutbox(services, author, sent.slice(0, half))),
      ...(await applyOutbox(services, author, sent.slice(half))),
    ];
  }
}
