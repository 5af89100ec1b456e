import { randomUUID } from 'node:crypto';
import axios, {
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { authApi } from '../../app/src/services/api/auth.api';
import { ApiClient } from '../../app/src/services/api/client';
import { Credentials } from '../../app/src/services/session/credentials';
import type { Device } from '../../app/src/services/session/device';
import { Session } from '../../app/src/services/session/session';
import { Workspace } from '../../app/src/services/session/workspace';
import { removeUnder } from '../../app/src/services/storage/keyValue';
import type { Account } from './account';

type Send = (request: InternalAxiosRequestConfig) => Promise<AxiosResponse>;

const overHttp: Send = axios.getAdapter('http');

/** A phone or browser on which the app's real session and sync code runs. Only its hardware is pretended. */
export class TestDevice {
  readonly disk = new Map<string, string>();
  isFull = false;
  isOffline = false;
  clockErrorMs = 0;
  newId: () => string = randomUUID;
  /** Sits between the app and the server. */
  network = (request: InternalAxiosRequestConfig, send: Send) => send(request);
  private keystore: string | null = null;
  private tabs = new Set<{ name: string; onMessage(): void }>();
  private run = 0;

  constructor(readonly serverUrl: string) {}

  /** As if the battery died: whatever was running can no longer reach the disk or the network. */
  kill() {
    this.run++;
    this.tabs.clear();
  }

  /** The whole app, syncing by itself. Call it twice for two tabs. */
  async openApp() {
    const { api, device } = this.boot();
    const session = new Session(api, device);
    await session.start();
    return session;
  }

  /** The store and protocol without their timers, so that a test decides when to push and pull. */
  async openByHand({ session }: Pick<Account, 'session'>) {
    const { api, device } = this.boot();
    const workspace = new Workspace(api, device, session.user);
    const credentials = new Credentials(
      authApi(api),
      device.secureStore,
      session.user.id,
      {
        onRenewed: user => (workspace.store.person = user),
        onLost() {},
      },
    );
    if (!this.keystore) await credentials.adopt(session);
    api.authorizer = credentials;
    await workspace.store.open();
    return workspace;
  }

  private boot() {
    const { run } = this;
    const alive =
      <Args extends unknown[], T>(work: (...args: Args) => T) =>
      async (...args: Args): Promise<Awaited<T>> =>
        run === this.run ? await work(...args) : new Promise(() => {});

    const api = new ApiClient({
      proxy: false,
      adapter: alive(request =>
        this.isOffline
          ? Promise.reject(new Error('No signal'))
          : this.network(request, overHttp),
      ),
    });
    api.serverUrl = this.serverUrl;

    const device: Device = {
      serverUrl: this.serverUrl,
      storage: {
        getAllKeys: alive(() => [...this.disk.keys()]),
        getMany: alive(keys =>
          Object.fromEntries(
            keys.map(key => [key, this.disk.get(key) ?? null]),
          ),
        ),
        removeMany: alive(keys => keys.forEach(key => this.disk.delete(key))),
        setMany: alive(entries => {
          if (this.isFull) throw new Error('The disk is full');
          for (const [key, value] of Object.entries(entries))
            this.disk.set(key, value);
        }),
      },
      secureStore: {
        get: alive(() => this.keystore),
        set: alive(token => {
          this.keystore = token;
        }),
        clear: alive(() => {
          this.keystore = null;
        }),
      },
      openTabChannel: (name, onMessage) => {
        const tab = { name, onMessage };
        this.tabs.add(tab);
        return {
          post: () =>
            this.tabs.forEach(
              other =>
                other !== tab && other.name === name && other.onMessage(),
            ),
          close: () => {
            this.tabs.delete(tab);
          },
        };
      },
      name: () => 'Test device',
      clock: () => Date.now() + this.clockErrorMs,
      newId: () => this.newId(),
      watchConnection: () => () => {},
      forgetPerson: () => removeUnder(device.storage, 'drafts/'),
    };
    return { api, device };
  }
}

/** Pushes, pulls to the end, and waits for the disk. */
export async function syncFully({ exchange, store }: Workspace) {
  await exchange.push();
  while (!(await exchange.pullPage()));
  await store.saved();
}
