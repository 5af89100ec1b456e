import { randomBytes } from 'node:crypto';
import type { Entity } from '@pilotlight/domain';
import type { Sql } from '../db/transaction';

export interface Acknowledgement {
  userId: string | null;
  itemIds: string[];
  latestItemAt: string | null;
}

/** One write to a shop, from taking its lock to the entry that tells devices of it. */
export class Commit {
  private readonly changed = new Set<string>();
  private readonly removed = new Map<string, string[]>();
  historyLength = 0;
  acknowledgement: Acknowledgement = {
    userId: null,
    itemIds: [],
    latestItemAt: null,
  };

  private constructor(
    readonly sql: Sql,
    readonly shopId: string,
    readonly seq: number,
  ) {}

  static async begin(sql: Sql, shopId: string): Promise<Commit> {
    // Two statements, because the second must see what the lock's last holder wrote.
    sql.send('select from shops for no key update');
    const [head] = await sql.prepared<{ seq: number }>(
      'select seq from commits order by seq desc limit 1',
    );
    return new Commit(sql, shopId, (head?.seq ?? 0) + 1);
  }

  noteChanged(entity: Entity) {
    this.changed.add(entity.name);
  }

  noteRemoved(entity: Entity, ids: readonly string[]) {
    this.removed.set(
      entity.name,
      (this.removed.get(entity.name) ?? []).concat(ids),
    );
  }

  /** Starts on the foreign keys now, which would otherwise all be left for the end. */
  checkLinksSoFar() {
    this.sql.send('set constraints all immediate');
    this.sql.send('set constraints all deferred');
  }

  /** Returns whether there is anything for devices to hear of. */
  finish(): boolean {
    const { userId, itemIds, latestItemAt } = this.acknowledgement;
    if (this.changed.size + this.removed.size + itemIds.length === 0)
      return false;
    for (const [entity, ids] of this.removed) {
      this.sql.send(
        'insert into removals (shop_id, seq, entity, ids) values ($1, $2, $3, $4)',
        [this.shopId, this.seq, entity, ids],
      );
    }
    this.sql.send(
      `insert into commits (shop_id, seq, token, entities, user_id, item_ids, latest_item_at)
             values ($1, $2, $3, $4, $5, $6, $7)`,
      [
        this.shopId,
        this.seq,
        randomBytes(6).toString('base64url'),
        [...this.changed],
        userId,
        itemIds,
        latestItemAt,
      ],
    );
    return true;
  }
}
