import { expect, type Locator, type Page } from '@playwright/test';
import { choose, dialog, fill, press } from './actions';

/** A labelled amount, such as `Total: $154.00`. */
export const figure = (scope: Page | Locator, name: string) =>
  scope.getByRole('group', { name, exact: true });

/** The card at the head of an estimate or invoice, with its amount and status. */
export const summary = (scope: Page | Locator) => figure(scope, 'Summary');

export const badge = (page: Page, label: string) =>
  summary(page).getByText(label, { exact: true });

export async function writeLine(
  page: Page,
  category: string,
  fields: Record<string, string>,
) {
  await press(page, 'Add line');
  await choose(dialog(page), category);
  await fill(dialog(page), fields);
  await press(dialog(page), /^Add to /);
  await expect(dialog(page)).toBeHidden();
}

export async function fromMenu(page: Page, action: RegExp) {
  await press(page, 'More actions');
  await press(dialog(page), action);
}
