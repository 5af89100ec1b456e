import {
  checked,
  outboxItemInput,
  Refusal,
  rulebook,
  valueOf,
  type Action,
  type ItemResult,
  type Occasion,
  type Overlay,
} from '@pilotlight/domain';
import type { Logger } from 'pino';
import { loggable } from '../http/errors';
import type { Services } from '../services';
import {
  refusalFrom,
  shelfCutoff,
  shelveSettled,
  type Author,
  type Deed,
  type Loader,
  type Writing,
} from '../store';

/** `queuedAt` is null when the item was too malformed to have been applied before. */
interface Item {
  id: string | null;
  queuedAt: string | null;
  action: Action | Refusal;
}

function readItem(sent: unknown, author: Author): Item {
  const sentId = sent && valueOf(sent, 'id');
  const item: Omit<Item, 'action'> = {
    id: typeof sentId === 'string' ? sentId.slice(0, 100) : null,
    queuedAt: null,
  };
  try {
    const { updatedAt, entity, op, payload } = checked(outboxItemInput, sent);
    item.queuedAt = updatedAt;
    return { ...item, action: rulebook.check({ entity, op, payload }, author) };
  } catch (error) {
    if (error instanceof Refusal) return { ...item, action: error };
    throw error;
  }
}

const keyOf = ({ id, queuedAt }: Item) => (queuedAt && id?.toLowerCase()) || '';

const refused = ({ id }: Item, refusal: Refusal): ItemResult => ({
  id,
  status: refusal.status,
  error: refusal.toJSON(),
});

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

function judge(
  action: Action,
  rows: Overlay,
  occasion: Occasion,
  faults: unknown[],
): Deed | Refusal {
  try {
    const outcome = rulebook.judge(action, rows, occasion);
    rows.absorb(outcome.changes);
    return { ...outcome, occasion };
  } catch (error) {
    if (error instanceof Refusal) return error;
    // A 5xx would be retried for ever, and hold up everything queued behind it.
    faults.push(error);
    return new Refusal(
      422,
      'unprocessable',
      'The server could not apply this change.',
    );
  }
}

async function applyItems(
  writing: Writing,
  author: Author,
  items: Item[],
  log: Logger,
): Promise<ItemResult[]> {
  const { commit, loader } = writing;
  const { rows: receipts } = await commit.sql.query<{ id: string }>(
    'select id from unnest($1::uuid[]) as id where (select true from receipts where item_id = id)',
    [items.map(keyOf).filter(Boolean)],
  );
  const now = new Date().toISOString();
  for (const item of items) foresee(loader, item);

  const verdict = await writing.decide(rows => {
    const applied = new Set(receipts.map(receipt => receipt.id));
    const deeds: Deed[] = [];
    const faults: unknown[] = [];
    const results = items.map((item): ItemResult => {
      const [id, { action, queuedAt }] = [keyOf(item), item];
      if (applied.has(id)) return { id: item.id, status: 200 };
      const occasion = {
        id,
        actor: author,
        at: queuedAt && queuedAt < now ? queuedAt : now,
        arrivedAt: now,
        onServer: true,
      };
      const deed =
        action instanceof Refusal
          ? action
          : judge(action, rows, occasion, faults);
      if (deed instanceof Refusal) return refused(item, deed);
      applied.add(id);
      deeds.push(deed);
      return { id: item.id, status: 200 };
    });
    return { results, deeds, applied, faults };
  });

  const { results, deeds, applied, faults } = verdict;
  for (const fault of faults)
    log.error({ error: loggable(fault) }, 'A rule failed');
  await commit.sql.query({
    name: 'add-receipts',
    text: 'insert into receipts (shop_id, item_id) select $1, unnest($2::uuid[])',
    values: [author.shopId, deeds.map(deed => deed.occasion.id)],
  });
  // A replayed item is acknowledged again, so its receipt is sure to be in the device's next pull.
  const latestItemAt = items.reduce(
    (latest, { queuedAt }) =>
      queuedAt && queuedAt > latest ? queuedAt : latest,
    now,
  );
  commit.acknowledgement = {
    userId: author.id,
    itemIds: [...applied],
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
