import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Account } from '../../support/account';
import { midnightMarginMs } from '../../support/midnight';
import { startTestServer, type TestServer } from '../../support/server';
import { signUpShop, type TestShop } from '../../support/shop';
import { startStandIns, type StandIns } from '../../support/standIns';
import { signIn } from './actions';

interface Fixtures {
  /** A new shop, with only its owner in it. */
  shop: TestShop;
  /** This test's own outside services, for `connectStandIns`. */
  standIns: StandIns;
  /**
   * A new device, signed in as the account if there is one. A path is taken from /app/.
   * The test fails if its pages log an error, or call anything but this machine.
   */
  open(
    account: Pick<Account, 'email' | 'password'> | null,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

// The browser logs every refusal and every request made offline. Tests cause both on purpose.
const networkNoise = /^Failed to load resource|icon from the Manifest/;

function watch(context: BrowserContext, serverUrl: string, faults: string[]) {
  context.on('weberror', error =>
    faults.push(error.error().stack ?? String(error.error())),
  );
  context.on('console', message => {
    if (message.type() === 'error' && !networkNoise.test(message.text())) {
      faults.push(message.text());
    }
  });
  context.on('request', request => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== new URL(serverUrl).hostname) {
      faults.push(`Called ${request.url()}`);
    }
  });
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, provide) => provide(`${server.url}/app/`),

  shop: [
    async ({ server }, provide) => provide(await signUpShop(server)),
    { timeout: midnightMarginMs + 60_000 },
  ],

  async standIns({}, provide) {
    const standIns = await startStandIns();
    await provide(standIns);
    await standIns.close();
  },

  async open({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await provide(async (account, path = '', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, server.url, faults);
      const page = await context.newPage();
      await page.goto(path);
      if (account) await signIn(page, account);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },
});
