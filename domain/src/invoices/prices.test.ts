import { Books, cash, charge, listed } from '../../../test/support/books';
import {
  amountAskedFor,
  deleteLine,
  diagnosticCreditFor,
  editLine,
  editPriceItem,
  editTaxRate,
  invoiceIdFor,
  taxRateOf,
} from '.';

describe('the price list', () => {
  function withListedRepair() {
    const books = new Books();
    const priceItemId = books.add(listed('Replace igniter', 'labor', 14_900));
    return { books, priceItemId, id: books.invoice([]).id };
  }

  test('fills in whatever a line leaves out', () => {
    const { books, id, priceItemId } = withListedRepair();
    books.add(charge(id, { priceItemId }), books.tech);
    expect(books.lines(id)).toMatchObject([
      { description: 'Replace igniter', category: 'labor', unitCents: 14_900 },
    ]);
    expect(() => books.add(charge(id, { category: 'labor' }))).toThrow(
      'unitCents: Enter an amount.',
    );
  });

  test('lets anyone charge a price that the shop really had, even for an archived item', () => {
    const { books, id, priceItemId } = withListedRepair();
    books.add(editPriceItem.with({ id: priceItemId, priceCents: 15_900 }));
    books.add(
      editPriceItem.with({
        id: priceItemId,
        priceCents: 16_900,
        archived: true,
      }),
    );
    books.add(charge(id, { priceItemId, unitCents: 14_900 }), books.tech);
    books.add(charge(id, { priceItemId }), books.tech);
    expect(books.lines(id).map(line => line.unitCents)).toEqual([
      14_900, 16_900,
    ]);
  });

  test('keeps any other price for those who may change prices', () => {
    const { books, id, priceItemId } = withListedRepair();
    expect(() =>
      books.add(charge(id, { priceItemId, unitCents: 9900 }), books.tech),
    ).toThrow(/listed price/);
    const lineId = books.add(charge(id, { priceItemId, unitCents: 9900 }));
    expect(() =>
      books.add(editLine.with({ id: lineId, unitCents: 20_000 }), books.tech),
    ).toThrow(/listed price/);
    books.add(
      editLine.with({ id: lineId, qty: 2, unitCents: 9900 }),
      books.tech,
    );
    expect(books.document(id).totalCents).toBe(19_800);
    expect(() =>
      books.add(listed('Trip', 'trip', 1), books.hire('office')),
    ).toThrow(/Manage settings/);
  });
});

describe('tax rates', () => {
  test('an invoice made and paid offline at 8% stays $154.00 after the office sets 9%', () => {
    const books = new Books();
    books.add(
      editTaxRate.with({ id: taxRateOf(books.rows, 'part').id, ratePct: 9 }),
    );
    const { id } = books.invoice(undefined, { taxRates: { part: 8 } });
    books.add(cash(id, 15_400), books.tech);
    expect(books.document(id)).toMatchObject({
      totalCents: 15_400,
      status: 'Paid',
    });
    expect(books.document(books.invoice().id).totalCents).toBe(15_450);
  });

  test('a rate that the shop never had is refused', () => {
    expect(() =>
      new Books().invoice(undefined, { taxRates: { part: 1 } }),
    ).toThrow(/never taxed/);
  });
});

describe('the diagnostic credit', () => {
  const serviceCall = { category: 'serviceCall', unitCents: 9500 };
  const repair = [
    { category: 'labor', unitCents: 18_000 },
    { category: 'part', unitCents: 14_000 },
  ];
  const credit = { diagnosticCredit: true };

  test('takes a paid $95 call off a $320 repair, and a $140 deposit leaves $96.20', () => {
    const books = new Books();
    books.add(cash(books.invoice([serviceCall]).id, 9500), books.tech);
    const estimate = books.invoice(repair, { kind: 'estimate' });
    books.edit(estimate.id, { ...credit, depositCents: 14_000 }, books.tech);
    books.edit(estimate.id, { status: 'Accepted' }, books.tech);

    const id = invoiceIdFor(estimate.id);
    expect(amountAskedFor(books.document(id))).toBe(14_000);
    books.add(cash(id, 14_000), books.tech);
    expect(books.document(id)).toMatchObject({
      totalCents: 23_620,
      balanceCents: 9620,
      status: 'PartiallyPaid',
    });
    expect(amountAskedFor(books.document(id))).toBe(9620);
  });

  test('is given once per job, however often it is tapped or promised', () => {
    const books = new Books();
    books.invoice([serviceCall]);
    const options = [1, 2].map(
      () => books.invoice(repair, { kind: 'estimate' }).id,
    );
    for (const id of [...options, ...options]) books.edit(id, credit);
    for (const id of options) books.edit(id, { status: 'Accepted' });
    const [first, second] = options.map(invoiceIdFor);
    expect([first, second].map(id => books.document(id).totalCents)).toEqual([
      23_620, 33_120,
    ]);
    expect(() => books.edit(second, credit)).toThrow(/already been credited/);

    books.edit(first, { status: 'Void', voidReason: 'Chose the other option' });
    books.edit(second, credit);
    expect(books.document(second).totalCents).toBe(23_620);
  });

  test('needs a billed call and a repair, and is never more than the repair', () => {
    const books = new Books();
    const call = books.invoice([serviceCall], { status: 'Draft' });
    const { id } = books.invoice([{ category: 'labor', unitCents: 6000 }]);
    expect(diagnosticCreditFor(books.rows, books.document(call.id))).toBeNull();
    expect(() => books.edit(id, credit)).toThrow(/needs a billed service call/);
    books.edit(call.id, { status: 'Open' });
    books.edit(id, credit);
    expect(books.document(id).totalCents).toBe(0);
  });

  test('works within one invoice, and gives back the call’s tax', () => {
    const books = new Books();
    books.add(
      editTaxRate.with({
        id: taxRateOf(books.rows, 'serviceCall').id,
        ratePct: 8,
      }),
    );
    const { id } = books.invoice([serviceCall, ...repair]);
    books.edit(id, credit, books.tech);
    expect(books.document(id)).toMatchObject({
      totalCents: 33_120,
      taxCents: 1120,
    });
  });

  test('and a discount come to the same, whichever is given first', () => {
    const discount = { discount: { pct: 10 } };
    for (const steps of [
      [credit, discount],
      [discount, credit],
    ]) {
      const books = new Books();
      const { id } = books.invoice([serviceCall, ...repair]);
      for (const step of steps) books.edit(id, step);
      expect(books.document(id).totalCents).toBe(29_808);
    }
  });

  test('cannot outlive the call that it credits', () => {
    const books = new Books();
    const call = books.invoice([serviceCall]);
    const { id } = books.invoice(repair);
    books.edit(id, credit, books.tech);
    const objection = /Remove that credit first/;
    expect(() => books.add(deleteLine.with({ id: call.lineIds[0] }))).toThrow(
      objection,
    );
    expect(() =>
      books.add(editLine.with({ id: call.lineIds[0], unitCents: 100 })),
    ).toThrow(objection);
    expect(() =>
      books.edit(call.id, { status: 'Void', voidReason: 'Mistake' }),
    ).toThrow(objection);

    books.add(deleteLine.with({ id: books.lines(id).at(-1).id }), books.tech);
    books.edit(call.id, { status: 'Void', voidReason: 'Mistake' });
    expect(books.owedCents).toBe(33_120);
  });
});
