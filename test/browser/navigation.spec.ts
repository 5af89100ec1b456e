import { addDays, defaultPermissions } from '@pilotlight/domain';
import { button, expect, press, tap, test, text } from './support';
import { dayTile } from './support/board';

test('a forbidden address follows a change of permissions, both ways', async ({
  open,
  shop,
}) => {
  const tech = await shop.hire('tech');
  const permit = (...extra: string[]) =>
    shop.owner.patch(`/users/${tech.id}`, {
      permissions: [...defaultPermissions('tech'), ...extra],
    });
  const page = await open(tech, 'dispatch');
  const refusal = text(page, 'You don’t have access to this');
  await expect(refusal).toBeVisible();

  await permit('seeAllJobs', 'dispatch');
  await expect(refusal).toBeHidden();
  await expect(page).toHaveURL(/dispatch/);

  await permit();
  await expect(refusal).toBeVisible();
});

test('the browser’s Back retraces tabs and screens', async ({ open, shop }) => {
  const page = await open(shop.owner);
  const bar = page.getByRole('navigation');
  await expect(button(bar, 'Dispatch')).toHaveAttribute('aria-current', 'page');

  await press(bar, 'Customers');
  await expect(page).toHaveURL('customers');
  await press(bar, 'More');
  await press(page, /^Sync /);
  await expect(page).toHaveURL('sync');

  for (const address of ['more', 'customers', 'dispatch']) {
    await page.goBack();
    await expect(page).toHaveURL(address);
  }
  await expect(page).toHaveTitle('Dispatch · Pilotlight');
});

test('the board keeps its day while a customer is looked up', async ({
  shop,
  open,
}) => {
  const day = addDays(shop.today, 1);
  const page = await open(shop.owner, 'dispatch');
  await tap(dayTile(page, day));
  await press(page.getByRole('navigation'), 'Customers');
  await press(page.getByRole('navigation'), 'Dispatch');
  await expect(dayTile(page, day)).toBeChecked();
});
