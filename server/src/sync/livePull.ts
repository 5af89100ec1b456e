import { confirmAccess } from '../auth';
import type { Caller } from '../http/route';
import type { Services } from '../services';
import { isUneventful, type Page } from './page';
import type { PullRequest } from './pull';
import { pullAndReadAhead } from './readAhead';

/** A pull that, finding nothing, waits for something until `patience` runs out. It waits without a connection. */
export async function livePull(
  services: Services,
  caller: Caller,
  request: PullRequest,
  patience: AbortSignal,
): Promise<Page> {
  const { database, wakeups } = services;
  let wake = () => {};
  // Subscribed before the first read, or a commit between the two would be missed.
  const unsubscribe = wakeups.subscribe(caller.shopId, () => wake());
  patience.addEventListener('abort', () => wake());
  try {
    for (let { since } = request; ;) {
      const woken = new Promise<void>(resolve => (wake = resolve));
      const next = { ...request, since };
      const page = await pullAndReadAhead(database, caller, next);
      if (!isUneventful(page) || patience.aborted || wakeups.isClosing)
        return page;
      await woken;
      await confirmAccess(services, caller);
      if (patience.aborted) return page;
      since = page.cursor;
    }
  } finally {
    unsubscribe();
  }
}
