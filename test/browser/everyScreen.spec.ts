import { join } from 'node:path';
import type { Person } from '@pilotlight/domain';
import type { Page } from '@playwright/test';
import { fillShop } from '../support/fullShop';
import { startStandIns } from '../support/standIns';
import {
  addressOf,
  deadEnd,
  planTour,
  refusal,
  roles,
  type Tour,
} from '../support/tour';
import { test as base, button, expect, text } from './support';
import {
  seriousAxeFindings,
  sidewaysOverflow,
  watchLoading,
} from './support/inspection';
import { loadRegistry } from './support/registry';

// `open` also fails a test on a console error, or a request to another host.
// SCREENSHOTS=folder saves a picture of each screen there.

const test = base.extend<object, { tour: Tour }>({
  tour: [
    async ({ server }, provide) => {
      const standIns = await startStandIns();
      await provide(await planTour(await fillShop(server, standIns)));
      await standIns.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

test.describe.configure({ timeout: 600_000 });

const phone = { width: 360, height: 740 };
const tablet = { width: 768, height: 1024 };
const desktop = { width: 1440, height: 900 };

/** As the browser's own Back does, and so without loading the app again. */
const moveTo = (page: Page, address: string) =>
  page.evaluate(path => {
    window.history.replaceState(null, '', `/app/${path}`);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, address);

async function visitEveryScreen(page: Page, tour: Tour, person: Person | null) {
  const { screens, mayOpen } = await loadRegistry();
  const untilLoaded = watchLoading(page);
  const barrier = person ? text(page, refusal) : button(page, 'Sign in');
  const faults: string[] = [];

  for (const screen of screens.filter(
    ({ signedOut }) => !(person && signedOut),
  )) {
    const { name, title } = screen;
    const isAllowed = mayOpen(person, name);
    await moveTo(page, addressOf(screen, tour));
    await expect(page).toHaveTitle(
      person || isAllowed ? `${title} · Pilotlight` : 'Pilotlight',
    );
    await untilLoaded();
    if (!isAllowed) {
      await expect(barrier, `${name} is refused`).toBeVisible();
      continue;
    }

    const found = [
      ...(await text(page, deadEnd).or(text(page, refusal)).allTextContents()),
      ...(await sidewaysOverflow(page)),
      ...(await seriousAxeFindings(page)),
    ];
    faults.push(...found.map(fault => `${name}: ${fault}`));

    if (process.env.SCREENSHOTS) {
      const file = `${person?.role ?? 'visitor'}-${page.viewportSize().width}-${name}.png`;
      await page.screenshot({ path: join(process.env.SCREENSHOTS, file) });
    }
  }
  return faults;
}

for (const role of roles) {
  test(`every screen is sound or refused, as ${role}`, async ({
    open,
    tour,
    isMobile,
  }) => {
    const account = tour.people[role];
    const page = await open(account, '', {
      viewport: isMobile ? phone : desktop,
    });
    expect(await visitEveryScreen(page, tour, account.user)).toEqual([]);
  });
}

test(
  'every screen is sound on a tablet',
  { tag: '@phone' },
  async ({ open, tour }) => {
    const { owner } = tour.people;
    const page = await open(owner, '', { viewport: tablet });
    expect(await visitEveryScreen(page, tour, owner.user)).toEqual([]);
  },
);

test('every screen is sound or asks for a sign-in, as a visitor', async ({
  open,
  tour,
  isMobile,
}) => {
  const page = await open(null, '', { viewport: isMobile ? phone : desktop });
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await visitEveryScreen(page, tour, null)).toEqual([]);
});
