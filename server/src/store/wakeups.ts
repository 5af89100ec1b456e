import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Database } from '../db/database';

const channel = 'pilotlight_commits';

/** Tells the pulls that are being held open, in every server process, that their shop has changed. */
export class Wakeups {
  private readonly shops = new EventEmitter().setMaxListeners(0);
  private readonly processId = randomUUID();
  isClosing = false;

  constructor(
    private readonly database: Database,
    private readonly log: Logger,
  ) {}

  listen() {
    const onMessage = (payload: string) => {
      const [processId, shopId = ''] = payload.split(' ');
      if (processId !== this.processId) this.shops.emit(shopId);
    };
    return this.database.listen(channel, onMessage, () => this.wakeAll());
  }

  announce(shopId: string) {
    this.shops.emit(shopId);
    if (this.database.kind === 'embedded') return;
    // Sent after the commit, because NOTIFY inside it would make all shops commit one at a time.
    this.database.pool
      .query('select pg_notify($1, $2)', [
        channel,
        `${this.processId} ${shopId}`,
      ])
      .catch(() => this.log.warn('Could not wake the other server processes'));
  }

  subscribe(shopId: string, wake: () => void): () => void {
    this.shops.on(shopId, wake);
    return () => this.shops.off(shopId, wake);
  }

  /** Lets every held pull answer now. */
  close() {
    this.isClosing = true;
    this.wakeAll();
  }

  private wakeAll() {
    for (const shopId of this.shops.eventNames()) this.shops.emit(shopId);
  }
}
