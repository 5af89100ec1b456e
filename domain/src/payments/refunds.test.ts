import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { Books, cash, refund } from '../../../test/support/books';
import { theShop } from '../access';
import { deleteLine, lineCategories } from '../invoices';
import {
  beginRefund,
  completeRefund,
  failRefund,
  likelyTenders,
  Payment,
  refundInput,
  splitTender,
} from '.';

function paidRepair(payment: object = {}) {
  const books = new Books();
  const { id, lineIds } = books.invoice();
  return {
    books,
    id,
    partId: lineIds[1],
    paymentId: books.add(cash(id, 15_400, payment)),
  };
}

test('returning the $50 part refunds $54 and leaves a paid bill of $100', () => {
  const { books, id, partId, paymentId } = paidRepair();
  books.add(refund(paymentId, { returned: [{ lineId: partId }] }));
  expect(books.rows.find(Payment, paymentId)).toMatchObject({
    refundedCents: 5400,
    status: 'succeeded',
  });
  expect(books.document(id)).toMatchObject({
    totalCents: 10_000,
    taxCents: 0,
    balanceCents: 0,
    status: 'Paid',
  });
  expect(books.toReview).toEqual([]);
  expect(() =>
    books.add(refund(paymentId, { returned: [{ lineId: partId }] })),
  ).toThrow(/can be returned/);
  expect(() => books.add(deleteLine.with({ id: partId }))).toThrow(
    /was returned/,
  );
  expect(() =>
    books.add(deleteLine.with({ id: books.lines(id).at(-1).id }), books.tech),
  ).toThrow(/Refund payments/);
});

test('a return is refunded at the discounted price that was paid for it', () => {
  const books = new Books();
  const { id, lineIds } = books.invoice([
    { category: 'part', qty: 3, unitCents: 5000 },
  ]);
  books.edit(id, { discount: { pct: 10 } });
  const paymentId = books.add(cash(id, 14_580));
  expect(() =>
    books.add(
      refund(paymentId, { returned: [{ lineId: lineIds[0], qty: 4 }] }),
    ),
  ).toThrow(/Only 3/);
  books.add(refund(paymentId, { returned: [{ lineId: lineIds[0], qty: 1 }] }));
  expect(books.takings().returned.cents).toBe(-4860);
  expect(books.document(id)).toMatchObject({
    totalCents: 9720,
    balanceCents: 0,
  });
});

test('$154 taken and refunded on one day is $0 of takings, with both shown', () => {
  const { books, id, paymentId } = paidRepair();
  books.add(refund(paymentId));
  expect(books.takings().net).toMatchObject({
    cents: 0,
    takings: [{ cents: -15_400 }, { cents: 15_400 }],
  });
  expect(books.document(id)).toMatchObject({
    status: 'Open',
    balanceCents: 15_400,
  });
  books.edit(id, { status: 'Void', voidReason: 'Did not fix it' });
  expect(books.owedCents).toBe(0);
});

test('lowering the bill by an amount takes tax off in proportion', () => {
  const { books, id, paymentId } = paidRepair();
  books.add(refund(paymentId, { amountCents: 7700, lowerBill: true }));
  expect(books.document(id)).toMatchObject({
    totalCents: 7700,
    taxCents: 200,
    balanceCents: 0,
  });
  books.add(refund(paymentId, { lowerBill: true }));
  expect(books.document(id)).toMatchObject({
    totalCents: 0,
    taxCents: 0,
    balanceCents: 0,
  });
});

test('a part that was half refunded already brings back only the other half', () => {
  const { books, id, partId, paymentId } = paidRepair();
  books.add(refund(paymentId, { amountCents: 7700, lowerBill: true }));
  books.add(refund(paymentId, { returned: [{ lineId: partId }] }));
  expect(books.document(id)).toMatchObject({
    totalCents: 5000,
    taxCents: 0,
    balanceCents: 0,
  });
});

test('any bill goes down by exactly the amount refunded', () => {
  const anyLine = fc.record({
    category: fc.constantFrom('part', 'appliance', ...lineCategories),
    unitCents: fc.integer({ min: 1, max: 200_000 }),
  });
  fc.assert(
    fc.property(
      fc.array(anyLine, { minLength: 1, maxLength: 4 }),
      fc.nat(),
      (lines, seed) => {
        const books = new Books({ defaultTaxPct: 9.975 });
        const { id } = books.invoice(lines);
        const { totalCents } = books.document(id);
        const amountCents = 1 + (seed % totalCents);
        books.add(
          refund(books.add(cash(id, totalCents)), {
            amountCents,
            lowerBill: true,
          }),
        );
        expect(books.document(id)).toMatchObject({
          totalCents: totalCents - amountCents,
          balanceCents: 0,
        });
        expect(books.document(id).taxCents).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 54, numRuns: 200 },
  );
});

test('a refund needs the permission, and is at most what is left', () => {
  const { books, paymentId } = paidRepair();
  expect(() => books.add(refund(paymentId), books.tech)).toThrow(/permission/);
  expect(() => books.add(refund(paymentId), books.hire('office'))).toThrow(
    /Refund payments/,
  );
  books.add(refund(paymentId, { amountCents: 15_000 }));
  expect(() => books.add(refund(paymentId, { amountCents: 401 }))).toThrow(
    'Only $4.00 is left',
  );
  books.add(refund(paymentId));
  expect(() => books.add(refund(paymentId))).toThrow(/Nothing is left/);
});

test('a bounced check reopens the balance, and counts on the day that it bounced', () => {
  const { books, id, paymentId } = paidRepair({
    method: 'check',
    checkNo: '1042',
  });
  const bounce = (values = {}) =>
    refund(paymentId, { kind: 'bouncedCheck', ...values });
  books.now = '2027-01-15T16:00:00.000Z';
  expect(() => books.add(bounce({ amountCents: 100 }))).toThrow(
    /bounces whole/,
  );
  expect(() => books.add(bounce({ lowerBill: true }))).toThrow(/bounces whole/);
  books.add(bounce());
  expect(books.document(id)).toMatchObject({
    status: 'Open',
    balanceCents: 15_400,
  });
  expect([
    books.takings('2027-01-11').net.cents,
    books.takings().net.cents,
  ]).toEqual([15_400, -15_400]);
  expect(() =>
    books.add(refund(books.add(cash(id, 100)), { kind: 'bouncedCheck' })),
  ).toThrow(/Only a check/);
});

describe('a refund through the card processor', () => {
  function pendingReturn() {
    const paid = paidRepair({ method: 'card' });
    const { books, paymentId, partId } = paid;
    const begin = (values: object) =>
      books.change(theShop, change =>
        beginRefund(
          change,
          refundInput.parse({ id: randomUUID(), paymentId, ...values }),
        ),
      );
    books.change(theShop, change =>
      change.patch(Payment, paymentId, { processorRef: 'ch_1' }),
    );
    return {
      ...paid,
      begin,
      refundId: begin({ returned: [{ lineId: partId }] }).id,
    };
  }

  test('cannot be recorded by hand, and holds its amount while it is pending', () => {
    const { books, paymentId, begin } = pendingReturn();
    expect(() => books.add(refund(paymentId))).toThrow(/card processor/);
    expect(() => begin({ amountCents: 10_001 })).toThrow(
      'Only $100.00 is left',
    );
    expect(books.takings().net.cents).toBe(15_400);
  });

  test.each([
    ['succeeds', [completeRefund, completeRefund, failRefund], 10_000],
    ['fails', [failRefund, failRefund, completeRefund], 15_400],
  ])('is settled once when it %s', (_, steps, cents) => {
    const { books, id, refundId } = pendingReturn();
    for (const step of steps)
      books.change(theShop, change => step(change, refundId));
    expect(books.document(id)).toMatchObject({
      totalCents: cents,
      paidCents: cents,
    });
    expect(books.takings().net.cents).toBe(cents);
    expect(books.toReview).toEqual([]);
  });
});

test('change is what is handed over beyond the amount due', () => {
  expect(likelyTenders(15_400)).toEqual([15_500, 16_000, 20_000]);
  expect(likelyTenders(20_000)).toEqual([]);
  expect(splitTender(16_000, 15_400)).toEqual({
    amountCents: 15_400,
    changeCents: 600,
  });
  expect(splitTender(5000, 15_400)).toEqual({
    amountCents: 5000,
    changeCents: 0,
  });
});
