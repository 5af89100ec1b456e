import { sortedBy, type OutboxItem, type Problem } from '@pilotlight/domain';
import { keysUnder, type KeyValue } from '../storage/keyValue';
import { inTurn } from './inTurn';

/** Stored on devices, where it waits through upgrades: every later release must read format 1. */
export interface OutboxEntry {
  format: 1;
  item: OutboxItem;
  position: number;
  summary: string;
  /** How many times the server has refused it. */
  tries: number;
  refusal?: Problem;
}

export const outboxPrefix = (personId: string) => `outbox/${personId}/`;

/** One person's unsent work. Each item has its own key, so browser tabs cannot overwrite each other's. */
export class Outbox {
  entries: readonly OutboxEntry[] = [];
  private readonly prefix: string;
  private readonly exclusively = inTurn();
  /** Confirmed by the server, but kept on disk until the rows that show them are there too. */
  private readonly retired = new Set<string>();

  constructor(
    private readonly storage: KeyValue,
    personId: string,
  ) {
    this.prefix = outboxPrefix(personId);
  }

  get retiredIds(): string[] {
    return Array.from(this.retired);
  }

  /** Reads what is on disk, which other tabs may have changed. */
  load(): Promise<void> {
    return this.exclusively(async () => {
      const texts = await this.storage.getMany(
        await keysUnder(this.storage, this.prefix),
      );
      const stored = Object.values(texts).flatMap(text =>
        text ? (JSON.parse(text) as OutboxEntry) : [],
      );
      // Another tab has had their receipts. This one goes on showing them until it has too.
      const confirmedElsewhere = this.entries.filter(
        ({ item, refusal }) => !refusal && !texts[this.prefix + item.id],
      );
      this.keep([...stored, ...confirmedElsewhere]);
    });
  }

  add(additions: Pick<OutboxEntry, 'item' | 'summary'>[]): Promise<void> {
    const first = Math.max(
      Date.now() * 1000,
      (this.entries.at(-1)?.position ?? 0) + 1,
    );
    return this.write(() =>
      additions.map((addition, index) => ({
        ...addition,
        format: 1,
        position: first + index,
        tries: 0,
      })),
    );
  }

  markRefused(refusals: ReadonlyMap<string, Problem>): Promise<void> {
    return this.write(() =>
      this.entries
        .filter(entry => refusals.has(entry.item.id))
        .map(entry => ({
          ...entry,
          tries: entry.tries + 1,
          refusal: refusals.get(entry.item.id),
        })),
    );
  }

  requeue(ids: readonly string[]): Promise<void> {
    return this.write(() =>
      this.entries
        .filter(entry => ids.includes(entry.item.id))
        .map(entry => ({ ...entry, refusal: undefined })),
    );
  }

  /** Stops showing and sending these items. `erase` takes them off the disk. */
  retire(ids: Iterable<string>) {
    const queued = new Set(this.entries.map(entry => entry.item.id));
    const before = this.retired.size;
    for (const id of ids) if (queued.has(id)) this.retired.add(id);
    if (this.retired.size > before) this.keep(this.entries);
  }

  erase(ids: readonly string[]): Promise<void> {
    return this.exclusively(async () => {
      if (ids.length === 0) return;
      await this.storage.removeMany(ids.map(id => this.prefix + id));
      this.retire(ids);
      for (const id of ids) this.retired.delete(id);
    });
  }

  private write(compose: () => OutboxEntry[]): Promise<void> {
    return this.exclusively(async () => {
      const written = new Map(
        compose().map(entry => [this.prefix + entry.item.id, entry]),
      );
      await this.storage.setMany(
        Object.fromEntries(
          Array.from(written, ([key, entry]) => [key, JSON.stringify(entry)]),
        ),
      );
      this.keep([
        ...this.entries.filter(
          entry => !written.has(this.prefix + entry.item.id),
        ),
        ...written.values(),
      ]);
    });
  }

  private keep(entries: readonly OutboxEntry[]) {
    this.entries = sortedBy(
      entries.filter(entry => !this.retired.has(entry.item.id)),
      entry => entry.position,
      entry => entry.item.id,
    );
  }
}
