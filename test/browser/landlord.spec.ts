import { randomUUID } from 'node:crypto';
import { addCustomer, Job } from '@pilotlight/domain';
import { connectStandIns } from '../support/standIns';
import { button, expect, fill, press, tap, test } from './support';

async function aTenantsJob(shop) {
  const billToId = randomUUID();
  await shop.owner.save(
    addCustomer.with({
      id: billToId,
      name: 'Alder Rentals',
      phones: ['+16145550177'],
    }),
  );
  return { ...(await shop.book({ billToId })), billToId };
}

test(
  'a landlord’s invoice leads with Send until it has gone',
  { tag: '@phone' },
  async ({ shop, open, standIns }) => {
    await connectStandIns(shop, standIns, ['phoneLine']);
    const { id } = await shop.bill({ jobId: (await aTenantsJob(shop)).id });
    const page = await open(shop.owner, `invoices/${id}`);
    const steps = button(page, /^(Send|Take payment)$/);

    await expect(steps).toHaveText(['Take payment', 'Send']);
    await press(page, 'Send');
    await press(page, 'Send text');
    await expect(steps).toHaveText(['Send', 'Take payment']);
  },
);

test(
  'booking for a tenant offers the landlord who paid last time',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const { ids, billToId } = await aTenantsJob(shop);
    const page = await open(shop.owner, `book?customerId=${ids.customerId}`);
    await fill(page, { Problem: 'Leaks again' });
    await tap(page.getByRole('checkbox', { name: 'Bill them again' }));
    await press(page, 'Continue');
    await press(page, 'Book job');

    await expect
      .poll(async () => (await shop.owner.rows()).all(Job))
      .toContainEqual(
        expect.objectContaining({ problem: 'Leaks again', billToId }),
      );
  },
);
