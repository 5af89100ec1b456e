import {
  groupedBy,
  RowSet,
  rulebook,
  type Entity,
  type Row,
  type Rows,
  type RowsByEntity,
  type SyncPage,
} from '@pilotlight/domain';
import isEqual from 'fast-deep-equal';
import { readJson, type KeyValue } from '../storage/keyValue';
import { Buckets, entityNameIn } from './buckets';
import { canWait, directoryForFirstScreen } from './firstScreen';
import { LazyRows } from './lazyRows';

interface Head {
  cursor?: string;
  clockOffsetMs: number;
  retiredIds: string[];
  versions: Record<string, string>;
}

interface StoredBucket {
  version?: string;
  rows: RowsByEntity;
}

const firstScreenKey = 'firstScreen/1/0';

function parseBucket(text: string | null | undefined): StoredBucket {
  try {
    return JSON.parse(text ?? '') as StoredBucket;
  } catch {
    return { rows: {} };
  }
}

/** The link by which screens look up an entity's rows, such as an address's customer. */
const ownerField = (entity: Entity) =>
  entity.directory ? entity.links[0]?.[0] : entity.travelsWith;

const byEntityName = (keys: string[]) =>
  Object.fromEntries(groupedBy(keys, entityNameIn));

export const cachePrefix = (personId: string) => `cache/${personId}/`;

export function eachEntity<T>(
  byName: Record<string, T>,
  visit: (entity: Entity, value: T) => void,
) {
  for (const [name, value] of Object.entries(byName)) {
    const entity = rulebook.entityNamed(name);
    if (entity) visit(entity, value);
  }
}

/** The rows that the server has confirmed, in memory and on disk. It can always be fetched again. */
export class RowCache {
  cursor: string | undefined;
  /** The server's clock less this device's. */
  clockOffsetMs = 0;
  private held = new RowSet();
  private lazy: LazyRows | undefined;
  private buckets = new Buckets();
  private firstScreen: RowsByEntity = {};
  private readonly damaged = new Set<string>();
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValue,
    personId: string,
  ) {
    this.prefix = cachePrefix(personId);
  }

  get rows(): Rows {
    return this.lazy ?? this.held;
  }

  /** Loads enough for the first screen, and returns the outbox items that these rows already reflect. */
  async open(): Promise<string[]> {
    const head = await readJson<Head>(this.storage, `${this.prefix}head`).catch(
      () => undefined,
    );
    if (!head) return [];
    this.cursor = head.cursor;
    this.clockOffsetMs = head.clockOffsetMs;
    this.buckets = new Buckets(head.versions);

    const keys = Object.keys(head.versions);
    const unread = new Map<Entity, Set<string>>();
    eachEntity(byEntityName(keys), (entity, own) => {
      if (own.length > 1 && canWait(entity)) unread.set(entity, new Set(own));
    });
    const later = Array.from(unread.values());
    await this.read(keys.filter(key => !later.some(own => own.has(key))));
    this.lazy = new LazyRows(this.held, unread, {
      bucketFor: (entity, id) => this.buckets.keyFor(entity, id),
      read: buckets => this.read(buckets),
    });
    return head.retiredIds;
  }

  async loadRest() {
    await this.lazy?.loadRest();
    this.lazy = undefined;
  }

  /** Takes in a complete pull, once all is loaded, and returns the entities that it changed. */
  apply(pages: readonly SyncPage[]): readonly Entity[] {
    const isReset = pages.some(page => page.reset);
    if (isReset) [this.held, this.buckets] = [new RowSet(), new Buckets()];
    const touched = new Map<Entity, string[]>();
    const touch = (entity: Entity, ids: string[]) =>
      touched.set(entity, isReset ? [] : ids.concat(touched.get(entity) ?? []));
    for (const page of pages) {
      eachEntity(page.removed, (entity, ids) => {
        const held = ids.filter(id => this.held.find(entity, id));
        for (const id of held) this.held.delete(entity, id);
        if (held.length > 0) touch(entity, held);
      });
      eachEntity(page.changes, (entity, rows) => {
        for (const row of rows) this.held.put(entity, row);
        touch(
          entity,
          rows.map(row => row.id),
        );
      });
      this.cursor = page.cursor;
    }
    touched.forEach((ids, entity) =>
      this.buckets.touch(
        entity,
        ids,
        this.held.count(entity),
        this.cursor ?? '',
      ),
    );
    return isReset ? rulebook.entities : Array.from(touched.keys());
  }

  /**
   * Stores rows, cursor and retired ids in one write, and returns the ids.
   * It writes each bucket that differs on disk, whichever tab left it so.
   */
  async save(retiredIdsNow: () => string[]): Promise<string[]> {
    const stored =
      (
        await readJson<Head>(this.storage, `${this.prefix}head`).catch(
          () => undefined,
        )
      )?.versions ?? {};
    const { cursor, clockOffsetMs } = this;
    this.chooseFirstScreen();
    const versions = { ...this.buckets.versions };
    const head: Head = {
      cursor,
      clockOffsetMs,
      versions,
      retiredIds: retiredIdsNow(),
    };
    const entries = { [`${this.prefix}head`]: JSON.stringify(head) };
    const put = (key: string, rows: RowsByEntity) => {
      entries[this.prefix + key] = JSON.stringify({
        version: versions[key],
        rows,
      } satisfies StoredBucket);
    };

    const stale = Object.keys(versions).filter(
      key => versions[key] !== stored[key] || this.damaged.has(key),
    );
    eachEntity(byEntityName(stale), (entity, keys) => {
      for (const [key, rows] of this.buckets.contents(this.held, entity, keys))
        put(key, { [entity.name]: rows });
    });
    if (stale.includes(firstScreenKey)) put(firstScreenKey, this.firstScreen);
    // Emptied in the same write, so that a crash cannot leave rows that the person may no longer see.
    const unused = Object.keys(stored)
      .filter(key => !(key in versions))
      .map(key => this.prefix + key);
    for (const key of unused) entries[key] = '';

    await this.storage.setMany(entries);
    this.damaged.clear();
    if (unused.length > 0) await this.storage.removeMany(unused);
    return head.retiredIds;
  }

  private chooseFirstScreen() {
    const chosen = directoryForFirstScreen(this.held);
    if (
      firstScreenKey in this.buckets.versions &&
      isEqual(chosen, this.firstScreen)
    )
      return;
    this.firstScreen = chosen;
    this.buckets.versions[firstScreenKey] = this.cursor ?? '';
  }

  private hold(entity: Entity, rows: readonly Row[]) {
    for (const row of rows) this.held.put(entity, row);
    // Starts the index now, so that it grows a bucket at a time and is not built all at once under a tap.
    const owner = ownerField(entity);
    if (owner) this.held.where(entity, owner, '');
  }

  private async read(keys: string[]) {
    const texts = await this.storage.getMany(
      keys.map(key => this.prefix + key),
    );
    for (const key of keys) {
      const { version, rows } = parseBucket(texts[this.prefix + key]);
      eachEntity(rows, (entity, content) => this.hold(entity, content));
      if (version === this.buckets.versions[key]) continue;
      // Damaged, or two tabs wrote at the same moment. It will do until the server sends all afresh.
      this.cursor = undefined;
      this.damaged.add(key);
    }
  }
}
