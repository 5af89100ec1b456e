import { randomUUID } from 'node:crypto';
import {
  Change,
  Overlay,
  Refusal,
  rulebook,
  Shop,
  User,
  type Actor,
  type RowChange,
} from '@pilotlight/domain';
import type { Database } from '../db/database';
import { asShop, type Sql } from '../db/transaction';
import { followCrews, touchedJobIds } from './assignments';
import { Commit } from './commit';
import { recordHistory, type Deed } from './history';
import { Loader } from './loader';
import { persist } from './persist';
import { shelfCutoff, shelveSettled } from './shelving';
import type { Wakeups } from './wakeups';
import { wakeGroups } from './waking';

export interface Author extends Actor {
  shopId: string;
  /** From a token. The write is refused if the person's access changed while it waited for the lock. */
  accessVersion?: number;
}

/** Runs in the write's transaction, outside row security. It must make no outside call. */
export type AfterWrite = (
  sql: Sql,
  shopId: string,
  changes: readonly RowChange[],
) => Promise<void>;

export const accessChanged = () =>
  new Refusal(401, 'unauthorized', 'Your sign-in has expired.');

/** A transaction that holds the shop's lock. */
export class Writing {
  readonly loader: Loader;
  private readonly decided: Overlay;
  private bringsOldWork = false;

  constructor(
    readonly commit: Commit,
    private readonly author: Author,
  ) {
    this.loader = new Loader(commit.sql, commit.seq);
    this.loader.all(Shop);
    this.loader.all(User);
    this.decided = new Overlay(this.loader);
  }

  /**
   * Runs rules until they have every row that they ask for, and stores what they decided.
   * It does not wait for that, so the next rules can run while the database writes.
   */
  async decide<T extends { deeds: Deed[] }>(
    judge: (rows: Overlay) => T,
  ): Promise<T> {
    const { loader, author, decided } = this;
    const outcome = await loader.settle(before => {
      if (
        author.accessVersion &&
        before.find(User, author.id)?.accessVersion !== author.accessVersion
      )
        throw accessChanged();
      const rows = new Overlay(decided);
      const verdict = judge(rows);
      const changes = rows.changes();
      return { verdict, changes, jobIds: touchedJobIds(rows, changes) };
    });
    this.store(outcome.changes, outcome.verdict.deeds, outcome.jobIds);
    return outcome.verdict;
  }

  private store(changes: RowChange[], deeds: Deed[], jobIds: string[]) {
    const { commit, decided } = this;
    persist(commit, changes);
    recordHistory(commit, deeds);
    followCrews(commit, changes, jobIds);
    decided.absorb(changes);
    const cutoff = shelfCutoff().toISOString();
    this.bringsOldWork ||= deeds.some(deed => deed.occasion.at < cutoff);
  }

  /** Follows the last decision, and gives what they changed in all. */
  async conclude(): Promise<readonly RowChange[]> {
    const changes = this.decided.changes();
    await wakeGroups(this.commit, this.loader, changes);
    if (this.bringsOldWork) await shelveSettled(this.commit);
    return changes;
  }
}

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
