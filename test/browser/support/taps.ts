import type { Page } from '@playwright/test';

/** Counts the taps or clicks that reach the page from now until it is reloaded. Typing is not counted. */
export async function countTaps(page: Page) {
  const tally = await page.evaluateHandle(() => {
    const count = { taps: 0 };
    window.addEventListener('pointerdown', () => count.taps++, true);
    return count;
  });
  return () => tally.evaluate(count => count.taps);
}
