import { memoized } from '@pilotlight/domain';
import type pg from 'pg';

let statementCount = 0;
const numberOf = memoized((_text: string) => ++statementCount);

/** A transaction's connection. It runs statements in the order given, without waiting between them. */
export class Sql {
  readonly query: pg.ClientBase['query'];
  private readonly unwatched: Promise<unknown>[] = [];

  constructor(
    client: pg.ClientBase,
    private readonly role: string,
  ) {
    this.query = client.query.bind(client);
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
