import {
  button,
  choose,
  expect,
  goOffline,
  goOnline,
  press,
  test,
} from '../support';
import { badge } from '../support/billing';

test('5. Cash taken with no signal shows Paid and pending, then reaches the web', async ({
  shop,
  open,
}) => {
  const tech = await shop.hire('tech');
  const { id } = await shop.bill({
    jobId: (await shop.book({ techId: tech.id })).id,
    status: 'Open',
  });
  const office = await open(shop.owner, `invoices/${id}`);
  const phone = await open(tech, `invoices/${id}`);
  await expect(badge(phone, 'Open')).toBeVisible();

  await goOffline(phone);
  await press(phone, 'Take payment');
  await expect(phone.getByRole('radio', { name: 'Card' })).toBeDisabled();
  await choose(phone, 'Cash');
  await press(phone, 'Record $154.00 in cash');
  await press(phone, 'Done');
  await expect(badge(phone, 'Paid')).toBeVisible();

  await expect(phone).toHaveURL(`invoices/${id}`);
  await phone.reload();
  await expect(badge(phone, 'Paid')).toBeVisible();
  await expect(badge(phone, 'Pending sync')).toBeVisible();
  await expect(badge(office, 'Open')).toBeVisible();

  await goOnline(phone);
  await expect(badge(office, 'Paid')).toBeVisible();
  await expect(button(office, /^Cash.*Terry Vance.*\$154\.00/)).toBeVisible();
  await expect(badge(phone, 'Pending sync')).toBeHidden();
  await expect(badge(phone, 'Paid')).toBeVisible();
  expect((await shop.owner.get('/payments')).body.payments).toMatchObject([
    {
      amountCents: 15_400,
      method: 'cash',
      recordedOffline: true,
      takenById: tech.id,
    },
  ]);
});
