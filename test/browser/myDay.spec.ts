import { Address, editShop, TimeEntry } from '@pilotlight/domain';
import { connectStandIns } from '../support/standIns';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  fill,
  goOffline,
  heading,
  press,
  tap,
  test,
  text,
} from './support';

const phone = { tag: '@phone' };
const markup = '<img src=x onerror=alert(1)>';

const stop = (page, number: number, name: string) =>
  page.getByRole('group', { name: `Stop ${number}: ${name}` });

async function expectOrder(page, names: string[]) {
  for (const [index, name] of names.entries()) {
    await expect(stop(page, index + 1, name)).toBeVisible();
  }
}

/** Four morning stops north of the shop, in a poor order. One has no coordinates. */
async function aBadlyOrderedDay(shop) {
  const tech = await shop.hire('tech');
  await shop.owner.save(editShop.with({ id: shop.id, lat: 40, lng: -83 }));
  const homes = {
    'Fay Far': 40.3,
    'Nat Nowhere': null,
    [markup]: 40.1,
    'Max Middle': 40.2,
  };
  for (const [routeOrder, [name, lat]] of Object.entries(homes).entries()) {
    await shop.book(
      { techId: tech.id, routeOrder },
      { name, lat, lng: lat && -83 },
    );
  }
  return tech;
}

test(
  'with no signal, the map shows and the route is optimized and reordered',
  phone,
  async ({ shop, open }) => {
    const page = await open(await aBadlyOrderedDay(shop), 'my-day');
    await expect(stop(page, 1, 'Fay Far')).toBeVisible();
    await goOffline(page);
    await page.reload();
    const map = page.frameLocator('iframe');
    await expect(map.locator('.pin')).toHaveText(['Shop', '1', '3', '4']);
    await expect(map.locator('.town').first()).toBeVisible();
    await expect(button(page, 'Nat Nowhere')).toBeVisible();
    await expectAccessible(page);

    await press(page, 'Optimize route');
    await expect(text(page, 'Saved 13.8 straight-line miles')).toBeVisible();
    await expectOrder(page, [markup, 'Nat Nowhere', 'Max Middle', 'Fay Far']);
    await map.getByRole('button', { name: '1', exact: true }).focus();
    await expect(map.getByRole('tooltip')).toHaveText(markup);

    await press(page, 'Reorder');
    await press(page, 'Move Fay Far earlier');
    await expectOrder(page, [markup, 'Nat Nowhere', 'Fay Far', 'Max Middle']);
    await tap(map.getByRole('button', { name: '1', exact: true }));
    await expect(heading(page, markup)).toBeVisible();
  },
);

test(
  'the map shows what changed while a job covered it',
  phone,
  async ({ shop, open }) => {
    const tech = await aBadlyOrderedDay(shop);
    const page = await open(tech, 'my-day');
    const pins = page.frameLocator('iframe').locator('.pin');
    await expect(pins).toHaveCount(4);
    await press(page, 'Open stop 1');
    await press(page, 'Start job');
    await expect(button(page, 'Needs parts')).toBeVisible();
    await press(page, 'Back');

    await expect(pins.nth(1)).toHaveCSS(
      'background-color',
      'rgb(107, 60, 201)',
    );
    for (const pin of await pins.all()) await expect(pin).toBeInViewport();
  },
);

test(
  'My Day reminds a technician to clock in',
  phone,
  async ({ shop, open }) => {
    const tech = await aBadlyOrderedDay(shop);
    const page = await open(tech, 'my-day');
    await press(page, 'Clock in');
    await expect(text(page, 'You are not clocked in')).toBeHidden();
    await expect
      .poll(async () => (await tech.rows()).all(TimeEntry))
      .toMatchObject([{ userId: tech.id, clockOut: null }]);
  },
);

test('a failed map leaves the list working', phone, async ({ shop, open }) => {
  const page = await open(await aBadlyOrderedDay(shop), 'more', {
    serviceWorkers: 'block',
  });
  await page.route('**/map.js', route => route.abort());
  await page.clock.install();
  await press(page, 'My Day');
  await expect(async () => {
    await page.clock.fastForward(13_000);
    await expect(text(page, 'The map could not be shown')).toBeVisible({
      timeout: 500,
    });
  }).toPass();

  await press(stop(page, 1, 'Fay Far'), 'Start');
  await expect(button(page, 'Finish and invoice')).toBeVisible();
});

test(
  'a failed “on my way” text is shown and offered again',
  phone,
  async ({ shop, open, standIns }) => {
    const tech = await shop.hire('tech');
    await shop.book({ techId: tech.id });
    await connectStandIns(shop, standIns, ['phoneLine']);
    const page = await open(tech);

    standIns.texts.behave({ outcome: 'fail' });
    await press(page, 'On my way');
    await expect(text(page, 'The customer was not texted')).toBeVisible();
    await expect(stop(page, 1, 'Marisol Peña')).toContainText('On the way');

    standIns.texts.behave({ outcome: 'work' });
    await press(page, 'Send again');
    await expect(text(page, 'The customer was not texted')).toBeHidden();
    expect(standIns.texts.received).toMatchObject([{ to: '+16145550142' }]);
  },
);

test(
  'a technician pins an address where they stand',
  phone,
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const { ids } = await shop.book({ techId: tech.id });
    const page = await open(tech, '', {
      permissions: ['geolocation', 'camera'],
      geolocation: { latitude: 39.96, longitude: -83, accuracy: 12 },
    });

    await press(page, 'Marisol Peña');
    await fill(dialog(page), {
      'Map link or coordinates': 'https://maps.app.goo.gl/AbC123',
    });
    await press(dialog(page), 'Save pin');
    await expect(dialog(page)).toContainText('A short link has no coordinates');
    await press(dialog(page), 'Use my position');
    await expect(dialog(page)).toContainText('within 40 feet');
    await press(dialog(page), 'Save pin');

    await expect
      .poll(async () => (await shop.owner.rows()).find(Address, ids.addressId))
      .toMatchObject({ lat: 39.96, lng: -83 });
  },
);
