import { expect, type Page, type Request } from '@playwright/test';
import axe from 'axe-core';

/** Gives a wait that ends when nothing on the page is loading or being fetched, the held pull aside. */
export function watchLoading(page: Page) {
  const open = new Set<Request>();
  page.on(
    'request',
    request => new URL(request.url()).pathname !== '/sync' && open.add(request),
  );
  page.on('requestfinished', request => open.delete(request));
  page.on('requestfailed', request => open.delete(request));
  const spinners = page.getByRole('progressbar', { name: /^Loading/ });

  return () =>
    expect
      .poll(
        async () => {
          await page.evaluate(
            () =>
              new Promise(painted =>
                requestAnimationFrame(() => setTimeout(painted)),
              ),
          );
          return {
            spinners: await spinners.count(),
            requests: Array.from(open, request => request.url()),
          };
        },
        {
          intervals: [25],
          timeout: 90_000,
          message: `${page.url()} finishes loading`,
        },
      )
      .toEqual({ spinners: 0, requests: [] });
}

/** Whatever reaches past either side of the window, other than in a strip that scrolls sideways. */
export const sidewaysOverflow = (page: Page) =>
  page.evaluate(() => {
    const found: string[] = [];
    const waiting = [...document.body.children];
    for (const element of waiting) {
      const { left, right, width } = element.getBoundingClientRect();
      const { overflowX, textOverflow } = getComputedStyle(element);
      if (
        width > 0 &&
        (left < -1 || right > document.documentElement.clientWidth + 1)
      ) {
        found.push(
          `overflow, from ${left} to ${right}: ${element.textContent.slice(0, 80)}`,
        );
      } else if (
        !/auto|scroll/.test(overflowX) &&
        textOverflow !== 'ellipsis'
      ) {
        waiting.push(...element.children);
      }
    }
    return found;
  });

export async function seriousAxeFindings(page: Page) {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ iframes: false, resultTypes: ['violations'] }).then(all => all.violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}
