import type { Page } from '@playwright/test';
import { Document, editDocument } from '@pilotlight/domain';
import { connectStandIns, testCards } from '../support/standIns';
import {
  button,
  choose,
  dialog,
  expect,
  expectAccessible,
  fill,
  goOffline,
  goOnline,
  press,
  tap,
  test,
  text,
} from './support';
import { badge, figure } from './support/billing';

async function enterCard(page: Page, number: string) {
  const form = page.getByTitle('Card details').contentFrame();
  await form.getByLabel('Card number').fill(number);
  await form.getByRole('button', { name: 'Use this card' }).click();
}

test(
  'an emailed estimate is accepted, its deposit paid by card and the rest in cash offline',
  { tag: '@phone' },
  async ({ shop, standIns, open }) => {
    await connectStandIns(shop, standIns);
    const tech = await shop.hire('tech');
    const job = await shop.book({ techId: tech.id });
    const { id } = await shop.bill({
      jobId: job.id,
      kind: 'estimate',
      note: 'Replace the seized drain pump and run a test cycle.',
    });
    await tech.save(editDocument.with({ id, depositCents: 5000 }));

    const phone = await open(tech, `invoices/${id}`);
    await press(phone, 'Send');
    await choose(dialog(phone), 'Email');
    await fill(dialog(phone), { 'Email address': 'marisol@example.com' });
    standIns.mail.behave({ outcome: 'fail' });
    await press(phone, 'Send email');
    await expect(text(dialog(phone), /not taking mail/)).toBeVisible();
    standIns.mail.behave();
    await press(phone, 'Retry');
    await expect(badge(phone, 'Sent')).toBeVisible();
    const [mail] = standIns.mail.received;
    expect(mail.attachments).toMatchObject([{ filename: 'Estimate 0001.pdf' }]);
    const [link] = /http\S+/.exec(mail.text);

    const scriptless = await open(null, link, { javaScriptEnabled: false });
    await fill(scriptless, { 'Your name': 'Marisol Peña' });
    await press(scriptless, 'Accept estimate');
    await expect(text(scriptless, /is accepted/)).toBeVisible();

    const customer = await open(null, link);
    await expectAccessible(customer);
    await tap(customer.getByRole('link', { name: 'Pay $50.00 by card' }));
    await enterCard(customer, testCards.declined);
    await press(customer, 'Pay $50.00');
    await expect(customer.getByRole('alert')).toContainText(
      'The card was declined.',
    );
    await press(phone, 'Open its invoice');
    await expect(badge(phone, 'Open')).toBeVisible();
    await enterCard(customer, testCards.approved);
    await press(customer, 'Pay $50.00');
    await expect(text(customer, /Your payment went through/)).toBeVisible();
    await expect(badge(phone, 'Partly paid')).toBeVisible();

    await goOffline(phone);
    await press(phone, 'Take payment');
    await choose(phone, 'Cash');
    await press(phone, 'Record $104.00 in cash');
    await press(phone, 'Send or print receipt');
    await expect(text(dialog(phone), 'No signal')).toBeVisible();
    await press(dialog(phone), 'Print');
    await expect(
      phone.locator('iframe[srcdoc]').contentFrame().locator('body'),
    ).toContainText(/Paid in full\s*\$154\.00/);
    await press(dialog(phone), 'Show QR code');
    await expect(text(dialog(phone), link)).toBeVisible();
    await goOnline(phone);

    const office = await open(shop.owner, 'money');
    await expect(button(office, 'Takings: $154.00')).toBeVisible();
    await expect(button(office, 'Card: $50.00')).toBeVisible();
    await expect(button(office, 'Cash: $104.00')).toBeVisible();
    await customer.goto(link);
    await expect(
      text(customer, 'This invoice is paid. Thank you.'),
    ).toBeVisible();
  },
);

test('a card in the app is declined, then checked across a restart, charged once and refunded', async ({
  shop,
  standIns,
  open,
}) => {
  await connectStandIns(shop, standIns, ['cardProcessor']);
  const { id } = await shop.bill({ jobId: (await shop.book()).id });
  const page = await open(shop.owner, `invoices/${id}`);
  await press(page, 'Take payment');
  await choose(page, 'Card');
  await press(page, 'Enter card');
  await enterCard(page, testCards.declined);
  await press(page, 'Charge $154.00');
  await expect(text(page, 'The card was declined.')).toBeVisible();

  await enterCard(page, testCards.approved);
  standIns.cards.behave({ outcome: 'loseReply' });
  await press(page, 'Charge $154.00');
  await expect(text(page, /^Checking$/)).toBeVisible();
  await page.reload();
  await expect(text(page, /^Checking$/)).toBeVisible();
  standIns.cards.behave();
  await expect(text(page, 'Paid in full')).toBeVisible({ timeout: 45_000 });

  await page.goto(`invoices/${id}`);
  await press(page, /^Card.*\$154\.00/);
  await choose(dialog(page), 'Yes, by the amount');
  await fill(dialog(page), { Amount: '20' });
  await press(dialog(page), 'Refund $20.00');
  await expect(figure(page, 'Payments: -$134.00')).toBeVisible();
  expect(standIns.cards.received).toMatchObject([
    { type: 'card.charge', amountCents: 15_400 },
    { type: 'card.refund', amountCents: 2000 },
  ]);
});

test(
  'with nothing connected, the phone’s own messages app opens with the link',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const { id } = await shop.bill({
      jobId: (await shop.book()).id,
      status: 'Open',
    });
    const page = await open(shop.owner, 'invoices');
    // A test browser has no messages app to hand the address to.
    await page.evaluate(() => {
      HTMLAnchorElement.prototype.click = function () {
        document.body.dataset.opened = decodeURIComponent(this.href);
      };
    });
    await press(page, /Marisol Peña/);
    await press(dialog(page), 'Send invoice');
    await press(dialog(page), 'Open in Messages');
    await expect(page.locator('body')).toHaveAttribute(
      'data-opened',
      /^sms:\+16145550142.*\$154\.00 due.*\/pay\/\w{32}$/,
    );
    await expect
      .poll(async () => (await shop.owner.rows()).find(Document, id).sentAt)
      .not.toBeNull();
  },
);
