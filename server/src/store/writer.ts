import { randomUUID } from 'node:crypto';
import { Change, rulebook, type RowChange } from '@pilotlight/domain';
import type { Database } from '../db/database';
import { asShop, type Sql } from '../db/transaction';
import { Commit } from './commit';
import type { Wakeups } from './wakeups';
import { Writing, type Author } from './writing';

/** Runs in the write's transaction, outside row security. It must make no outside call. */
export type AfterWrite = (
  sql: Sql,
  shopId: string,
  changes: readonly RowChange[],
) => Promise<void>;

/** The one door through which a shop's rows change. */
export class Writer {
  constructor(
    private readonly database: Database,
    private readonly wakeups: Wakeups,
    private readonly afterWrite: AfterWrite,
  ) {}

  /**
   * Runs a rule for the server's own reasons. `rule` runs several times, so it must be pure.
   * `alongside` runs once, in the same transaction and outside row security: it can queue a
   * task, or write to a table that is not synced.
   */
  change<T>(
    author: Author,
    rule: (change: Change) => T,
    alongside?: (sql: Sql, result: T) => Promise<unknown>,
  ): Promise<T> {
    const id = randomUUID();
    const work = async (writing: Writing) => {
      const occasion = {
        id,
        actor: author,
        at: new Date().toISOString(),
        onServer: true,
      };
      const verdict = await writing.decide(rows => {
        const change = new Change(rulebook, rows, occasion);
        const result = rule(change);
        const changes = change.changes();
        rows.absorb(changes);
        return { result, deeds: [{ occasion, changes }] };
      });
      return verdict.result;
    };
    return this.locked(author, work, alongside);
  }

  async locked<T>(
    author: Author,
    work: (writing: Writing) => Promise<T>,
    alongside?: (sql: Sql, result: T) => Promise<unknown>,
  ): Promise<T> {
    const { shopId } = author;
    let hasNews = false;
    const outcome = await asShop(this.database, shopId, async sql => {
      const writing = new Writing(await Commit.begin(sql, shopId), author);
      const result = await work(writing);
      const changes = await writing.conclude();
      hasNews = writing.commit.finish();
      sql.send('set local role none');
      await alongside?.(sql, result);
      if (changes.length > 0) await this.afterWrite(sql, shopId, changes);
      return result;
    });
    if (hasNews) this.wakeups.announce(shopId);
    return outcome;
  }
}
