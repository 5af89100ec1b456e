import { randomUUID } from 'node:crypto';
import {
  addAppliance,
  addDays,
  Address,
  Customer,
  Job,
} from '@pilotlight/domain';
import { newHousehold, type TestShop } from '../support/shop';
import {
  button,
  choose,
  countTaps,
  expect,
  expectAccessible,
  fill,
  goOffline,
  goOnline,
  input,
  press,
  tap,
  test,
  text,
} from './support';
import { laterMonday } from './support/board';

const jobsWith = (shop: TestShop, status: string) =>
  expect.poll(async () =>
    (await shop.owner.rows()).where(Job, 'status', status),
  );

test('a returning customer with two appliances is booked and assigned in six taps', async ({
  shop,
  open,
}) => {
  const tech = await shop.hire('tech');
  const { ids, intents } = newHousehold();
  await shop.owner.save(
    ...intents,
    addAppliance.with({ ...ids, id: randomUUID(), type: 'Dryer' }),
    ...newHousehold({ name: 'Abe Stone', phone: '2165550100' }).intents,
  );
  const page = await open(shop.owner);
  const taps = await countTaps(page);

  await press(page.getByRole('navigation'), 'Book a job');
  await expect(input(page, 'Search customers')).toBeFocused();
  await page.keyboard.type('555-0142');
  await expect(button(page, /^Abe Stone/)).toBeHidden();
  await press(page, /^Marisol Peña/);
  await choose(page, /^Whirlpool washer/);
  await tap(page.getByRole('checkbox', { name: 'Leaking' }));
  if (await button(page, 'Continue').isVisible()) await press(page, 'Continue');
  await press(page, 'Book job');

  await expect(text(page, /^Booked: .*Terry Vance/)).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(6);
  await jobsWith(shop, 'Scheduled').toMatchObject([
    { ...ids, techId: tech.id, problem: 'Leaking' },
  ]);
});

test.describe('on a phone', { tag: '@phone' }, () => {
  test('a likely duplicate is offered instead, and its recall is noticed', async ({
    shop,
    open,
  }) => {
    const earlier = await shop.book({
      date: addDays(shop.today, -75),
      status: 'Completed',
      noCharge: true,
    });
    const page = await open(await shop.hire('office'), 'book');

    await fill(page, { 'Search customers': 'luis pena' });
    await press(page, 'New customer');
    await expect(input(page, 'Name')).toHaveValue('Luis Pena');
    await press(page, 'Continue');
    await expect(input(page, 'Address')).toHaveAttribute(
      'aria-invalid',
      'true',
    );
    await fill(page, { Phone: '(614) 555-0142' });
    await expect(text(page, 'Same phone number')).toBeVisible();
    await press(page, 'Use this customer: Marisol Peña');

    await expect(
      text(page, /^Worked on 7\d days ago for “Will not drain”/),
    ).toBeVisible();
    await expectAccessible(page);
    await tap(page.getByRole('checkbox', { name: 'Book as a recall' }));
    await press(page, 'Continue');
    await press(page, 'Book job');
    await jobsWith(shop, 'Requested').toMatchObject([
      { ...earlier.ids, isRecall: true, recallOfJobId: earlier.id },
    ]);
    expect((await shop.owner.rows()).all(Customer)).toHaveLength(1);
  });

  test('a known caller’s new number and address are kept', async ({
    shop,
    open,
  }) => {
    const { ids, intents } = newHousehold();
    await shop.owner.save(...intents);
    const page = await open(shop.owner, 'book');

    await press(page, 'New customer');
    await fill(page, {
      Name: 'Pena, Marisol',
      Phone: '216 555 0199',
      Address: '9 Birch Rd',
    });
    await press(page, 'Use, and add this number: Marisol Peña');
    await press(page, 'Continue');
    await choose(page, 'Not known yet');
    await press(page, 'Continue');
    await press(page, 'Book job');

    await jobsWith(shop, 'Requested').toMatchObject([
      { customerId: ids.customerId, applianceId: null },
    ]);
    const rows = await shop.owner.rows();
    expect(rows.all(Customer)).toMatchObject([
      { phones: ['+12165550199', '+16145550142'] },
    ]);
    expect(rows.find(Address, rows.all(Job)[0].addressId).line).toBe(
      '9 Birch Rd',
    );
  });

  test('a booking into a full lane, for a landlord, outlives a reload with no signal', async ({
    shop,
    open,
  }) => {
    const lane = {
      techId: (await shop.hire('tech', { capacityPM: 1 })).id,
      date: laterMonday(shop),
      window: 'PM',
    };
    const { ids } = await shop.book(lane);
    const page = await open(shop.owner, `book?${new URLSearchParams(lane)}`);
    await goOffline(page);

    await fill(page, { 'Search customers': 'c812-345' });
    await press(page, /^Marisol Peña/);
    await expect(text(page, 'It already has a job')).toBeVisible();
    await choose(page, 'New appliance');
    await choose(page.getByRole('radiogroup', { name: 'Type' }), 'Other…');
    await fill(page, { 'Other type': 'Wine cooler', Problem: 'Runs warm' });
    await press(page, 'Job type, note and who pays');
    await tap(page.getByRole('switch', { name: 'Someone else pays' }));
    await press(page, 'New customer');
    await fill(page, { Name: 'Alder Rentals' });
    await press(page, 'Add customer');
    await expect(text(page, 'Invoices go to Alder Rentals.')).toBeVisible();
    await press(page, 'Continue');
    await expect(button(page, 'Book job')).toBeVisible();

    await page.reload();
    await expect(text(page, 'Picked up where you left off.')).toBeVisible();
    await press(page, 'Continue');
    await expect(input(page, 'Other type')).toHaveValue('Wine cooler');
    await press(page, 'Continue');
    await press(page, 'Book job');
    await press(page, 'Overbook');
    await expect(text(page, /^Booked: /)).toBeVisible();

    await goOnline(page);
    await jobsWith(shop, 'Scheduled').toContainEqual(
      expect.objectContaining({
        ...lane,
        customerId: ids.customerId,
        problem: 'Runs warm',
        billToId: expect.any(String),
      }),
    );
  });
});
