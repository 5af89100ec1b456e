import { cash } from '../../support/books';
import { button, expect, heading, press, test, text } from '../support';

test('6. a technician has no Money today or Payroll, and a direct query for payments is refused', async ({
  shop,
  open,
}) => {
  const tech = await shop.hire('tech');
  const invoice = await shop.bill({
    jobId: (await shop.book({ techId: tech.id })).id,
  });
  await tech.save(cash(invoice.id, 15_400));

  const owners = await open(shop.owner);
  await press(owners, /^More/);
  await expect(button(owners, /^Money/)).toBeVisible();
  await expect(button(owners, /^Payroll/)).toBeVisible();

  const page = await open(tech);
  await expect(heading(page, 'My Day')).toBeVisible();
  await press(page, /^More/);
  await expect(button(page, /^Sync/).last()).toBeVisible();
  await expect(text(page, /Money|Payroll/)).toHaveCount(0);
  for (const path of ['money', 'payroll']) {
    await page.goto(path);
    await expect(text(page, 'You don’t have access to this')).toBeVisible();
  }

  expect((await shop.owner.get('/payments')).body.payments).toHaveLength(1);
  expect((await tech.get('/payments')).status).toBe(403);
  expect((await tech.pull()).changes.payment).toBeUndefined();
});
