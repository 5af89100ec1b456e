import { memoized } from '@pilotlight/domain';
import type pg from 'pg';

let statementCount = 0;
const numberOf = memoized((_text: string) => ++statementCount);

/** A transaction's connection. It runs statements in the order given, without waiting between them. */
export class Sql {
  private readonly unwatched: Promise<unknown>[] = [];

  constructor(
    private client: pg.ClientBase | undefined,
    private readonly role: string,
  ) {}

  get query(): pg.ClientBase['query'] {
    if (!this.client) throw new Error('The transaction has ended.');
    return this.client.query.bind(this.client);
  }

  /** Work that outlives its transaction would otherwise write outside it, and outside row security. */
  end() {
    this.client = undefined;
  }

  /** Plans its text only once for each connection and role, so the text must be one of a fixed few. */
  async prepared<R extends pg.QueryResultRow>(
    text: string,
    values: unknown[] = [],
  ): Promise<R[]> {
    const name = `${this.role} ${numberOf(text)}`;
    return (await this.query<R>({ name, text, values })).rows;
  }

  /** A prepared statement that nobody waits for. If it fails, the transaction fails with its error. */
  send(text: string, values?: unknown[]) {
    const done = this.prepared(text, values);
    done.catch(() => {});
    this.unwatched.push(done);
  }

  async allDone() {
    for (const done of this.unwatched) await done;
  }
}
