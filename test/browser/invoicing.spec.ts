import { randomUUID } from 'node:crypto';
import {
  addDays,
  Document,
  editDocument,
  editJob,
  editPriceItem,
  editTaxRate,
  taxRateOf,
} from '@pilotlight/domain';
import { cash, listed, paidLongAgo } from '../support/books';
import {
  button,
  choose,
  countTaps,
  dialog,
  expect,
  expectAccessible,
  fill,
  goOffline,
  goOnline,
  heading,
  input,
  press,
  test,
  text,
} from './support';
import { badge, figure, fromMenu, summary, writeLine } from './support/billing';

/** A pull that is already waiting outlives the browser's offline switch. Reloading ends it. */
async function cutOff(page) {
  await goOffline(page);
  await page.reload();
}

test(
  'a listed repair goes from in progress to paid in cash in 7 taps or fewer',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    await shop.owner.save(
      listed('Replace drain pump', 'labor', 10_000),
      listed('Drain pump', 'part', 5000),
    );
    const job = await shop.book({ techId: tech.id, status: 'InProgress' });
    const page = await open(tech, `jobs/${job.id}`);
    const taps = await countTaps(page);

    await press(page, 'Finish and invoice');
    await press(page, 'Add Replace drain pump, $100.00');
    await press(page, 'Add Drain pump, $50.00');
    await expect(figure(page, 'Total: $154.00')).toBeVisible();
    await press(page, 'Take payment');
    await choose(page, 'Cash');
    await press(page, 'Record $154.00 in cash');
    await expect(text(page, 'Paid in full')).toBeVisible();
    expect(await taps()).toBeLessThanOrEqual(7);

    await press(page, 'Done');
    await expect(badge(page, 'Paid')).toBeVisible();
    await expect(button(page, 'Discount')).toBeHidden();
    await expect(heading(page, 'Payments')).toBeHidden();
    await press(page, /^Drain pump/);
    await expect(input(page, 'Price')).not.toBeEditable();
  },
);

test(
  'an estimate credits the service call and takes a deposit by check, then the rest in cash with change',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const job = await shop.book({ techId: tech.id });
    const call = await shop.bill({ jobId: job.id }, [
      { category: 'serviceCall', unitCents: 9500 },
    ]);
    await tech.save(cash(call.id, 9500));
    const page = await open(tech, `jobs/${job.id}`);

    await press(page, 'New estimate');
    await writeLine(page, 'Labor', { Quantity: '1.5', Price: '120' });
    await writeLine(page, 'Parts', { Price: '140' });
    await press(page, /^Credit the service call/);
    await press(page, /^Terms/);
    await choose(page, 'Parts, $140.00');
    await press(page, 'Save terms');
    await press(page, 'Accept estimate');
    await expect(figure(dialog(page), 'Total: $236.20')).toBeVisible();
    await press(page, 'Convert to invoice');

    await press(page, 'Take payment');
    await choose(page, 'Check');
    await fill(page, { 'Check number': '1042' });
    await press(page, 'Record $140.00 by check');
    await expect(figure(page, 'Balance: $96.20')).toBeVisible();
    await press(page, 'Take the rest');
    await choose(page, 'Cash');
    await choose(page, '$100.00');
    await expect(figure(page, 'Change due: $3.80')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Record $96.20 in cash').dblclick();

    await expect
      .poll(async () => (await shop.owner.get('/payments')).body.payments)
      .toMatchObject([
        { amountCents: 9620 },
        { amountCents: 14_000, checkNo: '1042' },
        { amountCents: 9500 },
      ]);
  },
);

test(
  'the owner sets tax and a price; an unclear amount is questioned; a discount takes its tax with it',
  { tag: '@phone' },
  async ({ shop, open }) => {
    await shop.book();
    const page = await open(shop.owner, 'more');
    await press(page, /^Tax and terms/);
    await fill(page, { Appliance: '9.975', 'Days to pay': '30' });
    await press(page, 'Save');
    await press(page, /^Price list/);
    await press(page, 'Add the first price');
    await fill(page, { Name: 'Built-in refrigerator', Price: '8.180' });
    await choose(page, 'Appliance');
    await press(page, 'Save price');
    await expect(text(page, '“8.180” is unclear')).toBeVisible();
    await fill(page, { Price: '$8,180' });
    await press(page, 'Save price');
    await press(page, 'Back');

    await press(page, /^Invoices/);
    await press(page, 'Write an invoice');
    await press(dialog(page), /^Marisol Peña/);
    await press(page, 'Price list');
    await press(dialog(page), /^Built-in refrigerator/);
    await expect(
      figure(page, 'Tax on appliance, 9.975%: $815.96'),
    ).toBeVisible();
    await expect(button(page, /^Terms/)).toContainText('Net 30');
    await press(page, 'Back');
    await press(page, /^Marisol Peña.*\$8,995\.96/);
    await press(page, 'Open invoice');

    await press(page, 'Discount');
    await fill(page, { 'Percent off': '10' });
    await expect(figure(page, 'New total: $8,096.36')).toBeVisible();
    await choose(page, 'Amount');
    await fill(page, { 'Amount off': '180' });
    await press(page, 'Apply discount');
    await expect(figure(page, 'Total: $8,798.00')).toBeVisible();
  },
);

test(
  'a returned part and a bounced check show in Money today, where each figure opens its rows',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const jobId = (await shop.book({ techId: tech.id })).id;
    const [first, second] = [
      await shop.bill({ jobId }),
      await shop.bill({ jobId }),
    ];
    await tech.save(
      cash(first.id, 15_400),
      cash(second.id, 15_400, { method: 'check', checkNo: '1042' }),
    );
    const page = await open(shop.owner, 'money');
    await expect(button(page, /^Terry Vance/)).toContainText('$308.00');
    await expectAccessible(page);
    await goOffline(page);

    await press(page, 'Cash: $154.00');
    await press(dialog(page), /Invoice #0001/);
    await press(page, /^Cash/);
    await press(page, 'Refund $154.00');
    await expect(text(page, 'Choose what happens to the bill.')).toBeVisible();
    await choose(page, 'Yes, something came back');
    await page.getByRole('checkbox', { name: 'Drain pump', exact: true }).tap();
    await press(page, 'Refund $54.00');
    await expect(figure(page, 'Total: $100.00')).toBeVisible();
    await expect(figure(page, 'Balance: $0.00')).toBeVisible();
    await press(page, 'Back');
    await expect(
      figure(dialog(page), 'Refunded or bounced: -$54.00'),
    ).toBeVisible();
    await press(dialog(page), 'Close');

    await press(page, /Check · Invoice #0002/);
    await press(page, /^Check 1042/);
    await press(page, /^It bounced/);
    await press(page, 'Mark as bounced');
    await expect(badge(page, 'Open')).toBeVisible();
    await press(page, 'Back');
    await expect(button(page, /^Owed to you/)).toContainText('$154.00');
    for (const span of ['Month', 'Week', 'Day']) {
      await choose(page, span);
      await expect(button(page, 'Takings: $100.00')).toBeVisible();
    }
    await press(page, 'Previous day');
    await expect(button(page, 'Takings: $0.00')).toBeVisible();
  },
);

test(
  'an invoice written and paid offline keeps its price and rate, though the office changed both and gave the job away',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const [tech, other] = [
      await shop.hire('tech'),
      await shop.hire('tech', { name: 'Noor Haddad' }),
    ];
    const pump = listed('Drain pump', 'part', 5000);
    await shop.owner.save(pump);
    const job = await shop.book({ techId: tech.id });
    const phone = await open(tech, `jobs/${job.id}`);
    await expect(button(phone, 'New invoice')).toBeVisible();
    await cutOff(phone);
    await shop.owner.save(
      editTaxRate.with({
        id: taxRateOf(await shop.owner.rows(), 'part').id,
        ratePct: 9,
      }),
      editPriceItem.with({ id: pump.payload.id, priceCents: 6000 }),
      editJob.with({ id: job.id, techId: other.id }),
    );

    await press(phone, 'New invoice');
    await press(phone, 'Add Drain pump, $50.00');
    await writeLine(phone, 'Labor', { Price: '100' });
    await expect(summary(phone)).toContainText('Number pending');
    await press(phone, 'Take payment');
    await choose(phone, 'Cash');
    await press(phone, 'Record $154.00 in cash');
    await expect(text(phone, 'Paid in full')).toBeVisible();
    await goOnline(phone);

    const office = await open(shop.owner, 'needs-review');
    await expect(
      figure(office, 'From someone no longer on the job'),
    ).toContainText('$154.00');
    expect((await shop.owner.rows()).all(Document)).toMatchObject([
      { totalCents: 15_400, status: 'Paid' },
    ]);
    await press(office, 'Mark as reviewed');
    await expect(text(office, 'Nothing to review')).toBeVisible();
  },
);

test(
  'the office reissues an invoice that was paid while void, and applies a payment that had none',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const tech = await shop.hire('tech');
    const jobId = (await shop.book({ techId: tech.id })).id;
    const { id } = await shop.bill({ jobId });
    const [phone, office] = [
      await open(tech, `invoices/${id}`),
      await open(shop.owner, `invoices/${id}`),
    ];
    await expect(badge(phone, 'Draft')).toBeVisible();
    await cutOff(phone);
    await fromMenu(office, /^Void invoice/);
    await choose(office, 'Customer canceled');
    await press(office, 'Void invoice');
    await expect(badge(office, 'Void')).toBeVisible();
    await expect(badge(office, 'Pending sync')).toBeHidden();

    await writeLine(phone, 'Trip', { Price: '25' });
    await press(phone, 'Take payment');
    await choose(phone, 'Cash');
    await press(phone, 'Record $179.00 in cash');
    await goOnline(phone);

    await expect(summary(office)).toContainText('Customer’s credit');
    await press(office, 'Review');
    await press(office, 'Reissue');
    await press(office, 'Reissue invoice');
    await expect(heading(office, 'Invoice #0002')).toBeVisible();
    await expect(figure(office, 'Total: $179.00')).toBeVisible();
    await expect(badge(office, 'Paid')).toBeVisible();

    const unpaid = await shop.bill({ jobId, status: 'Open' });
    await tech.save(cash(randomUUID(), 15_400));
    await press(office, 'Back');
    await press(office, 'Apply to an invoice');
    await press(dialog(office), /Invoice #0003/);
    await press(office, 'Apply payment');
    await expect(text(office, 'Nothing to review')).toBeVisible();
    await expect
      .poll(
        async () => (await shop.owner.rows()).find(Document, unpaid.id).status,
      )
      .toBe('Paid');
  },
);

test(
  'old invoices and takings come from the server, and with no signal no partial total is shown',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const { day } = await paidLongAgo(shop, 'Seán O’Brien');
    const late = await shop.bill({
      jobId: (await shop.book()).id,
      status: 'Open',
    });
    await shop.owner.save(
      editDocument.with({ id: late.id, dueOn: addDays(shop.today, -40) }),
    );
    const page = await open(shop.owner, 'invoices');

    await expect(button(page, /^Marisol Peña/)).toContainText(
      '40 days overdue',
    );
    await expect(button(page, /^Seán/)).toBeHidden();
    await fill(page, { 'Search invoices': 'obrien' });
    await press(page, /^Seán O’Brien/);
    await press(page, 'Open invoice');
    await expect(badge(page, 'Paid')).toBeVisible();
    await page.reload();
    await expect(figure(page, 'Total: $154.00')).toBeVisible();

    await page.goto('money');
    await fill(page, { 'Pick a date': day });
    await expect(button(page, 'Takings: $154.00')).toBeVisible();
    await goOffline(page);
    await choose(page, 'Month');
    await expect(figure(page, 'Takings: —')).toBeVisible();
    await expect(button(page, /^31–60 days overdue/)).toContainText('$154.00');
  },
);

test(
  'the amount to take follows the balance until a method is chosen',
  { tag: '@phone' },
  async ({ shop, open }) => {
    const { id } = await shop.bill({
      jobId: (await shop.book()).id,
      status: 'Open',
    });
    const page = await open(await shop.hire('office'), `invoices/${id}/pay`);
    await expect(text(page, '$154.00')).toBeVisible();
    await shop.owner.save(cash(id, 5000));
    await expect(text(page, '$104.00')).toBeVisible();
    await choose(page, 'Cash');
    await shop.owner.save(cash(id, 1000));
    await expect(text(page, '$94.00')).toBeVisible();
    await press(page, 'Record $104.00 in cash');
    await expect(dialog(page)).toContainText('$10.00 more than is owed');
  },
);
