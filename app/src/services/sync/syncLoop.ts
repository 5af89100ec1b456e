import { longestWaitSeconds } from '@pilotlight/domain';
import { Unreachable } from '../api/client';
import type { Exchange } from './exchange';
import { Observable } from './observable';
import { Repeater } from './repeater';

export interface Connection {
  online: boolean;
  lastSyncedAt: number | null;
  /** What the server last said was wrong, while sync goes on retrying. */
  trouble: string | null;
}

/** Keeps a pull open at all times, and pushes whenever there is something to push. */
export class SyncLoop {
  readonly connection = new Observable<Connection>({
    online: true,
    lastSyncedAt: null,
    trouble: null,
  });
  private readonly pulls: Repeater;
  private readonly pushes: Repeater;
  private heldPull = new AbortController();
  private isCaughtUp = false;

  constructor(private readonly exchange: Exchange) {
    this.pulls = new Repeater(this.pullPage, this.noteFailure);
    this.pushes = new Repeater(
      () => exchange.push().then(() => false),
      this.noteFailure,
    );
  }

  push() {
    void this.pushes.run();
  }

  /** Tries at once, dropping a pull that may be held on a dead connection. */
  syncNow() {
    this.isCaughtUp = false;
    this.heldPull.abort();
    this.push();
    void this.pulls.run();
  }

  stop() {
    this.pulls.stop();
    this.pushes.stop();
    this.heldPull.abort();
  }

  private pullPage = async () => {
    this.heldPull = new AbortController();
    const waitSeconds = this.isCaughtUp ? longestWaitSeconds : 0;
    this.isCaughtUp = false;
    if (
      await this.exchange.pullPage(
        waitSeconds,
        waitSeconds ? this.heldPull.signal : undefined,
      )
    ) {
      this.isCaughtUp = true;
      this.connection.set({
        online: true,
        lastSyncedAt: Date.now(),
        trouble: null,
      });
      if (this.exchange.hasUnsent) this.push();
    }
    return true;
  };

  private noteFailure = (error: unknown) => {
    if (error instanceof Unreachable) {
      this.connection.set({ online: false });
    } else {
      this.connection.set({
        trouble: error instanceof Error ? error.message : String(error),
      });
    }
  };
}
