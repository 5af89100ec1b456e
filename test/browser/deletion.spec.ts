import { deleteCustomer } from '@pilotlight/domain';
import { expect } from '@playwright/test';
import {
  button,
  dialog,
  expectAccessible,
  fill,
  heading,
  press,
  test,
  text,
} from './support';

test(
  'an owner erases a customer, and the amounts stay',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const job = await shop.book();
    await shop.bill({ jobId: job.id, status: 'Open' });
    const page = await open(shop.owner, `customers/${job.ids.customerId}`);

    await press(page, 'More actions');
    await press(page, /Erase their details/);
    await expect(
      text(dialog(page), /1 open job and owe \$154.00/),
    ).toBeVisible();
    await expect(text(dialog(page), /about 14 more days/)).toBeVisible();
    await expect(text(dialog(page), /cloud file store/)).toBeAttached();
    await press(dialog(page), 'Erase for good');

    await expect(heading(page, 'Erased customer')).toBeVisible();
    await expect(text(page, /Marisol|Alder St|Will not drain/)).toHaveCount(0);
    await expect(text(page, '$154.00').first()).toBeVisible();
  },
);

test('an owner erases a deleted customer from History', async ({
  shop,
  open,
}) => {
  const { ids } = await shop.book();
  await shop.owner.save(deleteCustomer.with({ id: ids.customerId }));
  const page = await open(shop.owner, 'history');

  await press(page, 'Erase their details');
  await expect(text(dialog(page), 'Erase Marisol Peña?')).toBeVisible();
  await press(dialog(page), 'Erase for good');

  await expect(text(page, /erased a customer’s details/)).toBeVisible();
  await expect(text(page, /Marisol|Will not drain/)).toHaveCount(0);
});

test(
  'a technician deletes their account',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const page = await open(tech, 'account');
    await press(page, 'Delete my account');
    await fill(page, { 'Your password': 'not the one' });
    await press(page, 'Delete my account for good');
    await expect(
      text(page, 'That is not your current password.').first(),
    ).toBeVisible();

    await fill(page, { 'Your password': tech.password });
    await press(page, 'Delete my account for good');
    await expect(text(page, 'Your account was deleted.')).toBeVisible();
  },
);

test('the last owner exports the shop and deletes it', async ({
  shop,
  open,
}) => {
  const page = await open(shop.owner, 'account/delete');
  await expect(text(page, 'You are the only owner')).toBeVisible();
  await press(page, /^Delete the shop/);

  const download = page.waitForEvent('download');
  await press(page, 'Download the export');
  expect((await download).suggestedFilename()).toBe(
    `pilotlight-export-${shop.today}.zip`,
  );
  await expectAccessible(page);

  await fill(page, {
    'The shop’s name': 'Northside Appliance',
    'Your password': shop.owner.password,
  });
  await press(page, 'Delete the shop for good');
  await expect(text(page, 'The shop was deleted.')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});
