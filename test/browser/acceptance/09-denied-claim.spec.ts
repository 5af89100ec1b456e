import { Document } from '@pilotlight/domain';
import {
  choose,
  dialog,
  expect,
  expectAccessible,
  fill,
  press,
  tap,
  test,
} from '../support';
import { figure, summary } from '../support/billing';

test('9. A $120 claim that is denied and billed to the customer raises the balance by $120', async ({
  shop,
  open,
}) => {
  const { id } = await shop.bill(
    { jobId: (await shop.book()).id, status: 'Open' },
    [
      {
        category: 'labor',
        description: 'Replace compressor relay',
        unitCents: 12_000,
      },
      { category: 'trip', description: 'Outer zone trip', unitCents: 2500 },
    ],
  );
  const page = await open(await shop.hire('office'), `invoices/${id}`);
  const balance = async () =>
    (await shop.owner.rows()).find(Document, id).balanceCents;

  await press(page, 'New claim');
  await fill(dialog(page), {
    Provider: 'Hearthguard',
    'Claim number': 'HG-20417',
  });
  await tap(dialog(page).getByRole('checkbox', { name: /Outer zone trip/ }));
  await press(dialog(page), 'Create claim');
  await expect(figure(page, 'Claimed: $120.00')).toBeVisible();
  await expect.poll(balance).toBe(2500);

  await press(page, 'Mark as denied');
  await choose(dialog(page), 'Bill the customer');
  await fill(dialog(page), { 'Their reason': 'Out of warranty' });
  await press(dialog(page), 'Save denial');
  await expect(figure(page, 'Billed to the customer: $120.00')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Send the bill for $145.00');
  await expect(dialog(page)).toContainText('has $145.00 due');
  await press(dialog(page), 'Close');
  await press(page, /^Invoice #0001/);
  await expect(summary(page)).toContainText('$145.00');
  await expect.poll(balance).toBe(14_500);
});
