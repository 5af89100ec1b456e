import { randomUUID } from 'node:crypto';
import {
  addDays,
  applyPayment,
  deleteLine,
  Document,
  editDocument,
  editLine,
  invoiceIdFor,
  lineCategories,
  LineItem,
  linesOf,
  Payment,
  PriceItem,
  receivablesOf,
  Refund,
  Review,
  takingsIn,
  totalsOf,
} from '@pilotlight/domain';
import fc from 'fast-check';
import { queued, succeeded } from '../../../test/support/account';
import {
  cash,
  charge,
  listed,
  paidLongAgo,
  refund,
} from '../../../test/support/books';
import { serverForThisFile } from '../../../test/support/server';
import {
  newDocument,
  signUpShop,
  type TestShop,
} from '../../../test/support/shop';

const server = serverForThisFile();

const sum = (amounts: number[]) =>
  amounts.reduce((total, cents) => total + cents, 0);

const takingsOf = async ({ owner }: TestShop, from: string, to = from) =>
  succeeded(await owner.get(`/money/takings?from=${from}&to=${to}`)).takings;

test('takings need the permission, and a sensible period', async () => {
  const shop = await signUpShop(server);
  const path = `/money/takings?from=${shop.today}&to=${shop.today}`;
  const [tech, office] = [await shop.hire('tech'), await shop.hire('office')];
  expect((await tech.get(path)).status).toBe(403);
  expect((await office.get(path)).status).toBe(403);
  expect((await tech.get('/documents/older')).status).toBe(403);
  for (const query of [
    'from=2020-01-01&to=2026-01-01',
    'from=2026-02-01&to=2026-01-01',
    'from=2026-02-30&to=2026-03-01',
    '',
  ])
    expect((await shop.owner.get(`/money/takings?${query}`)).status).toBe(400);
});

test('the price list reaches only those who see prices', async () => {
  const shop = await signUpShop(server);
  await shop.owner.save(listed('Service call', 'serviceCall', 9500));
  const [tech, helper] = [
    await shop.hire('tech'),
    await shop.hire('tech', { permissions: [] }),
  ];
  expect((await tech.rows()).all(PriceItem)).toMatchObject([
    { priceCents: 9500 },
  ]);
  expect((await helper.rows()).all(PriceItem)).toEqual([]);
});

test('the server has the takings that have left the devices, and a late refund brings its invoice back', async () => {
  const shop = await signUpShop(server);
  const { id, day, paymentId } = await paidLongAgo(shop, 'Marisol Peña');
  expect((await shop.owner.rows()).all(Payment)).toEqual([]);
  expect(await takingsOf(shop, day)).toMatchObject([
    { cents: 15_400, payer: 'Marisol Peña', reference: 'Invoice #0001' },
  ]);
  expect(await takingsOf(await signUpShop(server), day)).toEqual([]);

  await shop.owner.save(refund(paymentId, { amountCents: 5400 }));
  const rows = await shop.owner.rows();
  expect(linesOf(rows, id)).toHaveLength(2);
  expect(takingsIn(rows, { from: shop.today, to: shop.today })).toMatchObject([
    { cents: -5400, method: 'cash' },
  ]);
});

test('older invoices are found by payer, number or total', async () => {
  const shop = await signUpShop(server);
  await paidLongAgo(shop, 'Marisol Peña');
  await paidLongAgo(shop, 'Seán O’Brien');
  const numbersFor = async (search: string, filter = 'all') => {
    const { records } = succeeded(
      await shop.owner.get(
        `/documents/older?${new URLSearchParams({ search, filter })}`,
      ),
    );
    return (records.document ?? []).map(document => document.number).sort();
  };
  expect(await numbersFor('PENA mar')).toEqual([1]);
  expect(await numbersFor("sean o'brien")).toEqual([2]);
  expect(await numbersFor('#0002')).toEqual([2]);
  expect(await numbersFor('$154', 'paid')).toEqual([1, 2]);
  expect(await numbersFor('')).toEqual([1, 2]);
  expect(await numbersFor('', 'estimates')).toEqual([]);
  for (const literal of ['%', '_', '\\'])
    expect(await numbersFor(literal)).toEqual([]);
});

test('two people who accept one estimate at once make one invoice', async () => {
  const shop = await signUpShop(server);
  const office = await shop.hire('office');
  const { id } = await shop.bill({ kind: 'estimate', status: 'Sent' });
  await Promise.all(
    [shop.owner, office].map(account =>
      account.save(editDocument.with({ id, status: 'Accepted' })),
    ),
  );
  const invoices = (await office.rows())
    .all(Document)
    .filter(document => document.kind === 'invoice');
  expect(invoices).toMatchObject([
    { id: invoiceIdFor(id), number: 2, balanceCents: 15_400 },
  ]);
});

describe('through random edits, payments, refunds, voids and replays', () => {
  const deeds = {
    start: ({ jobId, n }) =>
      newDocument({
        jobId,
        kind: n % 3 ? 'invoice' : 'estimate',
        status: n % 2 ? 'Open' : 'Draft',
      }).intents,
    add: ({ any, n, cents }) => [
      charge(any(Document), {
        category: lineCategories[n % 6],
        qty: (1 + (n % 9)) / 4,
        unitCents: n % 7 ? cents : -cents,
      }),
    ],
    edit: ({ any, cents }) => [
      editLine.with({ id: any(LineItem), unitCents: cents }),
    ],
    remove: ({ any }) => [deleteLine.with({ id: any(LineItem) })],
    discount: ({ any, n, cents }) => [
      editDocument.with({
        id: any(Document),
        discount: [{ pct: 1 + (n % 100) }, { cents }, null][n % 3],
      }),
    ],
    credit: ({ any }) => [
      charge(any(Document), { category: 'serviceCall', unitCents: 9500 }),
      editDocument.with({ id: any(Document), diagnosticCredit: true }),
    ],
    accept: ({ any }) => [
      editDocument.with({
        id: any(Document, row => row.kind === 'estimate'),
        status: 'Accepted',
      }),
    ],
    void: ({ any }) => [
      editDocument.with({
        id: any(Document),
        status: 'Void',
        voidReason: 'Mistake',
      }),
    ],
    pay: ({ any, n, cents }) => [
      cash(any(Document), cents, { method: n % 2 ? 'cash' : 'check' }),
    ],
    stray: ({ cents }) => [cash(randomUUID(), cents)],
    apply: ({ any }) => [
      applyPayment.with({ id: any(Payment), documentId: any(Document) }),
    ],
    refund: ({ any, n, cents }) => [
      refund(any(Payment), {
        amountCents: n % 3 ? 1 + (cents % 3000) : undefined,
        lowerBill: n % 2 === 0,
      }),
    ],
    bounce: ({ any }) => [
      refund(
        any(Payment, row => row.method === 'check'),
        { kind: 'bouncedCheck' },
      ),
    ],
    giveBack({ any, rows }) {
      const paymentId = any(Payment, row => row.documentId);
      const lineId = any(
        LineItem,
        row => row.documentId === rows.find(Payment, paymentId)?.documentId,
      );
      return [refund(paymentId, { returned: [{ lineId }] })];
    },
  };

  function expectBalancedBooks(rows, today: string, receivedCents: number) {
    const netOf = payment =>
      payment.amountCents -
      sum(
        rows.where(Refund, 'paymentId', payment.id).map(row => row.amountCents),
      );
    let openCents = 0;
    for (const document of rows.all(Document)) {
      const paidCents = sum(
        rows.where(Payment, 'documentId', document.id).map(netOf),
      );
      const { totalCents } = totalsOf(linesOf(rows, document.id), document);
      const balanceCents =
        (document.status === 'Void' ? 0 : totalCents) - paidCents;
      expect(document).toMatchObject({ totalCents, paidCents, balanceCents });
      expect(rows.where(Review, 'documentId', document.id).length > 0).toBe(
        balanceCents < 0,
      );
      if (document.kind === 'invoice' && document.status !== 'Draft')
        openCents += Math.max(0, balanceCents);
    }
    expect(receivablesOf(rows, today).cents).toBe(openCents);
    expect(rows.all(Payment).filter(payment => netOf(payment) < 0)).toEqual([]);
    expect(
      sum(
        takingsIn(rows, { from: today, to: addDays(today, 1) }).map(
          taking => taking.cents,
        ),
      ),
    ).toBe(receivedCents - sum(rows.all(Refund).map(row => row.amountCents)));
  }

  test('receivables equal the open balances, and takings the net payments', async () => {
    const anyStep = fc.record({
      deed: fc.constantFrom('start', 'pay', 'pay', ...Object.keys(deeds)),
      pick: fc.nat(1000),
      n: fc.nat(1000),
      cents: fc.integer({ min: 1, max: 20_000 }),
      replays: fc.boolean(),
    });
    const done = new Set();
    const property = fc.asyncProperty(
      fc.array(fc.noBias(anyStep), { minLength: 40, maxLength: 50 }),
      async steps => {
        const shop = await signUpShop(server);
        const { today, owner } = shop;
        const jobId = (await shop.book()).id;
        await shop.bill({ jobId });
        const applied = [];
        let rows = await owner.rows();

        for (const { deed, pick, replays, ...values } of steps) {
          // Ids are random, so rows are put in an order that the seed decides.
          const rank = row =>
            row.number ??
            row.amountCents ??
            rows.find(Document, row.documentId).number * 1000 + row.position;
          const any = (entity, isWanted = _ => true) => {
            const found = rows
              .all(entity)
              .filter(isWanted)
              .sort((a, b) => rank(a) - rank(b));
            return found[pick % found.length]?.id ?? randomUUID();
          };
          const items = deeds[deed]({ ...values, any, rows, jobId }).map(
            intent => queued(intent),
          );
          const results = await owner.send(
            ...items,
            ...(replays ? applied : []),
          );
          expect(
            results.filter(
              ({ status, error }) =>
                status === 422 || /cannot be stored/.test(error?.message),
            ),
          ).toEqual([]);
          applied.push(
            ...items.filter((_, index) => results[index].status === 200),
          );
          if (applied.includes(items.at(-1))) done.add(deed);

          rows = await owner.rows();
          const received = applied.filter(
            ({ entity, op }) => entity === 'payment' && op === 'create',
          );
          expectBalancedBooks(
            rows,
            today,
            sum(received.map(item => item.payload.amountCents)),
          );
        }
        const period = { from: today, to: addDays(today, 1) };
        expect(await takingsOf(shop, period.from, period.to)).toEqual(
          takingsIn(rows, period),
        );
      },
    );
    await fc.assert(property, { seed: 154, numRuns: 4, endOnFailure: true });
    expect([...done].sort()).toEqual(Object.keys(deeds).sort());
  });
});
