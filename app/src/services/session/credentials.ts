import { Refusal, type SignedIn } from '@pilotlight/domain';
import type { AuthApi } from '../api/auth.api';
import { isUnauthorized, type Authorizer } from '../api/client';
import type { SecureStore } from '../device/secureStore.types';

interface Events {
  onRenewed(user: SignedIn['user']): void;
  onLost(reason: Refusal): void;
}

const signedOut = () =>
  new Refusal(401, 'signed_out', 'You were signed out. Sign in again.');

/**
 * One person's tokens. A 401 gets one refresh and one retry. It is a refused refresh that signs them
 * out: the retry may be a held pull, which a second change of permissions would rightly fail too.
 */
export class Credentials implements Authorizer {
  private accessToken: string | null = null;
  private renewal: Promise<string> | null = null;
  private isRevoked = false;

  constructor(
    private readonly auth: AuthApi,
    private readonly secureStore: SecureStore,
    private readonly personId: string,
    private readonly events: Events,
  ) {}

  async adopt({ accessToken, refreshToken }: SignedIn) {
    await this.secureStore.set(refreshToken);
    this.accessToken = accessToken;
  }

  revoke() {
    this.isRevoked = true;
    this.accessToken = null;
  }

  async withToken<T>(send: (accessToken: string) => Promise<T>): Promise<T> {
    const token = this.accessToken;
    try {
      if (token) return await send(token);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    return send(
      this.accessToken && this.accessToken !== token
        ? this.accessToken
        : await this.renew(),
    );
  }

  private renew(): Promise<string> {
    this.renewal ??= this.fetchTokens()
      .catch((error: unknown) => {
        if (isUnauthorized(error) && !this.isRevoked) this.events.onLost(error);
        throw error;
      })
      .finally(() => (this.renewal = null));
    return this.renewal;
  }

  private async fetchTokens(): Promise<string> {
    if (this.isRevoked) throw signedOut();
    // A browser has nothing here, and so uses its cookie, which every tab keeps current.
    const session = await this.auth.refresh(await this.secureStore.get());
    // Someone else has signed in from another tab, and this person's work must not go out as theirs.
    if (session.user.id !== this.personId || this.isRevoked) throw signedOut();
    await this.adopt(session);
    this.events.onRenewed(session.user);
    return session.accessToken;
  }
}
