import type { Person } from '@pilotlight/domain';
import type { ApiClient } from '../api/client';
import { syncApi } from '../api/sync.api';
import { Exchange } from '../sync/exchange';
import { LocalStore } from '../sync/localStore';
import { SyncLoop } from '../sync/syncLoop';
import type { Device } from './device';

/** A signed-in person's store, and the sync that keeps it current. */
export class Workspace {
  readonly store: LocalStore;
  readonly exchange: Exchange;
  readonly loop: SyncLoop;
  private readonly cleanUps: (() => void)[] = [];
  private isClosed = false;

  constructor(
    private readonly api: ApiClient,
    private readonly device: Device,
    person: Person,
  ) {
    this.store = new LocalStore(
      device.storage,
      person,
      device.newId,
      device.clock,
    );
    this.exchange = new Exchange(syncApi(api), this.store);
    this.loop = new SyncLoop(this.exchange);
  }

  /** Call once the store is open. */
  async goLive() {
    const { store, loop, device } = this;
    const tabs = device.openTabChannel(`outbox/${store.person.id}`, () => {
      void store.rereadOutbox().then(() => loop.push());
    });
    this.cleanUps.push(() => tabs.close());
    store.onOutboxWritten = () => {
      tabs.post();
      loop.push();
    };

    loop.push();
    // If it fails, the first pull tries again and reports it.
    await store.loadRest().catch(() => {});
    if (this.isClosed) return;
    this.cleanUps.push(
      device.watchConnection(this.api.serverUrl, reachable =>
        reachable ? loop.syncNow() : loop.connection.set({ online: false }),
      ),
    );
    loop.syncNow();
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.store.onOutboxWritten = () => {};
    this.loop.stop();
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
    return this.store.close();
  }
}
