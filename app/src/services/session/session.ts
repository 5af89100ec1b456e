import {
  invalid,
  seesLessThan,
  type Problem,
  type SignedIn,
  type SignInInput,
  type SignUpInput,
  type User,
} from '@pilotlight/domain';
import isEqual from 'fast-deep-equal';
import { authApi } from '../api/auth.api';
import type { ApiClient } from '../api/client';
import { readJson, removeUnder, writeJson } from '../storage/keyValue';
import { inTurn } from '../sync/inTurn';
import { Observable } from '../sync/observable';
import { outboxPrefix } from '../sync/outbox';
import { Repeater } from '../sync/repeater';
import { cachePrefix } from '../sync/rowCache';
import { Credentials } from './credentials';
import type { Device } from './device';
import { handedIn, handInQueue } from './handIn';
import { Workspace } from './workspace';

export interface SessionState {
  /** `loading` lasts until the first sync has brought the shop. */
  status: 'starting' | 'needsServer' | 'signedOut' | 'loading' | 'ready';
  person: User | null;
  /** Why the last person was signed out, if they did not ask for it. */
  signedOutBecause: Problem | null;
}

const keys = {
  server: 'server',
  person: 'person',
  owedSignOut: 'owedSignOut',
  owedHandIn: 'owedHandIn',
};

/** Who is signed in on this device. It opens with no signal. */
export class Session {
  readonly state = new Observable<SessionState>({
    status: 'starting',
    person: null,
    signedOutBecause: null,
  });
  workspace: Workspace | null = null;
  private credentials: Credentials | null = null;
  private otherTabs = { post() {} };
  private readonly auth;
  private readonly transition = inTurn();
  private readonly handIns = new Repeater(
    () => this.transition(() => this.settleHandIn()).then(() => false),
    () => {},
  );

  constructor(
    private readonly api: ApiClient,
    private readonly device: Device,
  ) {
    this.auth = authApi(api);
  }

  start(): Promise<void> {
    return this.transition(async () => {
      if (this.state.get().status !== 'starting') return;
      const { storage, serverUrl, openTabChannel } = this.device;
      this.api.serverUrl =
        serverUrl ?? (await readJson<string>(storage, keys.server)) ?? '';
      this.otherTabs = openTabChannel('session', () => {
        void this.transition(() => this.followStorage());
      });
      await this.followStorage();
      if (!this.workspace && (await readJson(storage, keys.owedSignOut)))
        await this.endOnServer();
      void this.handIns.run();
    });
  }

  /** Takes the address as a person would type it, and checks that Pilotlight answers there. */
  async setServerAddress(typed: string) {
    const [, scheme = 'https://', host = ''] =
      /^(https?:\/\/)?([^/\s]*)/.exec(typed.trim().toLowerCase()) ?? [];
    const health = await this.auth.health(scheme + host).catch(() => undefined);
    if (health?.service !== 'pilotlight')
      throw invalid(
        'No Pilotlight server answers there. Check the address and your connection.',
        'address',
      );
    await writeJson(this.device.storage, keys.server, scheme + host);
    this.api.serverUrl = scheme + host;
    this.state.set({ status: 'signedOut' });
  }

  changeServer() {
    if (!this.workspace) this.state.set({ status: 'needsServer' });
  }

  signIn = (input: SignInInput) => this.enter('/auth/login', input);

  signUp = (input: SignUpInput) => this.enter('/auth/signup', input);

  /** Signs in through any route that answers as `/auth/login` does. */
  enter(path: string, input: object): Promise<void> {
    return this.transition(async () => {
      // The last chance, since signing in replaces the token that it needs.
      await this.settleHandIn().catch(() => {});
      const signedIn = await this.auth.enter(path, {
        ...input,
        deviceName: this.device.name(),
      });
      await removeUnder(this.device.storage, 'cache/');
      await this.device.storage.setMany({
        [keys.person]: JSON.stringify(signedIn.user),
        [keys.owedSignOut]: '',
        [keys.owedHandIn]: '',
      });
      await this.open(signedIn.user, signedIn);
      this.otherTabs.post();
    });
  }

  /** Wipes everything but the outbox, which waits for the same person's next sign-in. */
  signOut(): Promise<void> {
    return this.transition(async () => {
      await this.close(null);
      await this.endOnServer();
    });
  }

  /** For a shop that is no more: signs out, and also drops what these people had queued for it. */
  wipe(personIds: readonly string[], reason: Problem): Promise<void> {
    return this.transition(async () => {
      await this.close(reason);
      this.state.set({ signedOutBecause: reason });
      for (const id of personIds)
        await removeUnder(this.device.storage, outboxPrefix(id));
      await this.endOnServer();
    });
  }

  private async followStorage() {
    const person = await readJson<User>(this.device.storage, keys.person);
    if (this.workspace && person?.id !== this.workspace.store.person.id)
      await this.close(null);
    if (this.workspace) return;
    if (person) await this.open(person);
    else
      this.state.set({
        status: this.api.serverUrl ? 'signedOut' : 'needsServer',
      });
  }

  private async open(person: User, signedIn?: SignedIn) {
    const { api, device } = this;
    const workspace = new Workspace(api, device, person);
    const credentials: Credentials = new Credentials(
      this.auth,
      device.secureStore,
      person.id,
      {
        onRenewed: user => this.adoptRights(workspace, user),
        onLost: reason => {
          void this.transition(
            async () =>
              this.credentials === credentials &&
              this.expel(person, reason.toJSON()),
          );
        },
      },
    );
    if (signedIn) await credentials.adopt(signedIn);
    await workspace.store.open();

    api.authorizer = this.credentials = credentials;
    this.workspace = workspace;
    const status = () =>
      workspace.store.state.get().hasShop ? 'ready' : 'loading';
    workspace.store.state.subscribe(
      () =>
        this.workspace === workspace && this.state.set({ status: status() }),
    );
    this.state.set({ status: status(), person, signedOutBecause: null });
    void workspace.goLive();
  }

  private adoptRights({ store }: Workspace, user: User) {
    if (isEqual(user, this.state.get().person)) return;
    const { device } = this;
    // Sync withdraws the rows, but a draft or a download can hold the same figures.
    const forgetting =
      seesLessThan(user, store.person) && device.forgetPerson();
    store.person = user;
    this.state.set({ person: user });
    Promise.all([
      forgetting,
      writeJson(device.storage, keys.person, user),
    ]).catch(() => store.state.set({ cannotStore: true }));
  }

  /** The shop's data leaves the device at once. A deactivated person's queue then goes to an owner. */
  private async expel(person: User, reason: Problem) {
    try {
      if (reason.code === 'deactivated')
        await writeJson(this.device.storage, keys.owedHandIn, person.id);
    } finally {
      await this.close(reason);
    }
    void this.handIns.run();
  }

  private async settleHandIn() {
    const { auth, device } = this;
    const personId = await readJson<string>(device.storage, keys.owedHandIn);
    if (!personId || this.workspace) return;
    if (await handInQueue(auth, device, personId))
      this.state.set({ signedOutBecause: handedIn });
    await this.endOnServer();
    await device.storage.removeMany([keys.owedHandIn]);
  }

  private async close(signedOutBecause: Problem | null) {
    const { workspace, device } = this;
    if (!workspace) return;
    this.credentials?.revoke();
    this.api.authorizer = this.credentials = this.workspace = null;
    this.state.set({ status: 'signedOut', person: null, signedOutBecause });
    await workspace.close();

    const { id } = workspace.store.person;
    await removeUnder(device.storage, cachePrefix(id));
    // Unless another tab has already let someone else in.
    if ((await readJson<User>(device.storage, keys.person))?.id !== id) return;
    await device.storage.removeMany([keys.person]);
    await device.forgetPerson();
    this.otherTabs.post();
  }

  /** Only the server can clear a browser's cookie, so a sign-out made offline is finished on a later start. */
  private async endOnServer() {
    const { storage, secureStore } = this.device;
    const refreshToken = await secureStore.get();
    await secureStore.clear();
    const isOwed = await this.auth.signOut(refreshToken).then(
      () => false,
      () => true,
    );
    await writeJson(storage, keys.owedSignOut, isOwed);
  }
}
