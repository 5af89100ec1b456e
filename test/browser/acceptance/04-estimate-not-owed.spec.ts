import { button, expect, heading, press, test } from '../support';
import { badge, fromMenu } from '../support/billing';

test('4. An estimate of $300 adds to receivables only once it is accepted', async ({
  shop,
  open,
}) => {
  const jobId = (await shop.book()).id;
  await shop.bill({ jobId, status: 'Open' });
  const estimate = await shop.bill({ jobId, kind: 'estimate' }, [
    { category: 'labor', unitCents: 30_000 },
  ]);
  const money = await open(shop.owner, 'money');
  const page = await open(shop.owner, `invoices/${estimate.id}`);

  await fromMenu(page, /^Mark as sent/);
  await expect(badge(page, 'Sent')).toBeVisible();
  await expect(badge(page, 'Pending sync')).toBeHidden();
  // Changes arrive in order, so once this later $1 shows, the sent estimate has arrived too.
  await shop.bill({ jobId, status: 'Open' }, [
    { category: 'trip', unitCents: 100 },
  ]);
  await expect(button(money, /^Owed to you/)).toContainText('$155.00');

  await press(page, 'Accept estimate');
  await press(page, 'Convert to invoice');
  await expect(heading(page, 'Invoice #0004')).toBeVisible();
  await expect(badge(page, 'Open')).toBeVisible();
  await expect(button(money, /^Owed to you/)).toContainText('$455.00');
});
