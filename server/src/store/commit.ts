import { randomBytes } from 'node:crypto';
import type { Entity } from '@pilotlight/domain';
import type pg from 'pg';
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
    const results: unknown = await sql.query(
      `select from shops for no key update;
       select seq from commits order by seq desc limit 1`,
    );
    const [, head] = results as pg.QueryResult<{ seq: number }>[];
    return new Commit(sql, shopId, (head?.rows[0]?.seq ?? 0) + 1);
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

  /** Returns whether there is anything for devices to hear of. */
  async finish(): Promise<boolean> {
    const { userId, itemIds, latestItemAt } = this.acknowledgement;
    if (this.changed.size + this.removed.size + itemIds.length === 0)
      return false;
    for (const [entity, ids] of this.removed) {
      await this.sql.query(
        'insert into removals (shop_id, seq, entity, ids) values ($1, $2, $3, $4)',
        [this.shopId, this.seq, entity, ids],
      );
    }
    await this.sql.query({
      name: 'add-commit',
      text: `insert into commits (shop_id, seq, token, entities, user_id, item_ids, latest_item_at)
             values ($1, $2, $3, $4, $5, $6, $7)`,
      values: [
        this.shopId,
        this.seq,
        randomBytes(6).toString('base64url'),
        [...this.changed],
        userId,
        itemIds,
        latestItemAt,
      ],
    });
    return true;
  }
}
