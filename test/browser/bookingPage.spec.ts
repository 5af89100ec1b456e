import { Address, Job, shopOf } from '@pilotlight/domain';
import type { Page } from '@playwright/test';
import type { TestShop } from '../support/shop';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  fill,
  heading,
  input,
  press,
  tap,
  test,
  text,
} from './support';
import { jobCard, tray } from './support/board';

const pageOf = async (shop: TestShop) =>
  `/book/${shopOf(await shop.owner.rows()).bookingSlug}`;

async function answer(page: Page, contact: Record<string, string>) {
  await page.getByLabel('Appliance').selectOption('Washer');
  await fill(page, {
    'What is wrong?': 'Leaks\nunderneath',
    Address: '418 Alder Street',
    ...contact,
  });
  await page.getByRole('radio').nth(3).check();
}

test.describe('on a phone', { tag: '@phone' }, () => {
  test('with scripts off, the page keeps what was typed, and markup in a name stays text', async ({
    shop,
    open,
  }) => {
    const name = '"><img src=x onerror=alert(1)>';
    const visitor = await open(null, await pageOf(shop), {
      javaScriptEnabled: false,
    });
    await expect(button(visitor, /location/)).toBeHidden();
    await answer(visitor, { Name: name, Phone: '555' });
    await press(visitor, 'Request this visit');

    await expect(
      text(visitor, 'Enter a phone number with its area code.'),
    ).toBeVisible();
    await expect(input(visitor, 'Name')).toHaveValue(name);
    await expect(input(visitor, 'What is wrong?')).toHaveValue(
      'Leaks\nunderneath',
    );
    await expect(visitor.getByRole('radio').nth(3)).toBeChecked();
    await fill(visitor, { Phone: '614 555 0100' });
    await press(visitor, 'Request this visit');
    await expect(text(visitor, `Thank you, ${name}.`)).toBeVisible();
    await expect(visitor.locator('img')).toHaveCount(0);

    const office = await open(shop.owner);
    await expect(jobCard(tray(office), name)).toBeVisible();
  });

  test('a known customer books online with their position, and staff merge them', async ({
    shop,
    open,
  }) => {
    const earlier = await shop.book({ status: 'Completed', noCharge: true });
    const visitor = await open(null, await pageOf(shop), {
      permissions: ['geolocation'],
      geolocation: { latitude: 39.96, longitude: -83.01 },
    });
    await answer(visitor, { Name: 'Mari Pena', Phone: '614.555.0142' });
    await press(visitor, /add my location/);
    await expect(text(visitor, /^Location added/)).toBeVisible();
    await expectAccessible(visitor);
    await press(visitor, 'Request this visit');
    await expect(heading(visitor, 'We have your request')).toBeVisible();

    const office = await open(await shop.hire('office'));
    await tap(jobCard(tray(office), 'Mari Pena'));
    await press(office, 'Merge into Marisol Peña');
    await press(dialog(office), 'Merge');
    await press(office, 'Mark as recall');
    await expect
      .poll(async () =>
        (await shop.owner.rows()).where(Job, 'source', 'booking'),
      )
      .toMatchObject([{ ...earlier.ids, recallOfJobId: earlier.id }]);
    expect((await shop.owner.rows()).all(Address)).toMatchObject([
      { lat: 39.96, lng: -83.01 },
    ]);
  });

  test('an owner changes the link and switches the page off', async ({
    shop,
    open,
    server,
  }) => {
    const slug = `northside-${shop.id}`;
    const page = await open(shop.owner, 'settings/booking-page');
    await press(page, 'Change the link');
    await fill(page, { 'End of the link': slug });
    await press(page, 'Save link');
    await expect(text(page, `${server.url}/book/${slug}`)).toBeVisible();
    await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();

    await tap(page.getByRole('switch', { name: 'Take bookings online' }));
    await expect
      .poll(async () => (await page.request.get(`/book/${slug}`)).text())
      .toContain('not taking bookings');
  });
});
