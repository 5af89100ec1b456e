import { expect, test, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

type Scope = Page | Locator;
type Name = string | RegExp;

// Screens that are covered stay in the page, so each of these finds only what shows.

export const button = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });

export const heading = (scope: Scope, name: Name) =>
  scope.getByRole('heading', { name, exact: true });

export const input = (scope: Scope, label: Name) =>
  scope
    .getByLabel(label, { exact: true })
    .and(scope.locator('input, textarea'))
    .filter({ visible: true });

export const text = (scope: Scope, words: Name) =>
  scope.getByText(words).filter({ visible: true });

/** The sheet or confirmation on top. */
export const dialog = (page: Page) => page.getByRole('dialog');

/** Taps on the phone, and clicks on the desktop. */
export const tap = (target: Locator) =>
  test.info().project.use.hasTouch ? target.tap() : target.click();

export const press = (scope: Scope, name: Name) => tap(button(scope, name));

/** Picks a chip, or a side of a pill switch. */
export const choose = (scope: Scope, name: Name) =>
  tap(scope.getByRole('radio', { name, exact: true }));

export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await input(scope, label).fill(value);
  }
}

export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await fill(page, { Email: email, Password: password });
  await press(page, 'Sign in');
  await expect(button(page, 'Sign in')).toBeHidden();
  await expect(heading(page, 'Opening your shop')).toBeHidden();
}

export const untilStored = (page: Page) =>
  page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    { timeout: 90_000 },
  );

/** Cuts the signal, once the app has stored itself and so can reload without any. */
export async function goOffline(page: Page) {
  await untilStored(page);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] })`,
  );
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}`),
    ),
  ).toEqual([]);
}
