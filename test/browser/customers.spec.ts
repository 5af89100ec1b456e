import { randomUUID } from 'node:crypto';
import {
  addCustomer,
  Address,
  Appliance,
  Customer,
  hoursOf,
  shopOf,
} from '@pilotlight/domain';
import {
  button,
  choose,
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

test('a customer is added with an appliance, edited, found by its serial and deleted', async ({
  shop,
  open,
  isMobile,
}) => {
  const page = await open(shop.owner, 'customers');
  await press(page, 'Add a customer');
  await fill(page, { Name: 'José Núñez', Phone: '614 555 0100' });
  await press(page, 'Add customer');

  await press(page, 'Add an appliance');
  await fill(page, { Address: '5 Elm St', 'Map pin': '39.96, -83.01' });
  await press(page, 'Save address');
  await choose(page, 'Dryer');
  await fill(page, { Serial: 'DX-4471' });
  await press(page, 'Save appliance');
  await press(page, 'Edit customer');
  await press(page, 'Add another phone');
  await fill(page, { 'Phone 2': '216-555-0199', Notes: 'Gate code 4412' });
  await press(page, 'Save');
  await expect(button(page, 'Call (216) 555-0199')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(async () => (await shop.owner.rows()).all(Customer))
    .toMatchObject([
      { phones: ['+16145550100', '+12165550199'], notes: 'Gate code 4412' },
    ]);
  expect((await shop.owner.rows()).all(Address)).toMatchObject([
    { lat: 39.96, lng: -83.01 },
  ]);

  if (isMobile) await press(page, 'Back');
  await fill(page, { 'Search customers': 'dx4471' });
  await press(page, /^José Núñez.*Serial DX-4471/);
  await press(page, 'More actions');
  await press(page, 'Delete customer');
  await press(dialog(page), 'Delete');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await expect
    .poll(async () => (await shop.owner.rows()).all(Appliance))
    .toEqual([]);
});

test.describe('on a phone', { tag: '@phone' }, () => {
  test('a customer with an invoice cannot be deleted, but is archived and restored', async ({
    shop,
    open,
  }) => {
    const job = await shop.book();
    await shop.bill({ jobId: job.id, status: 'Open' });
    const page = await open(await shop.hire('office'), 'customers');

    await press(page, /^Marisol Peña/);
    await expect(text(page, 'Owes $154.00')).toBeVisible();
    await press(page, 'More actions');
    await press(page, 'Delete customer');
    await expect(text(page, 'Marisol Peña cannot be deleted')).toBeVisible();
    await press(page, 'Archive instead');
    await press(page, 'Back');
    await expect(input(page, 'Search customers')).toBeVisible();
    await expect(button(page, /^Marisol Peña/)).toBeHidden();

    await choose(page, /^Archived/);
    await press(page, /^Marisol Peña/);
    await press(page, 'Restore');
    await press(page, 'Back');
    await choose(page, /^Active/);
    await expect(button(page, /^Marisol Peña/)).toBeVisible();
  });

  test('a long list can be scrolled to its end', async ({ shop, open }) => {
    await shop.owner.save(
      ...Array.from({ length: 70 }, (_, index) =>
        addCustomer.with({ id: randomUUID(), name: `Tenant ${101 + index}` }),
      ),
    );
    const page = await open(shop.owner, 'customers');
    await button(page, 'Tenant 101').hover();
    await expect
      .poll(async () => {
        await page.mouse.wheel(0, 4000);
        return button(page, 'Tenant 170').isVisible();
      })
      .toBe(true);
  });

  test('a technician reads an appliance’s history, and can change nothing of the customer', async ({
    shop,
    open,
  }) => {
    const tech = await shop.hire('tech');
    const { id, ids } = await shop.book({
      status: 'Completed',
      notes: 'Replaced the drain pump',
    });
    await shop.bill({ jobId: id, status: 'Open' });
    await shop.book({ ...ids, techId: tech.id, problem: 'Leaking' });
    const page = await open(tech, `customers/${ids.customerId}`);

    await expect(heading(page, 'Marisol Peña')).toBeVisible();
    await expect(button(page, /^(Edit|Book|More actions)/)).toHaveCount(0);
    await expect(text(page, /\$154/)).toHaveCount(0);
    await press(
      page.getByRole('region', { name: 'Appliances' }),
      /^Whirlpool washer/,
    );
    await expect(text(page, 'Replaced the drain pump')).toBeVisible();
    await expectAccessible(page);
  });

  test('an owner changes the shop’s details, hours, windows and job types', async ({
    shop,
    open,
  }) => {
    const page = await open(shop.owner, 'settings/shop');
    await fill(page, {
      Phone: '614 555 0100',
      'Map pin': '39.96, -83.01',
      Guarantee: '30',
      'PM window ends': '11:00',
    });
    await tap(page.getByRole('checkbox', { name: 'Sat' }));
    await press(page, 'Remove Maintenance');
    await press(page, 'Add a job type');
    await fill(page, { 'Job type 5': 'Haul away' });
    await press(page, 'Save');
    await expect(text(page, 'The end must be after the start.')).toBeVisible();
    await expectAccessible(page);
    await fill(page, { 'PM window ends': '16:00' });
    await press(page, 'Save');

    const saved = async () => shopOf(await shop.owner.rows());
    await expect.poll(saved).toMatchObject({
      phone: '+16145550100',
      lat: 39.96,
      guaranteeDays: 30,
      windows: { PM: { to: '16:00' } },
      jobTypes: [
        'Repair',
        'Diagnosis',
        'Installation',
        'Delivery',
        'Haul away',
      ],
    });
    expect(hoursOf(await saved())[6]).toEqual({ from: '08:00', to: '17:00' });
  });
});
