import {
  Overlay,
  Refusal,
  Shop,
  User,
  type Actor,
  type RowChange,
} from '@pilotlight/domain';
import { followCrews, touchedJobIds } from './assignments';
import type { Commit } from './commit';
import { recordHistory, type Deed } from './history';
import { Loader } from './loader';
import { persist } from './persist';
import { shelfCutoff, shelveSettled } from './shelving';
import { wakeGroups } from './waking';

export interface Author extends Actor {
  shopId: string;
  /** From a token. The write is refused if the person's access changed while it waited for the lock. */
  accessVersion?: number;
}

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
