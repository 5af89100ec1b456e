import type { Entity, Row, Rows } from '@pilotlight/domain';

const rowsPerBucket = 128;

const bucketOf = (id: string, count: number) =>
  parseInt(id.slice(-6), 16) % count;

const keyOf = (entity: Entity, count: number, bucket: number) =>
  `${entity.name}/${count}/${bucket}`;

export const entityNameIn = (key: string) => key.slice(0, key.indexOf('/'));

/**
 * Splits each entity's rows over storage keys, so that a change rewrites little and a start reads few.
 * A bucket's version is the cursor at which it last changed, and so is the same in every tab.
 */
export class Buckets {
  private readonly counts = new Map<string, number>();

  constructor(readonly versions: Record<string, string> = {}) {
    for (const key of Object.keys(versions))
      this.counts.set(entityNameIn(key), Number(key.split('/')[1]));
  }

  keyFor(entity: Entity, id: string) {
    const count = this.counts.get(entity.name) ?? 1;
    return keyOf(entity, count, bucketOf(id, count));
  }

  touch(
    entity: Entity,
    ids: readonly string[],
    rowCount: number,
    version: string,
  ) {
    const count = this.counts.get(entity.name) ?? 0;
    if (count * rowsPerBucket >= Math.max(1, rowCount)) {
      for (const id of ids) this.versions[this.keyFor(entity, id)] = version;
      return;
    }
    const grown =
      2 ** Math.ceil(Math.log2(Math.max(1, rowCount / rowsPerBucket)));
    for (let bucket = 0; bucket < count; bucket++)
      delete this.versions[keyOf(entity, count, bucket)];
    for (let bucket = 0; bucket < grown; bucket++)
      this.versions[keyOf(entity, grown, bucket)] = version;
    this.counts.set(entity.name, grown);
  }

  /** The rows of those of an entity's buckets that are named in `keys`. */
  contents(
    rows: Rows,
    entity: Entity,
    keys: readonly string[],
  ): [key: string, rows: Row[]][] {
    const count = this.counts.get(entity.name) ?? 1;
    const filled = new Map(
      keys.map(key => [Number(key.split('/')[2]), [] as Row[]]),
    );
    for (const row of rows.all(entity))
      filled.get(bucketOf(row.id, count))?.push(row);
    return Array.from(filled, ([bucket, content]) => [
      keyOf(entity, count, bucket),
      content,
    ]);
  }
}
