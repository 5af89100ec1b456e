import { randomUUID } from 'node:crypto';
import {
  addDays,
  deleteCustomer,
  deleteLine,
  editCustomer,
  editDocument,
  editJob,
  editLine,
  formatDate,
} from '@pilotlight/domain';
import { queued, succeeded, type Account } from '../../../test/support/account';
import { cash, refund } from '../../../test/support/books';
import { fullShopForThisFile } from '../../../test/support/fullShop';
import { newDocument, signUpShop } from '../../../test/support/shop';

const full = fullShopForThisFile();

async function entriesOf(owner: Account, filter = {}) {
  const entries = [];
  for (let query = filter; query;) {
    const page = succeeded(
      await owner.get(`/history?${new URLSearchParams(query)}`),
    );
    entries.push(...page.entries);
    query = page.next && { ...filter, before: page.next };
  }
  return entries.reverse();
}

/** Oldest first, each entry on one line. */
const story = async (owner: Account, filter = {}) =>
  (await entriesOf(owner, filter)).map(({ who, what, particulars }) =>
    [
      `${who} ${what}`,
      ...particulars.map(
        ({ label, from, to }) => `${label}: ${from ? `${from} → ` : ''}${to}`,
      ),
    ].join(' | '),
  );

it('tells an invoice’s story in plain words, without what merely followed', async () => {
  const shop = await signUpShop(full.server);
  const tech = await shop.hire('tech');
  const job = await shop.book({ techId: tech.id });
  const { id, lineIds, intents } = newDocument({ jobId: job.id });
  const payment = cash(id, 5400, { method: 'check', checkNo: '1042' });
  await tech.save(
    ...intents,
    editLine.with({ id: lineIds[0], unitCents: 125_000 }),
  );
  await tech.save(deleteLine.with({ id: lineIds[0] }), payment);
  await shop.owner.save(
    refund(payment.payload.id, { amountCents: 540, reason: 'Goodwill' }),
    editDocument.with({ id, discount: { pct: 10 } }),
  );
  await shop.bill({ jobId: (await shop.book()).id });

  const invoice = 'Invoice #0001 (Marisol Peña)';
  const told = await story(shop.owner, { recordId: id });
  expect(told).toEqual([
    `Terry Vance started ${invoice}`,
    `Terry Vance added “Replace drain pump” on ${invoice} | Quantity: 1 | Price: $100.00`,
    `Terry Vance added “Drain pump” on ${invoice} | Quantity: 1 | Price: $50.00`,
    `Terry Vance changed “Replace drain pump” on ${invoice} | Price: $100.00 → $1,250.00`,
    `Terry Vance removed “Replace drain pump” on ${invoice} | Quantity: 1 | Price: $1,250.00`,
    `Terry Vance took a payment of $54.00 on ${invoice} | Paid by: Check 1042`,
    `Dana Whitlock recorded a refund of $5.40 on ${invoice} | Reason: Goodwill`,
    `Dana Whitlock changed ${invoice} | Discount: None → 10%`,
  ]);
  for (const recordId of [job.id, job.ids.customerId])
    expect(await story(shop.owner, { recordId })).toEqual([
      expect.stringContaining('booked Marisol Peña’s job'),
      ...told,
    ]);
  expect(await story(shop.owner, { userId: tech.id })).toEqual(
    told.slice(0, 6),
  );
  expect(await story(shop.owner, { kind: 'payments' })).toEqual(
    told.slice(5, 7),
  );
  expect(
    await story(shop.owner, {
      kind: 'payments',
      userId: tech.id,
      recordId: job.id,
    }),
  ).toEqual([told[5]]);
  expect((await shop.owner.get(`/history?recordId=${id}`)).body.about).toBe(
    invoice,
  );
});

it('tells who changed a permission, a wage and an appointment, and keeps an edit that lost', async () => {
  const shop = await signUpShop(full.server);
  const { owner, today } = shop;
  const tech = await shop.hire('tech');
  const { id } = await shop.book({ techId: tech.id });
  const stale = queued(
    editJob.with({ id, notes: 'Side door' }),
    new Date(Date.now() - 3_600_000).toISOString(),
  );
  await owner.save(
    editJob.with({ id, techId: null, date: addDays(today, 1), routeOrder: 3 }),
  );
  await tech.save(stale);
  await owner.patch(`/users/${tech.id}`, {
    permissions: ['writeInvoices', 'voidInvoices'],
    hourlyRateCents: 2850,
  });

  expect((await story(owner, { recordId: id })).slice(1)).toEqual([
    `Dana Whitlock moved Marisol Peña’s job | Technician: Terry Vance → Unassigned | Date: ${formatDate(today)} → ${formatDate(addDays(today, 1))} | Status: Scheduled → Requested`,
    'Terry Vance edited Marisol Peña’s job, but a newer edit was kept | Notes: Side door',
  ]);
  expect(
    (await entriesOf(owner, { recordId: id })).map(entry => !!entry.syncedAt),
  ).toEqual([false, false, true]);
  expect(await story(owner, { recordId: tech.id })).toEqual([
    'Dana Whitlock added Terry Vance | Role: Technician',
    'Dana Whitlock changed Terry Vance’s permissions | Take payments: On → Off | Void invoices: Off → On',
    'Dana Whitlock changed Terry Vance’s pay | Hourly rate: $0.00 → $28.50',
  ]);
});

it('pages through a long history with no gap or repeat, even past a run of noise', async () => {
  const shop = await signUpShop(full.server);
  const job = await shop.book();
  const numbers = (length: number) =>
    Array.from({ length }, (_, index) => index + 1);
  await shop.owner.save(
    ...numbers(300).map(n =>
      editCustomer.with({ id: job.ids.customerId, notes: `Note ${n}` }),
    ),
  );
  for (let batch = 0; batch < 2; batch++)
    await shop.owner.save(
      ...numbers(700).map(routeOrder =>
        editJob.with({ id: job.id, routeOrder }),
      ),
    );

  for (const filter of [
    {},
    { kind: 'customers' },
    { userId: shop.owner.id },
    { recordId: job.ids.customerId },
  ]) {
    const notes = (await entriesOf(shop.owner, filter)).filter(
      ({ kind }) => kind === 'customers',
    );
    expect(notes.map(entry => entry.particulars[0].to)).toEqual(
      numbers(300).map(n => `Note ${n}`),
    );
  }
  expect((await shop.owner.get('/history?before=1;drop')).status).toBe(400);
  expect(
    (await shop.owner.get(`/history?recordId=${randomUUID()}`)).body,
  ).toEqual({ entries: [], about: null, next: null });
});

it('shows no id, ISO date, code name or bare cents, whatever the entity', async () => {
  const unreadable =
    /[0-9a-f]{8}-[0-9a-f]{4}|\d{4}-\d\d-\d\d|[a-z][A-Z][a-z]|\b\d{7}|undefined|null|\[object|NaN/;
  const told = await story(full.owner);
  expect(told.length).toBeGreaterThan(30);
  expect(told.filter(line => unreadable.test(line))).toEqual([]);
});

it('tells who deleted a customer, and keeps only the name', async () => {
  const shop = await signUpShop(full.server);
  const { customerId } = (await shop.book()).ids;
  await (
    await shop.hire('office')
  ).save(deleteCustomer.with({ id: customerId }));
  expect(await story(shop.owner, { kind: 'customers' })).toEqual([
    'Olive Park deleted Marisol Peña',
  ]);
});
