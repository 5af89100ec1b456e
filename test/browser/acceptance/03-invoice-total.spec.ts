import { Document } from '@pilotlight/domain';
import { expect, expectAccessible, press, test } from '../support';
import { figure, writeLine } from '../support/billing';

test('3. Labor of $100 at 0% and a part of $50 at 8% total $154.00', async ({
  shop,
  open,
}) => {
  const job = await shop.book();
  const page = await open(shop.owner, `jobs/${job.id}`);

  await press(page, 'New invoice');
  await writeLine(page, 'Labor', {
    Description: 'Replace drain pump',
    Price: '$100',
  });
  await writeLine(page, 'Parts', { Description: 'Drain pump', Price: '50' });

  await expect(figure(page, 'Tax on parts, 8%: $4.00')).toBeVisible();
  await expect(figure(page, 'Total: $154.00')).toBeVisible();
  await expect
    .poll(async () => (await shop.owner.rows()).all(Document))
    .toMatchObject([{ number: 1, totalCents: 15_400 }]);
  await expectAccessible(page);
});
