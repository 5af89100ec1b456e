import { addDays, formatLongDate, startOfWeek } from '@pilotlight/domain';
import { expect, test, type Locator, type Page } from '@playwright/test';
import type { TestShop } from '../../support/shop';

type Spot = { x: number; y: number };

/** An open day that stays in the future however long a test runs. */
export const laterMonday = (shop: TestShop) =>
  addDays(startOfWeek(shop.today), 15);

export const lane = (page: Page, tech: string, window: 'AM' | 'PM') =>
  page.getByRole('group', { name: `${tech}, ${window}:` });

export const jobCard = (scope: Page | Locator, customer: string) =>
  scope.getByRole('button', { name: `${customer},` });

export const tray = (page: Page, name = 'Unassigned') =>
  page.getByRole('region', { name });

export const dayTile = (scope: Page | Locator, date: string) =>
  scope.getByRole('radio', { name: `${formatLongDate(date)},` });

/** The card in the air, which says what a drop would do. */
export const heldCard = (page: Page) => page.getByRole('tooltip');

export async function middleOf(target: Locator): Promise<Spot> {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real finger on the phone, and the mouse on the desktop. */
export async function pointerOn(page: Page) {
  const cdp =
    test.info().project.use.hasTouch &&
    (await page.context().newCDPSession(page));
  const touch = (type, ...touchPoints: Spot[]) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at: Spot;
  return {
    async down(spot: Spot) {
      at = spot;
      if (cdp) return touch('touchStart', spot);
      await page.mouse.move(spot.x, spot.y);
      await page.mouse.down();
    },
    async moveTo(target: Locator | Spot) {
      const [from, to] = [at, 'x' in target ? target : await middleOf(target)];
      for (const share of [0.25, 0.5, 0.75, 1]) {
        at = {
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        };
        await (cdp ? touch('touchMove', at) : page.mouse.move(at.x, at.y));
      }
    },
    up: () => (cdp ? touch('touchEnd') : page.mouse.up()),
  };
}

export async function pickUp(card: Locator) {
  const page = card.page();
  const pointer = await pointerOn(page);
  await card.scrollIntoViewIfNeeded();
  const { x, y } = await middleOf(card);
  await pointer.down({ x, y });
  if (!test.info().project.use.hasTouch) await pointer.moveTo({ x: x - 12, y });
  await expect(heldCard(page)).toBeVisible();
  return pointer;
}

export async function drag(card: Locator, target: Locator) {
  const pointer = await pickUp(card);
  await pointer.moveTo(target);
  await pointer.up();
}
