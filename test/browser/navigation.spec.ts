import { defaultPermissions } from '@pilotlight/domain';
import { button, expect, press, test, text } from './support';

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
