import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';

const atOneTarget: RateLimit = { name: 'guess-one', most: 10, perSeconds: 900 };
const atAnyTarget: RateLimit = {
  name: 'guess-any',
  most: 300,
  perSeconds: 900,
};

/**
 * Runs the check of a password or code, which gives nothing when the guess is wrong. Wrong
 * guesses count against the guesser and not the account, so a stranger cannot lock anyone out.
 */
export async function judgeGuess<T>(
  { rateLimits }: Services,
  guesser: string,
  target: string,
  check: () => Promise<T>,
): Promise<T> {
  const throttle = async (action: 'check' | 'spend') => {
    await rateLimits[action](atOneTarget, `${guesser} ${target}`);
    await rateLimits[action](atAnyTarget, guesser);
  };
  await throttle('check');
  const result = await check();
  // Checked again, or a burst of guesses would all pass before any had been counted.
  await throttle(result ? 'check' : 'spend');
  return result;
}
