import {
  limits,
  mostItemsHandedIn,
  Refusal,
  type Problem,
} from '@pilotlight/domain';
import type { AuthApi } from '../api/auth.api';
import { isTemporary } from '../api/client';
import { Outbox } from '../sync/outbox';
import type { Device } from './device';

/** Within the server's limit, even if every character takes three bytes. */
const mostCharacters = limits.bodyBytes / 4;

export const handedIn: Problem = {
  code: 'deactivated',
  message:
    'Your account was deactivated. Your unsent work was handed to the shop’s owner.',
};

/**
 * Gives a deactivated person's queue to the shop, and returns whether any of it was taken. Only
 * what the server says it holds leaves the device. It rejects when it is worth trying again.
 */
export async function handInQueue(
  auth: AuthApi,
  { storage, secureStore }: Device,
  userId: string,
): Promise<boolean> {
  const outbox = new Outbox(storage, userId);
  await outbox.load();
  let characters = 0;
  const items = outbox.entries
    .slice(0, mostItemsHandedIn)
    .map(entry => entry.item)
    .filter(
      item => (characters += JSON.stringify(item).length) <= mostCharacters,
    );
  if (items.length === 0) return false;

  try {
    const refreshToken = await secureStore.get();
    const { receivedIds } = await auth.handIn({ refreshToken, userId, items });
    await outbox.erase(receivedIds);
    return receivedIds.length > 0;
  } catch (error) {
    if (
      error instanceof Refusal &&
      (error.status === 401 || !isTemporary(error))
    )
      return false;
    throw error;
  }
}
