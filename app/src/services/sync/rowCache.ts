import {
  groupedBy,
  RowSet,
  rulebook,
  type Entity,
  type RowsByEntity,
  type SyncPage,
} from '@pilotlight/domain';
import isEqual from 'fast-deep-equal';
import { readJson, type KeyValue } from '../storage/keyValue';
import { Buckets, entityNameIn } from './buckets';
import { directoryForFirstScreen } from './firstScreen';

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

const bucketsAtATime = 32;
const firstScreenKey = 'firstScreen/1/0';

function parseBucket(text: string | null | undefined): StoredBucket {
  try {
    return JSON.parse(text ?? '') as StoredBucket;
  } catch {
    return { rows: {} };
  }
}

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
  rows = new RowSet();
  cursor: string | undefined;
  /** The server's clock less this device's. */
  clockOffsetMs = 0;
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

  /** Loads enough for the first screen, and returns the outbox items that these rows already reflect. */
  async open(): Promise<string[]> {
    const head = await readJson<Head>(this.storage, `${this.prefix}head`).catch(
      () => undefined,
    );
    if (!head) return [];
    this.cursor = head.cursor;
    this.clockOffsetMs = head.clockOffsetMs;
    this.buckets = new Buckets(head.versions);
    await this.read(this.keysOf({ directory: false }));
    return head.retiredIds;
  }

  /** Loads the rest a little at a time, so that the screen stays alive. */
  async loadDirectory() {
    const keys = this.keysOf({ directory: true });
    while (keys.length > 0) await this.read(keys.splice(0, bucketsAtATime));
  }

  /** Takes in a complete pull, and returns the entities that it changed. */
  apply(pages: readonly SyncPage[]): readonly Entity[] {
    const isReset = pages.some(page => page.reset);
    if (isReset) [this.rows, this.buckets] = [new RowSet(), new Buckets()];
    const touched = new Map<Entity, string[]>();
    const touch = (entity: Entity, ids: string[]) =>
      touched.set(entity, isReset ? [] : ids.concat(touched.get(entity) ?? []));
    for (const page of pages) {
      eachEntity(page.removed, (entity, ids) => {
        const held = ids.filter(id => this.rows.find(entity, id));
        for (const id of held) this.rows.delete(entity, id);
        if (held.length > 0) touch(entity, held);
      });
      eachEntity(page.changes, (entity, rows) => {
        for (const row of rows) this.rows.put(entity, row);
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
        this.rows.count(entity),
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
    eachEntity(
      Object.fromEntries(groupedBy(stale, entityNameIn)),
      (entity, keys) => {
        for (const [key, rows] of this.buckets.contents(
          this.rows,
          entity,
          keys,
        ))
          put(key, { [entity.name]: rows });
      },
    );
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
    const chosen = directoryForFirstScreen(this.rows);
    if (
      firstScreenKey in this.buckets.versions &&
      isEqual(chosen, this.firstScreen)
    )
      return;
    this.firstScreen = chosen;
    this.buckets.versions[firstScreenKey] = this.cursor ?? '';
  }

  private keysOf({ directory }: { directory: boolean }) {
    return Object.keys(this.buckets.versions).filter(
      key => !!rulebook.entityNamed(entityNameIn(key))?.directory === directory,
    );
  }

  private async read(keys: string[]) {
    const texts = await this.storage.getMany(
      keys.map(key => this.prefix + key),
    );
    for (const key of keys) {
      const { version, rows } = parseBucket(texts[this.prefix + key]);
      eachEntity(rows, (entity, content) =>
        content.forEach(row => this.rows.put(entity, row)),
      );
      if (version === this.buckets.versions[key]) continue;
      // Damaged, or two tabs wrote at the same moment. It will do until the server sends all afresh.
      this.cursor = undefined;
      this.damaged.add(key);
    }
  }
}
