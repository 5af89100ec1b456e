import {
  conflict,
  Overlay,
  Refusal,
  rulebook,
  Shop,
  type Entity,
  type Intent,
  type OutboxItem,
  type Person,
  type Problem,
  type RowsByEntity,
  type SyncPage,
} from '@pilotlight/domain';
import type { KeyValue } from '../storage/keyValue';
import { inTurn } from './inTurn';
import { Observable } from './observable';
import { StillOnDisk, withRowsLoaded } from './onDisk';
import { Outbox, type OutboxEntry } from './outbox';
import { RowCache } from './rowCache';
import { View } from './view';

export interface StoreState {
  /** The shop has arrived, so screens can be shown. */
  hasShop: boolean;
  /** Every row has been read from disk. */
  isLoaded: boolean;
  entries: readonly OutboxEntry[];
  /** The last write to this device's storage failed. */
  cannotStore: boolean;
}

/** Lets a pulled change be drawn first, and a burst of them share one write. */
const saveDelayMs = 50;

const notStored = () =>
  new Error(
    'This was not saved, because the device could not store it. Free some space and try again.',
  );

/** One person's copy of the shop on this device. */
export class LocalStore {
  readonly view = new View();
  readonly state = new Observable<StoreState>({
    hasShop: false,
    isLoaded: false,
    entries: [],
    cannotStore: false,
  });
  /** Called when this tab has changed the outbox on disk. */
  onOutboxWritten = () => {};
  private readonly cache: RowCache;
  private readonly outbox: Outbox;
  private readonly saving = inTurn();
  private readonly queueing = inTurn();
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private isSaveDue = false;
  private isClosed = false;

  constructor(
    storage: KeyValue,
    public person: Person,
    private readonly newId: () => string,
    private readonly clock: () => number,
  ) {
    this.cache = new RowCache(storage, person.id);
    this.outbox = new Outbox(storage, person.id);
  }

  get cursor() {
    return this.cache.cursor;
  }

  /** The time by the server's clock, as near as this device knows it. */
  now(): string {
    return new Date(this.clock() + this.cache.clockOffsetMs).toISOString();
  }

  async open() {
    await this.outbox.load();
    this.outbox.retire(await this.cache.open());
    await withRowsLoaded(() => this.refresh(rulebook.entities));
  }

  /** A large shop opens with most of its rows still on disk. `receive` and `borrow` need them all read. */
  async loadRest() {
    await this.cache.loadRest();
    this.state.set({ isLoaded: true });
  }

  /** Queues what a person did, all of it or none. It resolves once that is on disk. */
  save(intents: readonly Intent[]): Promise<void> {
    return this.queueing(async () => {
      // Never earlier than what is already queued, or correcting the clock could reorder a person's own edits.
      const latest =
        this.outbox.entries.filter(entry => !entry.refusal).at(-1)?.item
          .updatedAt ?? '';
      const updatedAt = this.now() > latest ? this.now() : latest;
      // Through JSON now, so that this run of the rule sees exactly what the server's will.
      const items = intents.map(
        intent =>
          JSON.parse(
            JSON.stringify({ ...intent, id: this.newId(), updatedAt }),
          ) as OutboxItem,
      );
      const additions = await withRowsLoaded(() => this.rehearse(items));
      await this.writeOutbox(this.outbox.add(additions));
    });
  }

  markRefused(refusals: ReadonlyMap<string, Problem>) {
    return this.writeOutbox(this.outbox.markRefused(refusals));
  }

  retry(itemIds: readonly string[]) {
    return this.writeOutbox(this.outbox.requeue(itemIds));
  }

  async discard(itemId: string) {
    const entry = this.outbox.entries.find(({ item }) => item.id === itemId);
    if (!entry || !canDiscard(entry))
      throw conflict(
        'Only a refused change can be discarded, and never a payment.',
      );
    await this.writeOutbox(this.outbox.erase([itemId]));
  }

  async rereadOutbox() {
    await this.outbox.load();
    await withRowsLoaded(() => this.refresh());
  }

  /** Takes in a complete pull. Items retire in the same step in which the rows that reflect them arrive. */
  receive(pages: readonly SyncPage[], serverTime: string) {
    const previous = {
      cursor: this.cache.cursor,
      offsetMs: this.cache.clockOffsetMs,
    };
    this.cache.clockOffsetMs = Date.parse(serverTime) - this.clock();
    const changed = this.cache.apply(pages);
    for (const { receipts, removed } of pages) {
      this.outbox.retire(receipts.map(receipt => receipt.id));
      this.view.recall(removed);
    }
    const isNews =
      changed.length > 0 || this.outbox.entries !== this.state.get().entries;
    if (isNews) this.refresh(changed);
    const hasClockMoved =
      Math.abs(this.cache.clockOffsetMs - previous.offsetMs) > 5000;
    if (
      isNews ||
      hasClockMoved ||
      this.cache.cursor !== previous.cursor ||
      this.state.get().cannotStore
    )
      this.saveSoon();
    // A first sync has nothing on disk to fall back on, and a reset may have withdrawn rows.
    if (pages.some(page => page.reset)) void this.saved();
  }

  /** Shows rows from beyond the working set, until the returned function is called. They are never stored. */
  borrow(records: RowsByEntity): () => void {
    const entities = rulebook.entities.filter(entity => entity.name in records);
    const giveBack = this.view.lend(records);
    this.refresh(entities);
    return () => {
      giveBack();
      this.refresh(entities);
    };
  }

  /** Puts all that has been received on disk. */
  saved(): Promise<void> {
    clearTimeout(this.saveTimer);
    return this.saving(async () => {
      if (!this.isSaveDue) return;
      this.isSaveDue = false;
      await this.outbox.erase(
        await this.cache.save(() => this.outbox.retiredIds),
      );
      this.state.set({ cannotStore: false });
    }).catch(() => this.state.set({ cannotStore: true }));
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.saved();
  }

  private saveSoon() {
    if (this.isSaveDue || this.isClosed) return;
    this.isSaveDue = true;
    this.saveTimer = setTimeout(() => this.saved(), saveDelayMs);
  }

  private async writeOutbox(write: Promise<void>) {
    await write.catch(() => {
      this.state.set({ cannotStore: true });
      throw notStored();
    });
    await withRowsLoaded(() => this.refresh());
    this.onOutboxWritten();
  }

  /** Throws if a rule refuses any of the items. */
  private rehearse(items: readonly OutboxItem[]) {
    const trial = new Overlay(this.view.rows);
    return items.map(item => {
      const summary = rulebook.describe(
        rulebook.check(item, this.person),
        trial,
      );
      this.play(item, trial);
      return { item, summary };
    });
  }

  private play(item: OutboxItem, rows: Overlay) {
    const occasion = {
      id: item.id,
      actor: this.person,
      at: item.updatedAt,
      onServer: false,
    };
    rows.absorb(
      rulebook.judge(rulebook.check(item, this.person), rows, occasion).changes,
    );
  }

  private refresh(changed: readonly Entity[] = []) {
    const { entries } = this.outbox;
    this.view.rebuild(this.cache.rows, changed, rows => {
      for (const { item, refusal } of entries) {
        try {
          if (!refusal) this.play(item, rows);
        } catch (error) {
          if (error instanceof StillOnDisk) throw error;
          // Things have moved on since it was queued. The server has the last word on it.
          if (!(error instanceof Refusal)) console.error(error);
        }
      }
    });
    this.state.set({ entries, hasShop: this.cache.rows.all(Shop).length > 0 });
  }
}

export const canDiscard = ({ item, refusal }: OutboxEntry) =>
  !!refusal && !rulebook.ruleFor(item)?.irrevocable;
