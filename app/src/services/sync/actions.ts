import type { Intent, Rows } from '@pilotlight/domain';
import { currentWorkspace } from '../session/current';

/**
 * Does what the person asked, signal or not: `save(editJob.with({ id, status }))`.
 * It rejects, and saves none of it, if a rule refuses or the device cannot store it.
 */
export const save = (...intents: Intent[]) =>
  currentWorkspace().store.save(intents);

/** Sends everything queued. Call it before a request that depends on unsent work. It rejects when offline. */
export const flushOutbox = () => currentWorkspace().exchange.push();

export const syncNow = () => currentWorkspace().loop.syncNow();

export const retryRefused = (...itemIds: string[]) =>
  currentWorkspace().store.retry(itemIds);

export const discardRefused = (itemId: string) =>
  currentWorkspace().store.discard(itemId);

/** For event handlers. To show rows, use `useRows`. */
export const currentRows = (): Rows => currentWorkspace().store.view.rows;

/** The present instant, corrected by the server's clock. */
export const now = () => currentWorkspace().store.now();
