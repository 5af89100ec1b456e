import { randomUUID } from 'node:crypto';
import { hoursOf, shopOf, TaxRate } from '@pilotlight/domain';
import { Account } from '../support/account';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  fill,
  goOffline,
  heading,
  input,
  press,
  signIn,
  tap,
  test,
  text,
} from './support';

test('a new owner creates a shop', async ({ open, server, isMobile }) => {
  const login = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  const page = await open(null);
  const next = async () => isMobile && press(page, 'Continue');

  await press(page, 'Create a shop');
  await fill(page, {
    'Your name': 'Dana Whitlock',
    Email: login.email,
    Password: login.password,
  });
  await next();
  await fill(page, { 'Shop name': 'Mesa Appliance' });
  await press(page, 'Time zone: Eastern Time');
  await fill(dialog(page), { Search: 'phoenix' });
  await press(page, /^Arizona Time/);
  await next();
  await fill(page, { 'Sales tax': '8.25' });
  await tap(page.getByRole('checkbox', { name: 'Sat' }));
  await fill(page, { 'Sat closes': '12:00' });
  await expectAccessible(page);
  await press(page, 'Create shop');

  await press(page, 'More');
  await expect(text(page, 'Mesa Appliance')).toBeVisible();
  const rows = await (
    await Account.signIn(server.url, login.email, login.password)
  ).rows();
  expect(shopOf(rows).timezone).toBe('America/Phoenix');
  expect(hoursOf(shopOf(rows))[6]).toEqual({ from: '08:00', to: '12:00' });
  expect(rows.where(TaxRate, 'category', 'part')).toMatchObject([
    { ratePct: 8.25 },
  ]);
});

test('sign-up outlives a reload but for the password, and returns to a taken email', async ({
  open,
  shop,
  isMobile,
}) => {
  const page = await open(null, 'create-shop');
  const next = async () => isMobile && press(page, 'Continue');

  await fill(page, {
    'Your name': 'Sam Ortiz',
    Email: shop.owner.email,
    Password: randomUUID(),
  });
  await next();
  await fill(page, { 'Shop name': 'Ortiz Repair' });
  await next();
  await press(page, 'Create shop');
  await expect(input(page, 'Email')).toHaveAttribute('aria-invalid', 'true');

  await page.reload();
  await expect(input(page, 'Your name')).toHaveValue('Sam Ortiz');
  await expect(input(page, 'Password')).toHaveValue('');
});

test('a link is resumed after sign-in, and forgotten at sign-out', async ({
  open,
  shop,
}) => {
  const page = await open(null, 'sync');
  await fill(page, { Email: shop.owner.email, Password: 'not the password' });
  await input(page, 'Password').press('Enter');
  await expect(
    text(page, 'That email and password do not match.'),
  ).toBeVisible();
  await expectAccessible(page);

  await signIn(page, shop.owner);
  await expect(text(page, 'Everything is synced')).toBeVisible();
  await expect(page).toHaveTitle('Sync · Pilotlight');

  await press(page, 'Back');
  await press(page, 'More');
  await expect(button(page, 'Sign out')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Sign out');
  await expect(page).toHaveURL('sign-in');
  await signIn(page, shop.owner);
  await expect(page.getByRole('navigation')).toBeVisible();
  await expect(page).not.toHaveURL('sign-in');
});

test('any address opens with no signal', async ({ open, shop }) => {
  const page = await open(await shop.hire('tech'), 'more');
  await goOffline(page);
  await page.reload();
  await press(page, 'Sync: Offline');
  await expect(text(page, 'No signal')).toBeVisible();

  await page.goto('no/such/screen');
  await expect(heading(page, 'Not found')).toBeVisible();
  await press(page, 'Go to the start');
  await press(page, 'More');
  await press(page, 'Sign out');
  await expect(dialog(page)).toContainText(
    'You will need signal to sign in again.',
  );
});
