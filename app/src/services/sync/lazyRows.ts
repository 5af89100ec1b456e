import type { Entity, FieldOf, Row, Rows } from '@pilotlight/domain';
import { untilIdle } from './idle';
import { StillOnDisk } from './onDisk';

/** About 2,000 rows, which a slow phone parses between two frames. */
const bucketsAtATime = 16;

/** How long a read that nobody asked for gives way to drawing: enough for a slow phone's first screen. */
const firstScreenMs = 500;

interface Disk {
  bucketFor(entity: Entity, id: string): string;
  /** Puts the rows of these buckets in memory. */
  read(buckets: string[]): Promise<void>;
}

/** Rows of which some are yet to be read from disk. Every answer is whole, or else `StillOnDisk` is thrown. */
export class LazyRows implements Rows {
  private readonly awaited = new Set<string>();
  private reading: Promise<void> | undefined;
  private failure: unknown;

  constructor(
    private readonly inMemory: Rows,
    private readonly unread: Map<Entity, Set<string>>,
    private readonly disk: Disk,
  ) {}

  find<R extends Row>(entity: Entity<R>, id: string | null | undefined) {
    const row = this.inMemory.find(entity, id);
    const unread = !row && this.unread.get(entity);
    if (id && unread) {
      const bucket = this.disk.bucketFor(entity, id);
      if (unread.has(bucket)) this.waitFor([bucket]);
    }
    return row;
  }

  where<R extends Row>(entity: Entity<R>, field: FieldOf<R>, value: string) {
    return this.withEvery(entity).where(entity, field, value);
  }

  all<R extends Row>(entity: Entity<R>) {
    return this.withEvery(entity).all(entity);
  }

  /** Reads what nobody has asked for, whenever the screen has nothing to do. */
  async loadRest() {
    for (const buckets of this.unread.values()) {
      while (buckets.size > 0) {
        await untilIdle(firstScreenMs);
        await this.load(Array.from(buckets).slice(0, bucketsAtATime));
        if (this.failure) throw this.failure;
      }
    }
  }

  private withEvery(entity: Entity): Rows {
    const unread = this.unread.get(entity);
    if (unread) this.waitFor(unread);
    return this.inMemory;
  }

  private waitFor(buckets: Iterable<string>): never {
    throw this.failure ?? new StillOnDisk(this.load(buckets));
  }

  private load(buckets: Iterable<string>): Promise<void> {
    for (const bucket of buckets) this.awaited.add(bucket);
    // It starts a moment later, so that the cards of one screen share a read.
    return (this.reading ??= Promise.resolve().then(() => this.readAwaited()));
  }

  private async readAwaited() {
    try {
      this.failure = undefined;
      while (this.awaited.size > 0) {
        const buckets = Array.from(this.awaited).slice(0, bucketsAtATime);
        await this.disk.read(buckets);
        for (const bucket of buckets) this.markRead(bucket);
      }
    } catch (error) {
      this.failure = error;
    }
    this.reading = undefined;
  }

  private markRead(bucket: string) {
    this.awaited.delete(bucket);
    this.unread.forEach((buckets, entity) => {
      if (buckets.delete(bucket) && buckets.size === 0)
        this.unread.delete(entity);
    });
  }
}
