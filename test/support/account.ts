import { randomUUID } from 'node:crypto';
import {
  RowSet,
  rulebook,
  type Intent,
  type SignedIn,
} from '@pilotlight/domain';

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
  body: any;
}

export async function call(
  url: string,
  method: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Reply> {
  const isRaw = typeof body === 'string' || body instanceof Uint8Array;
  const response = await fetch(url, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: isRaw ? body : JSON.stringify(body),
    redirect: 'manual',
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    text,
    body: isJson ? JSON.parse(text) : undefined,
  };
}

export function succeeded(reply: Reply) {
  if (reply.status >= 400) throw new Error(`${reply.status} ${reply.text}`);
  return reply.body;
}

export const queued = (
  intent: Intent,
  updatedAt = new Date().toISOString(),
) => ({ id: randomUUID(), updatedAt, ...intent });

/** A signed-in person, speaking plain HTTP to the API. */
export class Account {
  constructor(
    readonly serverUrl: string,
    readonly email: string,
    readonly password: string,
    public session: SignedIn,
  ) {}

  static async signIn(serverUrl: string, email: string, password: string) {
    return new Account(
      serverUrl,
      email,
      password,
      succeeded(
        await call(`${serverUrl}/auth/login`, 'POST', { email, password }),
      ),
    );
  }

  get user() {
    return this.session.user;
  }

  get id() {
    return this.user.id;
  }

  request(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ) {
    return call(this.serverUrl + path, method, body, {
      authorization: `Bearer ${this.session.accessToken}`,
      ...headers,
    });
  }

  get = (path: string) => this.request('GET', path);
  post = (path: string, body: unknown = {}) => this.request('POST', path, body);
  put = (path: string, body: unknown) => this.request('PUT', path, body);
  patch = (path: string, body: unknown) => this.request('PATCH', path, body);

  async refresh() {
    const { refreshToken } = this.session;
    this.session = succeeded(
      await call(`${this.serverUrl}/auth/refresh`, 'POST', { refreshToken }),
    );
  }

  /** Sends intents, or whole items made by `queued`, and gives each one's result. */
  async send(...intents: Intent[]) {
    return succeeded(
      await this.post('/outbox', {
        items: intents.map(intent => queued(intent)),
      }),
    ).results;
  }

  /** Like `send`, but throws if any is refused. */
  async save(...intents: Intent[]) {
    const refusal = (await this.send(...intents)).find(result => result.error);
    if (refusal) throw new Error(`${refusal.status} ${refusal.error.message}`);
  }

  async pull(since = '', query = '') {
    return succeeded(await this.get(`/sync?since=${since}${query}`));
  }

  /** Everything that a new device of this person would be sent. */
  async rows() {
    const rows = new RowSet();
    for (let page = { cursor: '', more: true } as any; page.more;) {
      page = await this.pull(page.cursor);
      for (const entity of rulebook.entities) {
        for (const id of page.removed[entity.name] ?? [])
          rows.delete(entity, id);
        for (const row of page.changes[entity.name] ?? [])
          rows.put(entity, row);
      }
    }
    return rows;
  }
}
