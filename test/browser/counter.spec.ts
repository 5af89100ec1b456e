import { Job, Part } from '@pilotlight/domain';
import { newHousehold } from '../support/shop';
import { stocked } from '../support/stock';
import {
  choose,
  dialog,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  press,
  test,
  text,
} from './support';
import { badge, figure } from './support/billing';

async function addItem(page, name: RegExp) {
  await press(page, 'Add item');
  await press(dialog(page), name);
  await expect(dialog(page)).toBeHidden();
}

async function payCash(page, amount: string) {
  await press(page, 'Take payment');
  await choose(page, 'Cash');
  await press(page, `Record ${amount} in cash`);
  await press(page, 'Done');
  await expect(badge(page, 'Paid')).toBeVisible();
}

const washer = {
  sku: 'WTW5000DW',
  name: 'Top-load washer',
  category: 'appliance',
  priceCents: 60_000,
};

test(
  'a walk-in buys parts with no signal, and the basket survives a reload',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const pump = stocked(3);
    await shop.owner.save(pump, stocked(1, washer));
    const page = await open(await shop.hire('office'), 'counter');
    await addItem(page, /^Top-load washer/);
    await goOffline(page);
    await addItem(page, /^Drain pump/);
    await addItem(page, /^Drain pump/);
    await press(page, /^Remove Top-load washer/);
    await expect(figure(page, 'Total: $108.00')).toBeVisible();
    await expectAccessible(page);

    await page.reload();
    await press(page, 'Continue');
    await payCash(page, '$108.00');
    await goOnline(page);
    await expect
      .poll(
        async () =>
          (await shop.owner.rows()).find(Part, pump.payload.id).onHand,
      )
      .toBe(1);
  },
);

test('a delivered appliance is paid for at the counter, and books its job', async ({
  shop,
  open,
  isMobile,
}) => {
  await shop.owner.save(stocked(1, washer), ...newHousehold().intents);
  const page = await open(await shop.hire('office'), 'counter');
  await addItem(page, /^Top-load washer/);
  if (isMobile) await press(page, 'Continue');
  await choose(page, 'Delivery');
  await press(page, 'Take payment');
  await expect(
    text(page, 'A delivery needs a customer.').first(),
  ).toBeVisible();

  await press(page, /^Walk-in/);
  await dialog(page).locator('input').fill('Marisol');
  await press(dialog(page), /Marisol Peña/);
  await payCash(page, '$648.00');
  await press(page, /^Delivery/);
  await expect(
    text(page, 'Deliver 1 × Top-load washer (WTW5000DW)'),
  ).toBeVisible();
  await expect
    .poll(async () => (await shop.owner.rows()).all(Job))
    .toMatchObject([{ jobType: 'Delivery', techId: null }]);
});
