import { randomUUID } from 'node:crypto';
import {
  addDays,
  Document,
  Job,
  Payment,
  PayrollRun,
  TaxRate,
  taxRateOf,
  WarrantyClaim,
} from '@pilotlight/domain';
import { queued } from '../../../test/support/account';
import { cash } from '../../../test/support/books';
import { serverForThisFile } from '../../../test/support/server';
import { signUpShop } from '../../../test/support/shop';
import { claimed } from '../../../test/support/stock';

const server = serverForThisFile();

const create = (entity, values) => ({
  entity,
  op: 'create',
  payload: { id: randomUUID(), ...values },
});
const update = (entity, payload) => ({ entity, op: 'update', payload });
const statuses = async (account, ...intents) =>
  (await account.send(...intents)).map(({ status }) => status);
const wholeRow = async (account, entity, id, values = {}) =>
  update(entity.name, {
    ...(await account.rows()).find(entity, id),
    ...values,
  });

describe('a whole row that is sent back', () => {
  it('counts only for the fields that differ', async () => {
    const shop = await signUpShop(server);
    const { owner } = shop;
    const tech = await shop.hire('tech');
    const { id } = await shop.book();
    await owner.save(await wholeRow(owner, Job, id, { techId: tech.id }));
    expect((await tech.rows()).find(Job, id).status).toBe('Scheduled');

    const earlierMove = queued(update('job', { id, window: 'PM' }));
    expect(
      await statuses(
        tech,
        await wholeRow(tech, Job, id),
        await wholeRow(tech, Job, id, { techId: null }),
        await wholeRow(tech, Job, id, { status: 'InProgress' }),
      ),
    ).toEqual([200, 403, 200]);
    await owner.save(earlierMove);
    expect((await tech.rows()).find(Job, id)).toMatchObject({
      status: 'InProgress',
      window: 'PM',
    });
  });

  it('moves money only as the rules allow', async () => {
    const shop = await signUpShop(server);
    const { owner } = shop;
    const [estimate, invoice] = [
      await shop.bill({ kind: 'estimate' }),
      await shop.bill(),
    ];
    const [claim, payment] = [claimed(invoice), cash(invoice.id, 5000)];
    const accepted = await wholeRow(owner, Document, estimate.id, {
      status: 'Accepted',
    });
    await owner.save(accepted, accepted, claim);
    await owner.save(
      await wholeRow(owner, WarrantyClaim, claim.payload.id, {
        status: 'Denied',
        denialAction: 'billCustomer',
      }),
      payment,
    );
    expect(
      await statuses(
        owner,
        await wholeRow(owner, Document, invoice.id, { status: 'Paid' }),
        await wholeRow(owner, Payment, payment.payload.id, {
          status: 'refunded',
        }),
      ),
    ).toEqual([400, 400]);
    const invoices = (await owner.rows()).where(Document, 'kind', 'invoice');
    expect(invoices.map(row => row.balanceCents).sort()).toEqual([
      10_400, 15_400,
    ]);
  });

  it('tells a technician nothing of someone else’s invoice', async () => {
    const shop = await signUpShop(server);
    const { id } = await shop.bill();
    const guesses = ['Draft', 'Paid'].map(status =>
      update('document', { id, kind: 'invoice', status }),
    );
    expect(await statuses(await shop.hire('tech'), ...guesses)).toEqual([
      403, 403,
    ]);
  });
});

it('takes a blank on create as left out, unless it stands for a number or something required', async () => {
  const shop = await signUpShop(server);
  await shop.book({ techId: '', helperIds: null, notes: null, jobType: '' });
  const { id: documentId } = await shop.bill({ jobId: '' });
  const results = await shop.owner.send(
    create('customer', { name: '' }),
    create('lineItem', {
      documentId,
      category: 'labor',
      unitCents: 100,
      qty: null,
    }),
  );
  expect(results.map(({ error }) => Object.keys(error.fields))).toEqual([
    ['name'],
    ['qty'],
  ]);
});

it('never counts a payment that says it was not taken', async () => {
  const shop = await signUpShop(server);
  const { id } = await shop.bill();
  const payments = [
    { status: 'failed' },
    { status: 'refunded' },
    { status: 'pending', method: 'card' },
    { status: 'pending' },
  ];
  expect(
    await statuses(
      shop.owner,
      ...payments.map(values => cash(id, 100, values)),
    ),
  ).toEqual([400, 400, 400, 200]);
  expect((await shop.owner.rows()).all(Payment)).toMatchObject([
    { status: 'succeeded' },
  ]);
});

it('lets a slow clock change what the server made by itself', async () => {
  const before = new Date(Date.now() - 60_000).toISOString();
  const { owner } = await signUpShop(server);
  const { id } = taxRateOf(await owner.rows(), 'part');
  await owner.save(queued(update('taxRate', { id, ratePct: 9 }), before));
  expect((await owner.rows()).find(TaxRate, id).ratePct).toBe(9);
});

it('finalizes payroll through the outbox, and pays late hours once', async () => {
  const shop = await signUpShop(server);
  const { owner } = shop;
  const { id: userId } = await shop.hire('tech', { hourlyRateCents: 2000 });
  const days = [-9, -8, -7].map(offset => addDays(shop.today, offset));
  const [first, second, third] = days.map((day, index) =>
    create('payrollRun', {
      periodStart: day,
      periodEnd: day,
      status: index ? 'Final' : 'Draft',
    }),
  );
  const hour = (from, approved, day = days[0]) =>
    create('timeEntry', {
      userId,
      approved,
      clockIn: `${day}T${from}:00:00Z`,
      clockOut: `${day}T${from + 1}:00:00Z`,
    });
  const worked = hour(15, false);
  const finalize = update('payrollRun', { ...first.payload, status: 'Final' });

  expect(await statuses(owner, worked, first, finalize)).toEqual([
    200, 200, 409,
  ]);
  await owner.save(
    update('timeEntry', { id: worked.payload.id, approved: true }),
    finalize,
  );
  await owner.save(hour(17, true), hour(19, true), hour(15, true, days[2]));
  await owner.save(second, third);
  expect(await statuses(owner, { ...first, op: 'delete' })).toEqual([409]);

  const rows = await owner.rows();
  const paidBy = ({ payload }) =>
    JSON.parse(rows.find(PayrollRun, payload.id).linesJson).find(
      line => line.userId === userId,
    ).grossCents;
  expect([first, second, third].map(paidBy)).toEqual([2000, 4000, 2000]);
});

it('hands back the rest of a batch that changes too many rows, and takes it next time', async () => {
  const shop = await signUpShop(server);
  const { id } = await shop.bill(
    {},
    Array(24).fill({ category: 'labor', unitCents: 100 }),
  );
  const copies = Array.from({ length: 400 }, () =>
    queued(create('document', { copyOfId: id })),
  );
  expect(new Set(await statuses(shop.owner, ...copies))).toEqual(
    new Set([200, 429]),
  );
  await shop.owner.save(...copies);
  expect((await shop.owner.rows()).count(Document)).toBe(401);
});
