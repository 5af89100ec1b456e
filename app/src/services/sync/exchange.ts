import {
  limits,
  Refusal,
  type OutboxItem,
  type Problem,
  type SyncPage,
} from '@pilotlight/domain';
import { isTemporary } from '../api/client';
import type { SyncApi } from '../api/sync.api';
import { inTurn } from './inTurn';
import type { LocalStore } from './localStore';

/** Far below the server's limit, even if every character takes three bytes. */
const batchCharacters = 1_000_000;
const smallestRetry = 25;

/** The two halves of the sync protocol. It keeps no timers: `SyncLoop` decides when to call them. */
export class Exchange {
  /** Items that the server has accepted, and whose receipts are yet to come in a pull. */
  private readonly accepted = new Set<string>();
  private readonly pushing = inTurn();
  private staged: SyncPage[] = [];
  private batchSize: number = limits.batchItems;

  constructor(
    private readonly api: SyncApi,
    private readonly store: LocalStore,
  ) {}

  get hasUnsent() {
    return this.unsent().length > 0;
  }

  /** Sends everything that is queued, in order. */
  push(): Promise<void> {
    return this.pushing(async () => {
      for (
        let batch = this.nextBatch();
        batch.length > 0;
        batch = this.nextBatch()
      )
        await this.send(batch);
    });
  }

  /** Fetches one page, and returns whether that completed a pull. Pages are held back until it does. */
  async pullPage(waitSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    const { store } = this;
    await store.loadRest();
    const acceptedBefore = Array.from(this.accepted);
    const since = this.staged.at(-1)?.cursor ?? store.cursor;
    const queuedSince = store.state
      .get()
      .entries.reduce(
        (first, { item }) => (item.updatedAt < first ? item.updatedAt : first),
        store.now(),
      );
    const page = await this.api.pull(
      { since, queuedSince, wait: this.staged.length > 0 ? 0 : waitSeconds },
      signal,
    );

    if (page.reset) this.staged = [];
    this.staged.push(page);
    if (page.more) return false;
    store.receive(this.staged.splice(0), page.serverTime);
    // Any of these that is still queued was lost in a restore of the server, and goes again.
    for (const id of acceptedBefore) this.accepted.delete(id);
    return true;
  }

  private unsent(): OutboxItem[] {
    return this.store.state
      .get()
      .entries.filter(
        ({ item, refusal }) => !refusal && !this.accepted.has(item.id),
      )
      .map(entry => entry.item);
  }

  private nextBatch(): OutboxItem[] {
    let characters = 0;
    return this.unsent()
      .slice(0, this.batchSize)
      .filter(
        (item, index) =>
          (characters += JSON.stringify(item).length) <= batchCharacters ||
          index === 0,
      );
  }

  private async send(batch: OutboxItem[]) {
    const refusals = new Map<string, Problem>();
    try {
      for (const { id, status, error } of (await this.api.push(batch))
        .results) {
        if (status === 429) continue;
        if (id && error) refusals.set(id, error);
        else if (id) this.accepted.add(id);
      }
      this.batchSize = Math.min(limits.batchItems, this.batchSize * 2);
    } catch (error) {
      // A smaller batch may get through a weak signal, and narrows down one that is refused whole.
      this.batchSize = Math.ceil(batch.length / 2);
      if (isTemporary(error) || !(error instanceof Refusal)) {
        this.batchSize = Math.max(this.batchSize, smallestRetry);
        throw error;
      }
      if (batch.length === 1 && batch[0])
        refusals.set(batch[0].id, error.toJSON());
    }
    if (refusals.size > 0) await this.store.markRefused(refusals);
  }
}
