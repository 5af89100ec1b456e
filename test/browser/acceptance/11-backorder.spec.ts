import { openBackorders } from '@pilotlight/domain';
import { stocked } from '../../support/stock';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  fill,
  press,
  test,
  text,
} from '../support';

test('11. A part with none on hand is backordered, and its job needs parts', async ({
  shop,
  open,
}) => {
  const tech = await shop.hire('tech');
  const job = await shop.book({ techId: tech.id });
  await shop.owner.save(stocked(0));
  const phone = await open(tech, `jobs/${job.id}`);

  await press(phone, 'Use a part');
  await press(dialog(phone), /^Drain pump/);
  await expect(
    text(phone, 'None in stock, so 1 will go on backorder.'),
  ).toBeVisible();
  await press(dialog(phone), 'Use on this job');
  await expect(text(phone, /^Needs parts$/)).toBeVisible();
  await expect(text(phone, '1 on backorder')).toBeVisible();
  await expectAccessible(phone);
  await expect
    .poll(async () => openBackorders(await shop.owner.rows()))
    .toMatchObject([{ jobId: job.id, qty: 1 }]);

  const office = await open(shop.owner, 'parts');
  await press(office, /^Backorders/);
  await press(office, 'Receive 1 × Drain pump');
  await fill(dialog(office), {
    'Quantity received': '3',
    'Cost each': '21.50',
  });
  await press(dialog(office), 'Add to stock');
  await expect(
    button(
      office.getByRole('region', { name: 'Ready to book' }),
      /^Marisol Peña/,
    ),
  ).toBeVisible();
  await expect(text(phone, 'The parts are in')).toBeVisible();
});
