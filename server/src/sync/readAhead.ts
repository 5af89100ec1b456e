import type { Database } from '../db/database';
import { asPerson, type Member } from '../db/transaction';
import { viewOf } from './cursor';
import type { Page } from './page';
import { pull, type PullRequest } from './pull';

const mostPagesKept = 4;
const keptForMs = 5000;

const pagesAhead = new Map<string, Promise<Page | undefined>>();

/** Reads a page, and starts on the next while this one travels. */
export async function pullAndReadAhead(
  database: Database,
  member: Member,
  request: PullRequest,
): Promise<Page> {
  const keyOf = (since = '') => [viewOf(member), request.limit, since].join();
  const read = (since?: string) =>
    asPerson(database, member, sql => pull(sql, member, { ...request, since }));

  const key = keyOf(request.since);
  const ahead = await pagesAhead.get(key);
  pagesAhead.delete(key);
  // A last page is read afresh, so that a finished pull has all that was written before it was asked for.
  const page = ahead?.more && !ahead.reset ? ahead : await read(request.since);

  if (page.more && pagesAhead.size < mostPagesKept) {
    const nextKey = keyOf(page.cursor);
    pagesAhead.set(
      nextKey,
      read(page.cursor).catch(() => undefined),
    );
    setTimeout(() => pagesAhead.delete(nextKey), keptForMs).unref();
  }
  return page;
}
